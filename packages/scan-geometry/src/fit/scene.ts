import type { ImageSize } from "../scanCase.ts";
import type { Bounds } from "../space/box.ts";
import { placeCamera, type Camera } from "../space/camera.ts";

/** The unknowns that decide the unit's sizes. */
const SHAPE_UNKNOWNS = [
  // How far the load reaches past each edge of its pallet, in inches; short of it when negative.
  "pastNearLeft",
  "pastNearRight",
  "pastFarLeft",
  "pastFarRight",
  // How far the load's top is displaced, as a share of its height.
  "leanX",
  "leanY",
  // Lengths are logarithms of inches: they stay positive, and a change of scale shifts them alike.
  "logLeft",
  "logRight",
  "logHeight",
] as const;

/** The shape comes last, so that it can be sampled without the rest. Angles are in radians. */
export const UNKNOWNS = [
  "heading",
  "pitch",
  "roll",
  "logFocal",
  // The line of sight to the near floor corner: round from x, and down from level.
  "bearing",
  "dip",
  // The sheet's centre, in phone heights, and the direction of its first side.
  "sheetX",
  "sheetY",
  "sheetTurn",
  "logDeck",
  "logPhoneHeight",
  ...SHAPE_UNKNOWNS,
] as const;

export type Unknown = (typeof UNKNOWNS)[number];

export const EDGE_UNKNOWNS = { left: "logLeft", right: "logRight", height: "logHeight" } as const;

/** One guess at everything that made the picture. */
export type Scene = Record<Unknown, number>;

/** Takes `share` of a step that lists a change for each of `unknowns`. */
export function moveScene(scene: Scene, unknowns: Unknown[], step: number[], share: number): Scene {
  const moved = { ...scene };
  unknowns.forEach((unknown, column) => {
    moved[unknown] += share * (step[column] ?? 0);
  });
  return moved;
}

export function cameraOf(scene: Scene, image: ImageSize): Camera {
  const z = Math.exp(scene.logPhoneHeight);
  const awayIn = z / Math.tan(scene.dip);
  const position = {
    x: -awayIn * Math.cos(scene.bearing),
    y: -awayIn * Math.sin(scene.bearing),
    z,
  };
  return placeCamera(image, Math.exp(scene.logFocal), position, scene);
}

/** Carriers measure the extremes: on each side the pallet, the load's foot or its top. */
export function boundsOf(scene: Scene): Bounds {
  const maxZ = Math.exp(scene.logHeight);
  const shiftX = scene.leanX * maxZ;
  const shiftY = scene.leanY * maxZ;
  return {
    minX: -Math.max(0, scene.pastNearLeft, scene.pastNearLeft - shiftX),
    minY: -Math.max(0, scene.pastNearRight, scene.pastNearRight - shiftY),
    maxX: Math.exp(scene.logRight) + Math.max(0, scene.pastFarRight, scene.pastFarRight + shiftX),
    maxY: Math.exp(scene.logLeft) + Math.max(0, scene.pastFarLeft, scene.pastFarLeft + shiftY),
    maxZ,
  };
}
