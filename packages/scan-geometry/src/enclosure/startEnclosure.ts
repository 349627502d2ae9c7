import { faultIn, usablePartOf } from "../checkScan.ts";
import { conclude } from "../fit/conclude.ts";
import { explain } from "../fit/explain.ts";
import { FULL_SAMPLE_COUNT } from "../fit/sample.ts";
import { cameraOf } from "../fit/scene.ts";
import { SPREADS_PER_MARGIN, type Refusal } from "../reading.ts";
import { DECK_MARKS, FLOOR_MARKS, TOP_MARKS, type ScanCase } from "../scanCase.ts";
import { enclose, type Enclosure } from "./enclosure.ts";
import { squareUp } from "./squareUp.ts";

/** A share of the box's width or the phone's height, so that the top starts in view. */
const STARTING_HEIGHT = 0.75;

/**
 * The box to pull around a load that is not one, standing on the three floor marks. Top and deck
 * marks are ignored. Call it again when a floor mark or the scale changes.
 */
export function startEnclosure(given: ScanCase): Enclosure | Refusal {
  const floor = floorPartOf(usablePartOf(given));
  const fault = faultIn(floor) ?? missingFooting(floor);
  if (fault) return { refused: fault };

  const hasRealCorners = floor.scale.kind === "pallet" || floor.scale.kind === "edge";
  const scan = hasRealCorners ? floor : squareUp(floor);
  const findings = conclude(scan, explain(scan), ["length", "width"], FULL_SAMPLE_COUNT);
  if ("refused" in findings) return findings;

  const { best, measured } = findings;
  const { sizesIn, marginIn, phone } = measured;
  const [left, right] =
    best.scene.logLeft >= best.scene.logRight
      ? (["length", "width"] as const)
      : (["width", "length"] as const);
  const maxZ = STARTING_HEIGHT * Math.min(sizesIn.width, phone.heightIn);
  const base = { minX: 0, maxX: sizesIn[right], minY: 0, maxY: sizesIn[left], maxZ };
  const spreads = {
    left: marginIn[left] / sizesIn[left] / SPREADS_PER_MARGIN,
    right: marginIn[right] / sizesIn[right] / SPREADS_PER_MARGIN,
    height: phone.marginIn / phone.heightIn / SPREADS_PER_MARGIN,
  };
  return enclose(
    { camera: cameraOf(best.scene, scan.image), scale: given.scale, base, spreads },
    base,
  );
}

/** Only the footprint is fitted. On a pallet it is exactly the pallet's until a side is pulled. */
function floorPartOf(scan: ScanCase): ScanCase {
  const marks = { ...scan.marks };
  [...TOP_MARKS, ...DECK_MARKS].forEach((name) => delete marks[name]);
  const scale = scan.scale.kind === "pallet" ? { ...scan.scale, loadWithin: true } : scan.scale;
  return { ...scan, marks, scale };
}

function missingFooting({ marks, scale }: ScanCase): string | null {
  if (!FLOOR_MARKS.every((name) => marks[name])) return "Mark all three floor corners.";
  if (scale.kind === "edge" && scale.edge === "height") {
    return "A height cannot scale a box that you pull. Give a floor edge, or choose another scale.";
  }
  return null;
}
