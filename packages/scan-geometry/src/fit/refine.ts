import type { Matrix } from "ml-matrix";
import type { ScanCase } from "../scanCase.ts";
import { sum } from "../statistics.ts";
import type { Assumptions } from "./assumptions.ts";
import { errorsAt } from "./errors.ts";
import type { Solution } from "./leastSquares.ts";
import { poseProblem, type Problem } from "./problem.ts";
import { moveScene, type Scene, type Unknown } from "./scene.ts";

/** A step that gains less is within one standard deviation, so it is taken without a check. */
const SETTLED_GAIN = 1;
/** Sound assumptions settle in one to five steps; the rest are not worth more time. */
const MOST_STEPS = 12;
/** The shares of a step to try in turn, since a whole one can overshoot. */
const SHORTER_STEPS = [1, 1 / 3, 1 / 10, 1 / 50];
/** A fit is given up when this many times the next step's gain would still not save it. */
const HOPED_FOR_GAINS = 2;

/** The scene that best fits the marks under one set of assumptions. */
export type Explanation = {
  assumed: Assumptions;
  scene: Scene;
  /** The squared errors of the marks and beliefs, each in its own standard deviations. */
  misfit: number;
  /** The logarithm of how likely these assumptions are, given the marks, up to a constant. */
  logWeight: number;
  /** The fitted unknowns, and how tightly they are fixed together. */
  unknowns: Unknown[];
  sharpness: Matrix;
};

type Progress = { scene: Scene; misfit: number; next: Solution };

/**
 * Gauss–Newton from `start`, shortening any step that makes the fit worse. Null when the numbers
 * break down, or as soon as the weight plainly cannot reach `leastLogWeight`.
 */
export function refine(
  scan: ScanCase,
  assumed: Assumptions,
  start: Scene,
  leastLogWeight = -Infinity,
): Explanation | null {
  const problem = poseProblem(scan, assumed, start);
  const logStake = Math.log(assumed.chance) - logRoomGiven(problem);
  // Laplace's approximation: the fit's height, times the share of its room that it leaves open.
  const logWeightAt = (misfit: number, { sharpness }: Solution) =>
    logStake - misfit / 2 - sum(sharpness.diag().map(Math.log));

  let at = progressAt(start, problem, Infinity);
  for (let steps = 0; at && at.next.gain > SETTLED_GAIN && steps < MOST_STEPS; steps++) {
    const hopedMisfit = at.misfit - HOPED_FOR_GAINS * at.next.gain;
    if (logWeightAt(hopedMisfit, at.next) < leastLogWeight) return null;
    const better = improve(at, problem);
    if (!better) break;
    at = better;
  }
  if (!at) return null;

  const { step, gain, sharpness } = at.next;
  const lastShare = gain <= SETTLED_GAIN ? 1 : 0;
  const scene = moveScene(at.scene, problem.unknowns, step, lastShare);
  const misfit = at.misfit - lastShare * gain;
  const logWeight = logWeightAt(misfit, at.next);
  return logWeight > leastLogWeight
    ? { assumed, scene, misfit, logWeight, unknowns: problem.unknowns, sharpness }
    : null;
}

function improve({ scene, misfit, next }: Progress, problem: Problem): Progress | null {
  for (const share of SHORTER_STEPS) {
    const better = progressAt(
      moveScene(scene, problem.unknowns, next.step, share),
      problem,
      misfit,
    );
    if (better) return better;
  }
  return null;
}

function progressAt(scene: Scene, problem: Problem, misfitToBeat: number): Progress | null {
  const errors = errorsAt(scene, problem);
  const next = errors.misfit < misfitToBeat ? errors.solve() : null;
  return next && { scene, misfit: errors.misfit, next };
}

/** Wide beliefs and rough marks can explain anything, so their weight is cut by their room. */
function logRoomGiven({ beliefs, marks }: Problem): number {
  return (
    sum(beliefs.map(({ spread }) => Math.log(spread))) +
    sum(marks.map(({ errorPx }) => 2 * Math.log(errorPx)))
  );
}
