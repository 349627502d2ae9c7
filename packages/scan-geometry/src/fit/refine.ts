import type { ScanCase } from "../scanCase.ts";
import { dot } from "../space/vector.ts";
import { sum } from "../statistics.ts";
import type { Assumptions } from "./assumptions.ts";
import { LeastSquares, type Solution } from "./leastSquares.ts";
import { markErrors, weighMarks } from "./markErrors.ts";
import { cameraOf, UNKNOWNS, type Scene, type Unknown } from "./scene.ts";

/** A step that gains less is within the doubt that remains, so it is taken without a check. */
const SETTLED_GAIN = 0.5;
/** Sound assumptions settle in two to five steps; the rest are not worth more time. */
const MOST_STEPS = 12;
const SHORTER_STEPS = [1, 1 / 3, 1 / 10, 1 / 50];

/** The scene that best fits the marks under one set of assumptions. */
export type Explanation = {
  assumed: Assumptions;
  scene: Scene;
  /** The squared errors of the marks and beliefs, each in its own standard deviations. */
  misfit: number;
  /** The logarithm of how likely these assumptions are, given the marks, up to a constant. */
  logWeight: number;
  /** The fitted unknowns, and how they may vary together. */
  unknowns: Unknown[];
  scatter: Solution["scatter"];
};

/** Gauss–Newton from `start`, shortening any step that makes the fit worse. */
export function refine(scan: ScanCase, assumed: Assumptions, start: Scene): Explanation {
  const marks = weighMarks(scan, assumed, start);
  const beliefs = UNKNOWNS.flatMap((unknown) => {
    const belief = assumed.beliefs[unknown];
    return belief ? [{ unknown, mean: belief.mean, spread: belief.spread }] : [];
  });
  const unknowns = beliefs.map((belief) => belief.unknown);

  function errorsAt(scene: Scene): LeastSquares {
    const errors = new LeastSquares(unknowns.length);
    beliefs.forEach(({ unknown, mean, spread }, column) => {
      errors.add((scene[unknown] - mean) / spread, [{ column, value: 1 / spread }]);
    });
    for (const miss of markErrors(marks, scene, cameraOf(scene, scan.image), assumed.sheet)) {
      const across = [];
      const down = [];
      for (const motion of miss.motions) {
        const column = unknowns.indexOf(motion.unknown);
        if (column < 0) continue;
        across.push({ column, value: dot(miss.acrossPerIn, motion) });
        down.push({ column, value: dot(miss.downPerIn, motion) });
      }
      errors.add(miss.across, across);
      errors.add(miss.down, down);
    }
    return errors;
  }

  function improve(from: Scene, misfit: number, step: number[]) {
    for (const share of SHORTER_STEPS) {
      const scene = moveScene(from, unknowns, step, share);
      const errors = errorsAt(scene);
      if (errors.misfit < misfit) return { scene, misfit: errors.misfit, ...errors.solve() };
    }
    return null;
  }

  const first = errorsAt(start);
  let best = { scene: start, misfit: first.misfit, ...first.solve() };
  for (let steps = 0; steps < MOST_STEPS && best.gain > SETTLED_GAIN; steps++) {
    const better = improve(best.scene, best.misfit, best.step);
    if (!better) break;
    best = better;
  }

  const settled = best.gain <= SETTLED_GAIN;
  const scene = settled ? moveScene(best.scene, unknowns, best.step, 1) : best.scene;
  const misfit = settled ? best.misfit - best.gain : best.misfit;
  // Laplace's approximation: a good fit counts for less the more room it was given.
  const logRoomGiven =
    sum(beliefs.map(({ spread }) => Math.log(spread))) +
    sum(marks.map(({ errorPx }) => 2 * Math.log(errorPx)));
  const logWeight = Math.log(assumed.chance) - misfit / 2 + best.logVolume - logRoomGiven;
  return { assumed, scene, misfit, logWeight, unknowns, scatter: best.scatter };
}

export function moveScene(scene: Scene, unknowns: Unknown[], step: number[], share: number): Scene {
  const moved = { ...scene };
  unknowns.forEach((unknown, column) => {
    moved[unknown] += share * (step[column] ?? 0);
  });
  return moved;
}
