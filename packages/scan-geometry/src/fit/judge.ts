import { CORNER_WORDS } from "../cornerWords.ts";
import type { Side } from "../reading.ts";
import { FLOOR_MARKS, type ScanCase } from "../scanCase.ts";
import { minus, plus, times } from "../space/vector.ts";
import { shareOf } from "../statistics.ts";
import { placedMarks } from "./corners.ts";
import type { Measure } from "./measure.ts";
import type { Explanation } from "./refine.ts";
import type { Sample } from "./sample.ts";
import { boundsOf, cameraOf, type Scene } from "./scene.ts";

/** Honest errors leave a misfit of at most one for each of a mark's two coordinates. */
const MISFIT_PER_MARK = 2;
/** This much more than that is not chance. */
const MISFIT_BEYOND_CHANCE = 16;
/** A margin over this share of its size says nothing of use, unless it is small in itself. */
const WIDEST_MARGIN = { share: 0.4, floorIn: 3 };
/** Short of this, a doubt about the pallet only widens the margins: rough marks can raise one. */
const SURELY_OTHER_PALLET = 0.9;

export const NO_BOX_FITS =
  "These marks do not fit a box. Drag each onto its corner, or retake the picture.";
export const SEEMS_TO_OVERHANG =
  "The load seems to overhang. Check that it really stays within its pallet.";

/** What the explanations of a scan come to. */
export type Findings = { best: Explanation; samples: Sample[]; measured: Measure };

/** Why findings about `sides` should not be shown, or null when they may be. */
export function reasonToRefuse(
  scan: ScanCase,
  { best, samples, measured }: Findings,
  sides: readonly Side[],
): string | null {
  const honestMisfit = MISFIT_PER_MARK * placedMarks(scan.marks).length;
  if (best.misfit > honestMisfit + MISFIT_BEYOND_CHANCE) return NO_BOX_FITS;
  if (shareOf(samples, ({ assumed }) => assumed.otherPallet) > SURELY_OTHER_PALLET) {
    return "This pallet does not look like the size that you chose. Check its size and the floor marks.";
  }
  if (scan.scale.kind === "sheet" && sheetIsOnTop(best.scene, scan)) {
    return "The sheet seems to lie on top of the unit. Lay it on the floor beside the unit, and retake.";
  }
  const isUseful = (side: Side) =>
    measured.marginIn[side] <
    Math.max(WIDEST_MARGIN.floorIn, WIDEST_MARGIN.share * measured.sizesIn[side]);
  if (sides.every(isUseful)) return null;
  if (measured.seemsToOverhang) return SEEMS_TO_OVERHANG;
  const skipped = FLOOR_MARKS.find((name) => !scan.marks[name]);
  return skipped
    ? `These marks leave the size open. Mark the ${CORNER_WORDS[skipped]}, or retake from where it shows.`
    : "These marks leave the size open. Mark more corners, or retake from closer and off a corner.";
}

/** A sheet on top fits the marks perfectly as one on the floor behind, and shrinks every size. */
function sheetIsOnTop(scene: Scene, { image }: ScanCase): boolean {
  const { position } = cameraOf(scene, image);
  const { minX, maxX, minY, maxY, maxZ } = boundsOf(scene);
  const centre = times({ x: scene.sheetX, y: scene.sheetY, z: 0 }, position.z);
  const { x, y } = plus(centre, times(minus(position, centre), maxZ / position.z));
  return maxZ < position.z && x > minX && x < maxX && y > minY && y < maxY;
}
