import { SIDES, type Side } from "../reading.ts";
import type { ScanCase } from "../scanCase.ts";
import { shareOf } from "../statistics.ts";
import { placedMarks } from "./corners.ts";
import type { Measure } from "./measure.ts";
import type { Explanation } from "./refine.ts";
import type { Sample } from "./sample.ts";

/** Honest errors leave a misfit of under two a mark; this much more is not chance. */
const MISFIT_BEYOND_CHANCE = 16;
/** A margin over this share of its size says nothing of use. */
const WIDEST_MARGIN = 0.5;
/** From here the chosen pallet size is more likely wrong than right. */
const LIKELY = 0.5;

export const NO_BOX_FITS =
  "These marks do not fit a box. Drag each onto its corner, or retake the picture.";

/** Why the result of a fit should not be shown, or null when it may be. */
export function reasonToRefuse(
  scan: ScanCase,
  best: Explanation,
  samples: readonly Sample[],
  { sizesIn, marginIn }: Measure,
  sides: readonly Side[] = SIDES,
): string | null {
  if (best.misfit > 2 * placedMarks(scan.marks).length + MISFIT_BEYOND_CHANCE) return NO_BOX_FITS;
  if (shareOf(samples, ({ assumed }) => assumed.otherPallet) > LIKELY) {
    return "This pallet does not look like the size that you chose. Check its size and the floor marks.";
  }
  if (!sides.every((side) => marginIn[side] < WIDEST_MARGIN * sizesIn[side])) {
    return "These marks leave the size open. Mark more corners, or retake from closer and off a corner.";
  }
  return null;
}
