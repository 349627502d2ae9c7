import { around, type Answer, type Beliefs, type Question } from "../fit/assumptions.ts";
import { placedMarks } from "../fit/corners.ts";
import type { Gravity, ScanCase } from "../scanCase.ts";
import { DEGREE, tiltOf } from "../space/camera.ts";
import { hasLoad } from "./load.ts";

/** Marks set under the magnifier, on a well-built load. */
const TIDY = { markErrorPt: 1.25, softnessIn: 0.25, leanDeg: 0.5 };
/** Marks tapped in a hurry, on a load that has been about. */
const ROUGH = { markErrorPt: 3, softnessIn: 0.6, leanDeg: 1 };
/** Crushed or bulging corners, which no true box fits. */
const BATTERED = { markErrorPt: 7, softnessIn: 1, leanDeg: 2 };

/** How far gravity is from square to the floor: the sensor's bias and a floor's usual fall. */
const STEADY_DEG = 0.7;
/** The phone moved between the reading and the picture. */
const SHAKEN_DEG = 2;
/** The unit stands on a ramp or a dock plate. */
const SLOPED_DEG = 7;

/** Without gravity: people look somewhat down at freight, and hold a phone roughly level. */
const ANY_TILT = { pitch: around(25 * DEGREE, 25 * DEGREE), roll: around(0, 8 * DEGREE) };

/** How often one of a scan's marks is on something other than its corner. */
const SLIP_CHANCE = 0.06;

/** How carefully was the scan made? Hurried marks and a shaken phone tend to come together. */
export function careQuestion(scan: ScanCase): Question {
  const care = (chance: number, marks: typeof TIDY, gravityErrorDeg: number): Answer => {
    const { markErrorPt, softnessIn } = marks;
    const tilt = tiltBeliefs(scan.gravity, gravityErrorDeg * DEGREE);
    if (!hasLoad(scan)) return { chance, markErrorPt, beliefs: tilt };
    const lean = around(0, marks.leanDeg * DEGREE);
    return { chance, markErrorPt, softnessIn, beliefs: { ...tilt, leanX: lean, leanY: lean } };
  };
  if (scan.gravity === null) {
    return [care(0.66, TIDY, 0), care(0.32, ROUGH, 0), care(0.02, BATTERED, 0)];
  }
  return [
    care(0.58, TIDY, STEADY_DEG),
    care(0.31, ROUGH, SHAKEN_DEG),
    care(0.07, TIDY, SHAKEN_DEG),
    care(0.02, TIDY, SLOPED_DEG),
    care(0.02, BATTERED, SHAKEN_DEG),
  ];
}

function tiltBeliefs(gravity: Gravity | null, error: number): Beliefs {
  if (gravity === null) return ANY_TILT;
  const { pitch, roll } = tiltOf(gravity);
  // The steeper the phone looks down, the less gravity says about its roll.
  const rollError = error / Math.max(error, Math.cos(pitch));
  return { pitch: around(pitch, error), roll: around(roll, rollError) };
}

/** Did a finger slip, and on which mark? */
export function slipQuestion(scan: ScanCase): Question {
  const marks = placedMarks(scan.marks);
  return [
    { chance: 1 - SLIP_CHANCE },
    ...marks.map(({ name }) => ({ chance: SLIP_CHANCE / marks.length, strayMark: name })),
  ];
}
