import { questionsAbout } from "../questions/index.ts";
import type { ScanCase } from "../scanCase.ts";
import { assume, type Answer, type Question } from "./assumptions.ts";
import { firstGuess } from "./firstGuess.ts";
import { refine, type Explanation } from "./refine.ts";
import type { Scene } from "./scene.ts";

/** Bounds the time of the worst scans. Most need under half as many. */
const MOST_TRIES = 80;
/** A change that promises less than this share of the best weight cannot move a 95% margin. */
const LEAST_PROMISE = 0.02;

/** One answer to each question, and how much likelier it is beforehand than the one it came from. */
type Change = { answers: Answer[]; odds: number };
type Lead = { explanation: Explanation; changes: Change[] };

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
    const explanation = refine(scan, assume(answers), start);
    if (!Number.isFinite(explanation.logWeight)) return;
    leads.push({ explanation, changes: singleChanges(answers, questions) });
    leads.sort((a, b) => b.explanation.logWeight - a.explanation.logWeight);
  }

  const usual = questions.map(([answer]) => answer);
  tryAnswers(usual, firstGuess(scan, assume(usual)));
  while (tried.size < MOST_TRIES) {
    const next = takeNextChange(leads);
    if (!next) break;
    tryAnswers(next.answers, next.start);
  }
  return leads.map((lead) => lead.explanation);
}

function singleChanges(answers: Answer[], questions: Question[]): Change[] {
  return answers.flatMap((given, index) =>
    (questions[index] ?? [])
      .filter((other) => other !== given)
      .map((other) => ({
        answers: answers.map((answer) => (answer === given ? other : answer)),
        odds: other.chance / given.chance,
      })),
  );
}

/** Every change to the best lead is tried, however rare; to the others, only the promising. */
function takeNextChange(leads: Lead[]): { answers: Answer[]; start: Scene } | null {
  const [best] = leads;
  if (!best) return null;
  for (const lead of leads) {
    const share = Math.exp(lead.explanation.logWeight - best.explanation.logWeight);
    const change = lead.changes.find(({ odds }) => lead === best || share * odds > LEAST_PROMISE);
    if (!change) continue;
    lead.changes = lead.changes.filter((other) => other !== change);
    return { answers: change.answers, start: lead.explanation.scene };
  }
  return null;
}
