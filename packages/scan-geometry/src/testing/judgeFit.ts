import { bySide, CONFIDENT, SIDES, toleranceIn, type BySide, type Reading } from "../reading.ts";
import { shareOf } from "../statistics.ts";

/** How a reading compares with the truth. */
export function judgeFit(reading: Reading, trueSizesIn: BySide) {
  const errorIn = bySide((side) => Math.abs(reading[`${side}In`] - trueSizesIn[side]));
  const confident = reading.confidence >= CONFIDENT;
  const farOff = SIDES.some((side) => errorIn[side] > 2 * toleranceIn(trueSizesIn[side]));
  return {
    worstErrorIn: Math.max(...Object.values(errorIn)),
    widestMarginIn: Math.max(...Object.values(reading.marginIn)),
    /** The share of the three sizes whose margin holds the truth. */
    covered: shareOf(SIDES, (side) => errorIn[side] <= reading.marginIn[side]),
    confident,
    confidentlyWrong: confident && farOff,
  };
}
