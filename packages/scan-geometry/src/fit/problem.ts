import type { ImageSize, ScanCase } from "../scanCase.ts";
import { depthOf } from "../space/camera.ts";
import { pxPerPoint } from "../space/picture.ts";
import type { Assumptions, Belief } from "./assumptions.ts";
import { CORNERS, placeCorner, placedMarks, type PlacedMark, type SheetSides } from "./corners.ts";
import { cameraOf, UNKNOWNS, type Scene, type Unknown } from "./scene.ts";

/** A slipped finger lands about a fingertip away. */
const STRAY_ERROR_PT = 35;

/** What one fit must come close to: beliefs and marks, each with its standard deviation. */
export type Problem = {
  image: ImageSize;
  sheet: SheetSides;
  /** The unknowns to fit, in the order of their beliefs. */
  unknowns: Unknown[];
  beliefs: (Belief & { unknown: Unknown })[];
  marks: (PlacedMark & { errorPx: number })[];
};

/** `scene` need only be near enough to tell how large a soft corner looks. */
export function poseProblem(scan: ScanCase, assumed: Assumptions, scene: Scene): Problem {
  const { image } = scan;
  const { sheet, strayMark, markErrorPt, softnessIn } = assumed;
  const camera = cameraOf(scene, image);
  const marks = placedMarks(scan.marks).map(({ name, x, y }) => {
    const fingerPx = pxPerPoint(image) * (name === strayMark ? STRAY_ERROR_PT : markErrorPt);
    const { level } = CORNERS[name];
    if (level === "floor" || level === "sheet") return { name, x, y, errorPx: fingerPx };
    const depthIn = depthOf(camera, placeCorner(name, scene, sheet).point);
    return { name, x, y, errorPx: Math.hypot(fingerPx, (softnessIn * camera.focalPx) / depthIn) };
  });
  const beliefs = UNKNOWNS.flatMap((unknown) => {
    const belief = assumed.beliefs[unknown];
    return belief ? { unknown, mean: belief.mean, spread: belief.spread } : [];
  });
  return { image, sheet, unknowns: beliefs.map((belief) => belief.unknown), beliefs, marks };
}
