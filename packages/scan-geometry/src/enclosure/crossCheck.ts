import { GUESSED_HEIGHT_ADVICE } from "../fit/advise.ts";
import { isGuessed } from "../fit/measure.ts";
import {
  bySide,
  CONFIDENT,
  SIDES,
  toleranceIn,
  UNCHECKED_CONFIDENCE,
  type Reading,
} from "../reading.ts";
import { lengthSideOf, sizesOf } from "../space/box.ts";
import { dot, minus } from "../space/vector.ts";
import { sizesWithDoubt, type Enclosure } from "./enclosure.ts";

/** Two views still leave the back of a load unseen. */
const HIGHEST_CONFIDENCE = 0.85;
/** A footprint this much longer than wide shows which corner it is seen from. */
const PLAINLY_OBLONG = 1.15;
/** Nobody walks to another corner and holds the phone within an inch of the same stance. */
const SAME_STANCE_IN = 1;

/**
 * Joins two boxes pulled around one load from neighbouring corners. Views that agree give their
 * mean; any others give the larger sizes and stay under `CONFIDENT`. The outline is the second's.
 */
export function crossCheck(first: Enclosure, second: Enclosure): Reading {
  const one = sizesOf(first.basis.bounds);
  const other = sizesOf(second.basis.bounds);
  const gapIn = bySide((side) => Math.abs(one[side] - other[side]));
  const largerIn = bySide((side) => Math.max(one[side], other[side]));
  const disputed = SIDES.filter((side) => gapIn[side] > toleranceIn(largerIn[side]));

  const sizesIn = bySide(
    (side) => largerIn[side] - (disputed.includes(side) ? 0 : gapIn[side] / 2),
  );
  // Errors of the eye and the marks average out. That of an edge or a phone height is in both.
  const { kind } = second.basis.footing.scale;
  const footingShrinks = kind === "pallet" || kind === "sheet" ? Math.SQRT1_2 : 1;
  const spreadIn = bySide((side) =>
    Math.hypot(
      (footingShrinks * (first.basis.footingSpreadIn[side] + second.basis.footingSpreadIn[side])) /
        2,
      Math.hypot(first.basis.byEyeSpreadIn[side], second.basis.byEyeSpreadIn[side]) / 2,
      disputed.includes(side) ? gapIn[side] * Math.SQRT1_2 : 0,
    ),
  );

  const objection = objectionTo(first, second, disputed);
  const sizes = sizesWithDoubt(
    sizesIn,
    spreadIn,
    objection ? UNCHECKED_CONFIDENCE : HIGHEST_CONFIDENCE,
  );
  const doubt =
    "The pictures agree, but their scale is unsure. Retake from closer, or use a pallet, a sheet or a known edge.";
  return {
    ...sizes,
    lengthSide: second.lengthSide,
    outline: second.outline,
    advice: objection ?? (sizes.confidence < CONFIDENT ? doubt : null),
  };
}

function objectionTo(first: Enclosure, second: Enclosure, disputed: string[]): string | null {
  if ([first, second].some(({ basis }) => isGuessed(basis.footing.scale)))
    return GUESSED_HEIGHT_ADVICE;
  if (showSameSides(first, second)) {
    return "Both pictures show the load the same way round. Take the second from the next corner.";
  }
  const [side] = disputed;
  return side
    ? `The two pictures disagree on the ${side}. Pull the box snug in each, or tape it.`
    : null;
}

/** From the next corner, an oblong's long side changes hands. A square gives no such sign. */
function showSameSides({ basis: first }: Enclosure, { basis: second }: Enclosure): boolean {
  const { length, width } = sizesOf(first.footing.base);
  if (length / width > PLAINLY_OBLONG) {
    return lengthSideOf(first.footing.base) === lengthSideOf(second.footing.base);
  }
  const step = minus(first.footing.camera.position, second.footing.camera.position);
  return Math.sqrt(dot(step, step)) < SAME_STANCE_IN;
}
