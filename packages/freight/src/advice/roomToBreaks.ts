import { isWithinLimits, MAX_WEIGHT_LB } from "../limits.ts";
import { bandOf, type ClassBand, type ClassTable } from "../rating/classTable.ts";
import { pieceDensityPcf } from "../rating/density.ts";
import type { Load } from "../rating/rateFreight.ts";
import { shownAmount } from "../text/format.ts";
import { toStored, type LengthUnit, type Unit, type WeightUnit } from "../units.ts";

/** The least change to each piece, in whole user's units, that alters the class; and the new class. */
export type ClassStep = { amount: number; freightClass: string };

/** Two separate ways to another class. Each is null if no valid height or weight gets there. */
export type ClassSteps = { height: ClassStep | null; weight: ClassStep | null };

/** Where a load stands between the class breaks on either side of it. */
export type RoomToBreaks = {
  densityPcf: number;
  band: ClassBand;
  /** From 0 at the band's dearer end towards 1 at its cheaper end; null in the open last band. */
  position: number | null;
  /** How much lower, or how much heavier. */
  cheaper: ClassSteps;
  /** How much taller, or how much lighter. */
  dearer: ClassSteps;
};

// No field's range holds more whole steps than the weight's does in pounds.
const MOST_STEPS = MAX_WEIGHT_LB;

/** What reaches a cheaper class, and how little tips the load into a dearer one. */
export function roomToBreaks(
  load: Load,
  table: ClassTable,
  { lengthUnit, weightUnit }: { lengthUnit: LengthUnit; weightUnit: WeightUnit },
): RoomToBreaks {
  const { lengthIn, widthIn, heightIn, weightLbPerPiece } = load;
  const densityPcf = pieceDensityPcf(load, weightLbPerPiece);
  const band = bandOf(densityPcf, table);
  const { minPcf, maxPcf, freightClass } = band;

  const classAt = (inchesHigh: number, pounds: number) =>
    bandOf(pieceDensityPcf({ lengthIn, widthIn, heightIn: inchesHigh }, pounds), table)
      .freightClass;
  const byHeight = classAfterChange(heightIn, lengthUnit, (to) => classAt(to, weightLbPerPiece));
  const byWeight = classAfterChange(weightLbPerPiece, weightUnit, (to) => classAt(heightIn, to));

  return {
    densityPcf,
    band,
    position: maxPcf === null ? null : (densityPcf - minPcf) / (maxPcf - minPcf),
    cheaper: {
      height: firstStepOutOf(freightClass, (steps) => byHeight(-steps)),
      weight: firstStepOutOf(freightClass, byWeight),
    },
    dearer: {
      height: firstStepOutOf(freightClass, byHeight),
      weight: firstStepOutOf(freightClass, (steps) => byWeight(-steps)),
    },
  };
}

/** The class after a change of so many units; null past the valid limits. */
type ClassAfter = (change: number) => string | null;

// The change is added to the amount on screen, as a person who follows the advice would add it.
function classAfterChange(stored: number, unit: Unit, classAt: (to: number) => string): ClassAfter {
  const shown = shownAmount(stored, unit);
  return (change) => {
    const changed = toStored(shown.plus(change).toNumber(), unit);
    return isWithinLimits(changed, unit) ? classAt(changed) : null;
  };
}

// Bisection on the real rating, so that rounding can never make advice and class disagree.
function firstStepOutOf(currentClass: string, classAfter: ClassAfter): ClassStep | null {
  let inside = 0;
  let outside = MOST_STEPS;
  while (outside - inside > 1) {
    const middle = Math.floor((inside + outside) / 2);
    if (classAfter(middle) === currentClass) inside = middle;
    else outside = middle;
  }
  const freightClass = classAfter(outside);
  return freightClass === null ? null : { amount: outside, freightClass };
}
