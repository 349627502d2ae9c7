import type { BySide, Outline } from "../reading.ts";
import { project, type Camera } from "./camera.ts";

/** An upright box on the floor, by where its faces lie on the dock's axes, in inches. */
export type Bounds = { minX: number; maxX: number; minY: number; maxY: number; maxZ: number };

export function sizesOf(box: Bounds): BySide {
  const left = box.maxY - box.minY;
  const right = box.maxX - box.minX;
  return { length: Math.max(left, right), width: Math.min(left, right), height: box.maxZ };
}

export function lengthSideOf(box: Bounds): "left" | "right" {
  return box.maxY - box.minY >= box.maxX - box.minX ? "left" : "right";
}

export function outlineOf(camera: Camera, box: Bounds): Outline {
  const cornersAt = (z: number) => ({
    left: project(camera, { x: box.minX, y: box.maxY, z }),
    near: project(camera, { x: box.minX, y: box.minY, z }),
    right: project(camera, { x: box.maxX, y: box.minY, z }),
    far: project(camera, { x: box.maxX, y: box.maxY, z }),
  });
  const { widthPx, heightPx } = camera.image;
  return { widthPx, heightPx, floor: cornersAt(0), top: cornersAt(box.maxZ) };
}
