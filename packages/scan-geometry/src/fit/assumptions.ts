import type { MarkName } from "../scanCase.ts";
import type { SheetSides } from "./corners.ts";
import type { Unknown } from "./scene.ts";

/** What is believed of an unknown before the marks are read: a mean and a standard deviation. */
export type Belief = { mean: number; spread: number };

/** An unknown without a belief is not fitted: it stays at zero. */
export type Beliefs = Partial<Record<Unknown, Belief>>;

/** One complete account of how a scan came about. */
export type Assumptions = {
  /** How often this is so, before the marks are read. */
  chance: number;
  beliefs: Beliefs;
  /** The standard deviation of a mark around its corner, per axis, in points of the view. */
  markErrorPt: number;
  /** How far a load's wrapped or dented corners stray from a true box, per axis. */
  softnessIn: number;
  sheet: SheetSides;
  /** A mark that is not on its corner at all. */
  strayMark: MarkName | null;
  /** The pallet is not of the size that was chosen. */
  otherPallet: boolean;
};

/** One possible answer to a question about a scan. */
export type Answer = Partial<Assumptions> & { chance: number };

/** Answers that exclude each other, the usual one first. Their chances add up to one. */
export type Question = readonly [Answer, ...Answer[]];

export function around(mean: number, spread: number): Belief {
  return { mean, spread };
}

/** A belief about a logarithm: `value`, give or take `share` of it. */
export function aroundLog(value: number, share: number): Belief {
  return { mean: Math.log(value), spread: share };
}

const NOTHING_ASSUMED: Assumptions = {
  chance: 1,
  beliefs: {},
  markErrorPt: 0,
  softnessIn: 0,
  sheet: { firstIn: 0, secondIn: 0 },
  strayMark: null,
  otherPallet: false,
};

/** Joins one answer to each question. Where two speak of one thing, the later wins. */
export function assume(answers: readonly Answer[]): Assumptions {
  const assumptions = { ...NOTHING_ASSUMED };
  const beliefs: Beliefs = {};
  for (const answer of answers) {
    Object.assign(beliefs, answer.beliefs);
    Object.assign(assumptions, answer, { chance: assumptions.chance * answer.chance, beliefs });
  }
  return assumptions;
}
