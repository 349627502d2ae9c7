import { CORNER_WORDS } from "./cornerWords.ts";
import { LEVELS, placedMarks, UPRIGHTS } from "./fit/corners.ts";
import {
  FLOOR_MARKS,
  SHEET_MARKS,
  TOP_MARKS,
  type ImageSize,
  type MarkName,
  type Marks,
  type Pixel,
  type Scale,
  type ScanCase,
} from "./scanCase.ts";
import { focalPxOf, tiltOf } from "./space/camera.ts";
import { isInPicture, offLinePx, pxPerPoint } from "./space/picture.ts";

/** A finger cannot place a mark this close to a line and mean it to be off the line. */
const FINEST_PT = 1;
/** Three floor corners and one top corner are the least that fix a box. */
const FEWEST_MARKS = 4;
/** Three corners fix a rectangle. */
const FEWEST_SHEET_MARKS = 3;
/** No phone's lens is outside these, and a fit that starts so far off seldom finds the box. */
const POSSIBLE_LENS_MM = { shortest: 10, longest: 240 };

/** What is impossible about a scan's numbers or marks, and what to do; null when nothing is. */
export function faultIn(scan: ScanCase): string | null {
  return faultInNumbers(scan) ?? faultInPlaces(scan) ?? faultInOrder(scan) ?? faultInSheet(scan);
}

/** Which marks a box still needs; null when it has enough. */
export function missingMarks(marks: Marks): string | null {
  const onFloor = placedMarks(marks, FLOOR_MARKS).length;
  const onTop = placedMarks(marks, TOP_MARKS).length;
  if (onFloor === 0) return "Mark the corners where the unit meets the floor.";
  if (onTop === 0) return "Mark a top corner.";
  return onFloor + onTop < FEWEST_MARKS ? "Mark at least four floor and top corners." : null;
}

/** The scan without what cannot be used: a senseless focal length or gravity, an unused sheet. */
export function usablePartOf(scan: ScanCase): ScanCase {
  const { focalPx, gravity } = scan;
  const marks = { ...scan.marks };
  if (scan.scale.kind !== "sheet") SHEET_MARKS.forEach((name) => delete marks[name]);
  return {
    ...scan,
    marks,
    focalPx: focalPx !== null && isPossibleLens(focalPx, scan.image) ? focalPx : null,
    gravity: gravity !== null && isPositive(Math.hypot(...gravity)) ? gravity : null,
  };
}

function isPossibleLens(focalPx: number, image: ImageSize): boolean {
  const { shortest, longest } = POSSIBLE_LENS_MM;
  return focalPx >= focalPxOf(shortest, image) && focalPx <= focalPxOf(longest, image);
}

function isPositive(value: number): boolean {
  return Number.isFinite(value) && value > 0;
}

function sizesGivenBy(scale: Scale): number[] {
  if (scale.kind === "phoneHeight") return [scale.heightIn];
  return scale.kind === "edge" ? [scale.lengthIn] : [scale.lengthIn, scale.widthIn];
}

function faultInNumbers({ image, scale }: ScanCase): string | null {
  if (![image.widthPx, image.heightPx].every(isPositive)) return "The picture is empty. Retake it.";
  return sizesGivenBy(scale).every(isPositive) ? null : "Give the scale a size above zero.";
}

function faultInPlaces({ marks, image }: ScanCase): string | null {
  const outside = placedMarks(marks).find((mark) => !isInPicture(mark, image));
  if (!outside) return null;
  return `The mark for the ${CORNER_WORDS[outside.name]} is not in the picture. Place it again, or skip it.`;
}

function faultInOrder({ marks, image, gravity }: ScanCase): string | null {
  const roll = gravity ? tiltOf(gravity).roll : 0;
  const rightwards = { x: Math.cos(roll), y: -Math.sin(roll) };
  const downwards = { x: Math.sin(roll), y: Math.cos(roll) };
  const runsAgainst = (way: Pixel, first: MarkName, second: MarkName) => {
    const [from, to] = placedMarks(marks, [first, second]);
    return from && to && (to.x - from.x) * way.x + (to.y - from.y) * way.y <= 0;
  };

  const [left, near, right] = placedMarks(marks, FLOOR_MARKS);
  const bendPx = left && near && right ? offLinePx(near, left, right) : Infinity;
  if (Math.abs(bendPx) < FINEST_PT * pxPerPoint(image)) {
    return "The floor marks lie on one line. Stand off a corner, so that two sides show, and mark them again.";
  }
  if (LEVELS.some((level) => runsAgainst(rightwards, `${level}Left`, `${level}Right`))) {
    return "The left and right marks are crossed. Drag each onto its own corner.";
  }
  if (bendPx < 0) {
    return "The near floor mark is behind the other two. Drag it onto the corner closest to you.";
  }
  if (UPRIGHTS.some((edge) => runsAgainst(downwards, `top${edge}`, `floor${edge}`))) {
    return "A top mark is not above its floor mark. Drag each onto its own corner.";
  }
  return null;
}

function faultInSheet({ marks, image, scale }: ScanCase): string | null {
  if (scale.kind !== "sheet") return null;
  const bendsPx = sheetBendsPx(marks);
  if (bendsPx.length < FEWEST_SHEET_MARKS) return "Mark the sheet's four corners.";
  const finestPx = FINEST_PT * pxPerPoint(image);
  if (bendsPx.every((bend) => bend > finestPx) || bendsPx.every((bend) => bend < -finestPx))
    return null;
  return "The sheet's marks are crossed or on one line. Mark its corners in order around it.";
}

/** How far the path through the sheet's marks bends at each: all positive when it runs clockwise. */
export function sheetBendsPx(marks: Marks): number[] {
  const corners = placedMarks(marks, SHEET_MARKS);
  return corners.map((corner, index) =>
    offLinePx(corner, corners.at(index - 2) ?? corner, corners.at(index - 1) ?? corner),
  );
}
