import { leastCountingAs, measureOf, type Unit } from "./units.ts";

/** The shortest side. Compare with `isWithinLimits`, which also lets 2.54 cm pass. */
export const MIN_SIDE_IN = 1;
/** The longest side. */
export const MAX_SIDE_IN = 600;
/** The lightest piece. */
export const MIN_WEIGHT_LB = 0.1;
/** The heaviest piece. */
export const MAX_WEIGHT_LB = 50_000;
/** The fewest pieces in a record. */
export const MIN_PIECES = 1;
/** The most pieces in a record. */
export const MAX_PIECES = 999;
/** The most characters in a reference. */
export const MAX_REFERENCE_LENGTH = 40;
/** The most characters in the notes. */
export const MAX_NOTES_LENGTH = 500;

/** The shortest side as it can be stored: 2.54 cm. */
export const MIN_STORED_SIDE_IN = leastCountingAs(MIN_SIDE_IN);

/** Whether a side (for in or cm) or a piece's weight (for lb or kg) can be saved. */
export function isWithinLimits(stored: number, unit: Unit): boolean {
  return measureOf(unit) === "size"
    ? stored >= MIN_STORED_SIDE_IN && stored <= MAX_SIDE_IN
    : stored >= MIN_WEIGHT_LB && stored <= MAX_WEIGHT_LB;
}
