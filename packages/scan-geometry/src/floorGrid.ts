import { USUAL_PHONE_HEIGHT_IN } from "./learnPhoneHeight.ts";
import type { Gravity, ImageSize, Pixel } from "./scanCase.ts";
import {
  DEGREE,
  focalPxOf,
  MAIN_LENS_MM,
  placeCamera,
  project,
  tiltOf,
  type Camera,
} from "./space/camera.ts";
import { dot, minus, plus, times, type Vector } from "./space/vector.ts";

export type GridLine = { from: Pixel; to: Pixel };

const CELL_IN = 24;
/** The grid starts just behind the person's feet and ends past the farthest useful pallet. */
const FIRST_IN = -2 * CELL_IN;
const LAST_IN = 8 * CELL_IN;

/**
 * The floor as a standing person's phone sees it: the lines of a grid, cut to the view and in its
 * pixels. They run diagonally, as a unit's edges do from off its corner.
 */
export function floorGrid(gravity: Gravity, view: ImageSize): GridLine[] {
  const position = { x: 0, y: 0, z: USUAL_PHONE_HEIGHT_IN };
  const attitude = { heading: 45 * DEGREE, ...tiltOf(gravity) };
  const camera = placeCamera(view, focalPxOf(MAIN_LENS_MM, view), position, attitude);
  const walls = wallsOfView(camera);
  const lines: GridLine[] = [];
  for (let at = FIRST_IN; at <= LAST_IN; at += CELL_IN) {
    lines.push(
      ...partInView(camera, walls, { x: at, y: FIRST_IN, z: 0 }, { x: at, y: LAST_IN, z: 0 }),
      ...partInView(camera, walls, { x: FIRST_IN, y: at, z: 0 }, { x: LAST_IN, y: at, z: 0 }),
    );
  }
  return lines;
}

/** The inward normals of the four planes through the lens and the view's edges. */
function wallsOfView({ image, focalPx, right, down, forward }: Camera): Vector[] {
  const halfWidth = times(forward, image.widthPx / 2 / focalPx);
  const halfHeight = times(forward, image.heightPx / 2 / focalPx);
  return [
    plus(halfWidth, right),
    minus(halfWidth, right),
    plus(halfHeight, down),
    minus(halfHeight, down),
  ];
}

function partInView(camera: Camera, walls: Vector[], start: Vector, end: Vector): GridLine[] {
  const sight = minus(start, camera.position);
  const run = minus(end, start);
  let enters = 0;
  let leaves = 1;
  for (const wall of walls) {
    const inside = dot(sight, wall);
    const inward = dot(run, wall);
    if (inward > 0) enters = Math.max(enters, -inside / inward);
    else if (inward < 0) leaves = Math.min(leaves, -inside / inward);
    else if (!(inside >= 0)) return [];
  }
  const pixelAt = (share: number) => project(camera, plus(start, times(run, share)));
  return enters < leaves ? [{ from: pixelAt(enters), to: pixelAt(leaves) }] : [];
}
