import type { ScanCase } from "../scanCase.ts";
import { depthOf, project, type Camera } from "../space/camera.ts";
import { pxPerPoint } from "../space/picture.ts";
import { cross, minus, times, type Vector } from "../space/vector.ts";
import type { Assumptions } from "./assumptions.ts";
import {
  CORNERS,
  placeCorner,
  placedMarks,
  type Motion,
  type PlacedMark,
  type SheetSides,
} from "./corners.ts";
import { cameraOf, type Scene, type Unknown } from "./scene.ts";

/** A slipped finger lands about a fingertip away. */
const STRAY_ERROR_PT = 35;

export type WeighedMark = PlacedMark & { errorPx: number };

/** How far each mark may be from its corner. `scene` need only be near enough to give depths. */
export function weighMarks(scan: ScanCase, assumed: Assumptions, scene: Scene): WeighedMark[] {
  const camera = cameraOf(scene, scan.image);
  const pointPx = pxPerPoint(scan.image);
  return placedMarks(scan.marks).map(({ name, x, y }) => {
    const fingerPx = pointPx * (name === assumed.strayMark ? STRAY_ERROR_PT : assumed.markErrorPt);
    const { level } = CORNERS[name];
    if (level === "floor" || level === "sheet") return { name, x, y, errorPx: fingerPx };
    const depthIn = depthOf(camera, placeCorner(name, scene, assumed.sheet).point);
    const softnessPx = (assumed.softnessIn * camera.focalPx) / depthIn;
    return { name, x, y, errorPx: Math.hypot(fingerPx, softnessPx) };
  });
}

/** One mark's miss, in standard deviations, and what would change it. */
export type MarkError = {
  across: number;
  down: number;
  /** How each part of the miss grows as the corner moves an inch, as seen from the camera. */
  acrossPerIn: Vector;
  downPerIn: Vector;
  motions: Motion[];
};

export function markErrors(
  marks: readonly WeighedMark[],
  scene: Scene,
  camera: Camera,
  sheet: SheetSides,
): MarkError[] {
  const shifts = shiftsOfCamera(scene, camera.position);
  const pitchAxis = { x: -Math.sin(scene.heading), y: Math.cos(scene.heading), z: 0 };
  const { image, focalPx, right, down, forward } = camera;

  return marks.map((mark) => {
    const { point, motions } = placeCorner(mark.name, scene, sheet);
    const pixel = project(camera, point);
    const sight = minus(point, camera.position);
    const depthIn = depthOf(camera, point);
    const errorsPerIn = focalPx / depthIn / mark.errorPx;
    const offCentreX = (pixel.x - image.widthPx / 2) / focalPx;
    const offCentreY = (pixel.y - image.heightPx / 2) / focalPx;
    // Turning the camera turns the scene the other way; zooming in is like bringing it nearer.
    const turns = [
      motion("heading", { x: sight.y, y: -sight.x, z: 0 }),
      motion("pitch", cross(sight, pitchAxis)),
      motion("roll", cross(sight, forward)),
      motion("logFocal", times(forward, -depthIn)),
    ];
    return {
      across: (pixel.x - mark.x) / mark.errorPx,
      down: (pixel.y - mark.y) / mark.errorPx,
      acrossPerIn: times(minus(right, times(forward, offCentreX)), errorsPerIn),
      downPerIn: times(minus(down, times(forward, offCentreY)), errorsPerIn),
      motions: turns.concat(shifts, motions),
    };
  });
}

/** Moving the camera moves every corner the other way. */
function shiftsOfCamera(scene: Scene, position: Vector): Motion[] {
  const nearer = 2 / Math.sin(2 * scene.dip);
  return [
    { unknown: "bearing", x: position.y, y: -position.x, z: 0 },
    { unknown: "dip", x: position.x * nearer, y: position.y * nearer, z: 0 },
    motion("logPhoneHeight", times(position, -1)),
  ];
}

function motion(unknown: Unknown, { x, y, z }: Vector): Motion {
  return { unknown, x, y, z };
}
