import type { Gravity, ImageSize, MarkName, Marks, Pixel } from "../scanCase.ts";
import { outlineOf } from "../space/box.ts";
import {
  DEGREE,
  focalPxOf,
  MAIN_LENS_MM,
  placeCamera,
  project,
  type Camera,
} from "../space/camera.ts";
import type { Vector } from "../space/vector.ts";

/** A box by its edges from the near floor corner: right along x, left along y and height up z. */
export type BoxEdges = { leftIn: number; rightIn: number; heightIn: number };

const USUAL_STANCE = {
  image: { widthPx: 1200, heightPx: 1600 },
  lensMm: MAIN_LENS_MM,
  phoneHeightIn: 55,
  /** 0 faces the left side squarely, 90 the right side. */
  bearingDeg: 42,
  rollDeg: 0,
  /** How far to the left of the box's centre the phone is aimed. */
  aimOffDeg: 0,
  /** How far towards the picture's edge the box's outermost corner reaches. */
  fill: 0.8,
};
export type Stance = typeof USUAL_STANCE;

/** An exact camera, with what its phone would report. */
export type BoxView = {
  image: ImageSize;
  focalPx: number;
  gravity: Gravity;
  /** The box's floor and top corners, without `topFar` when the top is above the phone. */
  marks: Marks;
  position: Vector;
  project: (point: Vector) => Pixel;
};

const STEP_BACK = 1.01;

/** Steps back from a box until it fits the picture. */
export function lookAtBox(box: BoxEdges, changes: Partial<Stance> = {}): BoxView {
  const stance = { ...USUAL_STANCE, ...changes };
  let distanceIn = 2;
  while (fillOf(cameraAt(distanceIn, box, stance), box) > stance.fill) distanceIn *= STEP_BACK;
  const camera = cameraAt(distanceIn, box, stance);

  const marks: Marks = {};
  const mark = (name: MarkName, x: number, y: number, z: number) => {
    const pixel = project(camera, { x, y, z });
    marks[name] = [pixel.x, pixel.y];
  };
  for (const [level, z] of [
    ["floor", 0],
    ["top", box.heightIn],
  ] as const) {
    mark(`${level}Left`, 0, box.leftIn, z);
    mark(`${level}Near`, 0, 0, z);
    mark(`${level}Right`, box.rightIn, 0, z);
  }
  if (box.heightIn < stance.phoneHeightIn) mark("topFar", box.rightIn, box.leftIn, box.heightIn);

  return {
    image: camera.image,
    focalPx: camera.focalPx,
    gravity: [-camera.right.z, -camera.down.z, -camera.forward.z],
    marks,
    position: camera.position,
    project: (point) => project(camera, point),
  };
}

/** Nobody aims straight down: the sides would not show. */
const STEEPEST_LOOK = 62 * DEGREE;

function cameraAt(distanceIn: number, box: BoxEdges, stance: Stance): Camera {
  const { image, phoneHeightIn } = stance;
  const awayIn = Math.max(distanceIn, phoneHeightIn / Math.tan(STEEPEST_LOOK));
  const x = -awayIn * Math.cos(stance.bearingDeg * DEGREE);
  const y = -awayIn * Math.sin(stance.bearingDeg * DEGREE);
  const aboveTopIn = phoneHeightIn - box.heightIn;
  const highestLook = Math.min(
    Math.atan2(aboveTopIn, awayIn),
    Math.atan2(aboveTopIn, Math.hypot(box.rightIn - x, box.leftIn - y)),
  );
  const middleHeading = (Math.atan2(box.leftIn - y, -x) + Math.atan2(-y, box.rightIn - x)) / 2;
  const attitude = {
    heading: middleHeading + stance.aimOffDeg * DEGREE,
    pitch: (Math.atan2(phoneHeightIn, awayIn) + highestLook) / 2,
    roll: stance.rollDeg * DEGREE,
  };
  return placeCamera(image, focalPxOf(stance.lensMm, image), { x, y, z: phoneHeightIn }, attitude);
}

function fillOf(camera: Camera, box: BoxEdges): number {
  const bounds = { minX: 0, maxX: box.rightIn, minY: 0, maxY: box.leftIn, maxZ: box.heightIn };
  const { widthPx, heightPx, floor, top } = outlineOf(camera, bounds);
  const reaches = [...Object.values(floor), ...Object.values(top)].map(({ x, y }) =>
    Math.max(Math.abs((2 * x) / widthPx - 1), Math.abs((2 * y) / heightPx - 1)),
  );
  return Math.max(...reaches);
}
