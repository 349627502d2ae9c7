import type { Gravity, ImageSize, Pixel } from "../scanCase.ts";
import { dot, minus, plus, times, type Vector } from "./vector.ts";

export const DEGREE = Math.PI / 180;

/** Phones' main cameras cluster around this 35 mm equivalent. */
export const MAIN_LENS_MM = 26;
const FILM_DIAGONAL_MM = 43.27;

/** Radians. Heading turns from x towards y, pitch looks down, and roll lowers the right side. */
export type Attitude = { heading: number; pitch: number; roll: number };

/** A pinhole camera, with its three axes as directions on the dock. */
export type Camera = {
  image: ImageSize;
  focalPx: number;
  position: Vector;
  right: Vector;
  down: Vector;
  forward: Vector;
};

export function focalPxOf(lensMm: number, image: ImageSize): number {
  return (lensMm * Math.hypot(image.widthPx, image.heightPx)) / FILM_DIAGONAL_MM;
}

export function tiltOf([x, y, z]: Gravity): Omit<Attitude, "heading"> {
  return { pitch: Math.atan2(z, Math.hypot(x, y)), roll: Math.atan2(x, y) };
}

export function placeCamera(
  image: ImageSize,
  focalPx: number,
  position: Vector,
  { heading, pitch, roll }: Attitude,
): Camera {
  const aheadX = Math.cos(heading);
  const aheadY = Math.sin(heading);
  const level = Math.cos(pitch);
  const drop = Math.sin(pitch);
  const unrolledRight = { x: aheadY, y: -aheadX, z: 0 };
  const unrolledDown = { x: -drop * aheadX, y: -drop * aheadY, z: -level };
  return {
    image,
    focalPx,
    position,
    right: plus(times(unrolledRight, Math.cos(roll)), times(unrolledDown, Math.sin(roll))),
    down: minus(times(unrolledDown, Math.cos(roll)), times(unrolledRight, Math.sin(roll))),
    forward: { x: level * aheadX, y: level * aheadY, z: -drop },
  };
}

/** Anything nearer, or behind the camera, is drawn as if this far ahead, so pixels stay finite. */
const NEAREST_DEPTH_IN = 0.01;

export function depthOf(camera: Camera, point: Vector): number {
  return Math.max(NEAREST_DEPTH_IN, dot(minus(point, camera.position), camera.forward));
}

export function project(camera: Camera, point: Vector): Pixel {
  const sight = minus(point, camera.position);
  const pxPerIn = camera.focalPx / depthOf(camera, point);
  return {
    x: camera.image.widthPx / 2 + pxPerIn * dot(sight, camera.right),
    y: camera.image.heightPx / 2 + pxPerIn * dot(sight, camera.down),
  };
}

/** The line of sight through a pixel, as the step along it that adds one inch of depth. */
export function rayThrough(camera: Camera, pixel: Pixel): Vector {
  const across = times(camera.right, (pixel.x - camera.image.widthPx / 2) / camera.focalPx);
  const below = times(camera.down, (pixel.y - camera.image.heightPx / 2) / camera.focalPx);
  return plus(camera.forward, plus(across, below));
}
