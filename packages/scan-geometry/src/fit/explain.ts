import { questionsAbout, usualAnswers } from "../questions/index.ts";
import type { ScanCase } from "../scanCase.ts";
import { assume, type Answer, type Question } from "./assumptions.ts";
import { firstGuess } from "./firstGuess.ts";
import { refine, type Explanation } from "./refine.ts";
import type { Scene } from "./scene.ts";

/** Bounds the time of the worst scans. A usual one needs about half as many. */
const MOST_TRIES = 64;
/** A change that promises less than this share of the best weight cannot move a 95% margin. */
const LEAST_PROMISE = 0.02;
/** An explanation with less than this share of the best weight would not get one sample. */
const LEAST_SHARE = 0.001;

/** Swaps one answer for another, which is `odds` times as likely before the marks are read. */
type Change = { from: Answer; to: Answer; odds: number };

/** An explanation, its answer to each question, and the changes not yet tried on it. */
type Lead = { explanation: Explanation; answers: Answer[]; changes: Change[] };

/**
 * The likely explanations of a scan, the likeliest first. The answers combine in thousands of
 * ways, so this starts from the usual ones and changes one at a time, best lead first.
 */
export function explain(scan: ScanCase): Explanation[] {
  const questions = questionsAbout(scan);
  const allAnswers = questions.flat();
  const tried = new Set<string>();
  const leads: Lead[] = [];

  function tryAnswers(answers: Answer[], start: Scene) {
    const key = answers.map((answer) => allAnswers.indexOf(answer)).join();
    if (tried.has(key)) return;
    tried.add(key);
    const bestLogWeight = leads[0]?.explanation.logWeight ?? -Infinity;
    const explanation = refine(scan, assume(answers), start, bestLogWeight + Math.log(LEAST_SHARE));
    if (!explanation) return;
    leads.push({ explanation, answers, changes: changesTo(answers, questions) });
    leads.sort((a, b) => b.explanation.logWeight - a.explanation.logWeight);
  }

  const usual = usualAnswers(questions);
  tryAnswers(usual, firstGuess(scan, assume(usual)));

  // Answers take turns, so that a rare one such as a stray mark is reached early.
  const turns: Answer[] = [];
  while (tried.size < MOST_TRIES) {
    const open = openLead(leads);
    if (!open) break;
    const { lead } = open;
    const change = longestWaiting(open.changes, turns);
    turns.push(change.to);
    lead.changes = lead.changes.filter((other) => other !== change);
    const answers = lead.answers.map((answer) => (answer === change.from ? change.to : answer));
    tryAnswers(answers, lead.explanation.scene);
  }
  return leads.map((lead) => lead.explanation);
}

/** The change whose answer had its last turn longest ago, or never had one. */
function longestWaiting(changes: Change[], turns: Answer[]): Change {
  const lastTurn = ({ to }: Change) => turns.lastIndexOf(to);
  return changes.reduce((longest, next) => (lastTurn(next) < lastTurn(longest) ? next : longest));
}

function changesTo(answers: Answer[], questions: Question[]): Change[] {
  return answers.flatMap((from, index) =>
    (questions[index] ?? [])
      .filter((to) => to !== from)
      .map((to) => ({ from, to, odds: to.chance / from.chance })),
  );
}

/** The likeliest lead with changes worth a try: any to the best one, the promising to the rest. */
function openLead(leads: Lead[]): { lead: Lead; changes: Change[] } | null {
  const [best] = leads;
  if (!best) return null;
  for (const lead of leads) {
    const share = Math.exp(lead.explanation.logWeight - best.explanation.logWeight);
    const changes = lead.changes.filter(
      ({ odds }) => lead === best || share * odds > LEAST_PROMISE,
    );
    if (changes.length > 0) return { lead, changes };
  }
  return null;
}
