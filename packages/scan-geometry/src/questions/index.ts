import { around, aroundLog, type Answer, type Beliefs, type Question } from "../fit/assumptions.ts";
import type { ScanCase } from "../scanCase.ts";
import { DEGREE } from "../space/camera.ts";
import { careQuestion, slipQuestion } from "./care.ts";
import { lensQuestion } from "./lens.ts";
import { hasLoad, loadQuestion } from "./load.ts";
import { scaleQuestion } from "./scale.ts";
import { stanceQuestion } from "./stance.ts";

/** Far wider than freight varies: it counts three times, and must not inflate a small parcel. */
const ANY_SIZE = aroundLog(24, 2);
/** Decks are 4 to 7 in high. */
const DECK_HEIGHT = aroundLog(5.5, 0.15);

/** Too wide to sway a scan with enough marks; they only keep one with too few finite. */
const COMMON_SENSE: Beliefs = {
  heading: around(45 * DEGREE, 40 * DEGREE),
  bearing: around(45 * DEGREE, 25 * DEGREE),
  dip: around(35 * DEGREE, 30 * DEGREE),
  logLeft: ANY_SIZE,
  logRight: ANY_SIZE,
  logHeight: ANY_SIZE,
};

/** Everything that the marks alone do not say. Later questions narrow the first one's beliefs. */
export function questionsAbout(scan: ScanCase): Question[] {
  const beliefs = hasLoad(scan) ? { ...COMMON_SENSE, logDeck: DECK_HEIGHT } : COMMON_SENSE;
  return [
    [{ chance: 1, beliefs }],
    scaleQuestion(scan),
    stanceQuestion(scan),
    lensQuestion(scan),
    careQuestion(scan),
    loadQuestion(scan),
    slipQuestion(scan),
  ];
}

export function usualAnswers(questions: readonly Question[]): Answer[] {
  return questions.map(([usual]) => usual);
}
