import type { Bounds } from "../space/box.ts";
import type { Vector } from "../space/vector.ts";

/** `nearLeft` and `nearRight` are the two sides in view; `farLeft` is opposite `nearRight`. */
export const FACES = ["top", "nearLeft", "nearRight", "farLeft", "farRight"] as const;
export type Face = (typeof FACES)[number];

/** Which bound a face sets, along which axis it slides, and which way is out. */
export const SLIDES = {
  top: { bound: "maxZ", axis: "z", outward: 1 },
  nearLeft: { bound: "minX", axis: "x", outward: -1 },
  nearRight: { bound: "minY", axis: "y", outward: -1 },
  farLeft: { bound: "maxY", axis: "y", outward: 1 },
  farRight: { bound: "maxX", axis: "x", outward: 1 },
} as const;

/** Near handles sit low and far ones high, so that no two cover each other in the picture. */
const NEAR_HANDLE_HEIGHT = 0.25;

export function handleOf(face: Face, { minX, maxX, minY, maxY, maxZ }: Bounds): Vector {
  const x = (minX + maxX) / 2;
  const y = (minY + maxY) / 2;
  const low = NEAR_HANDLE_HEIGHT * maxZ;
  const handles = {
    top: { x, y, z: maxZ },
    nearLeft: { x: minX, y, z: low },
    nearRight: { x, y: minY, z: low },
    farLeft: { x, y: maxY, z: maxZ },
    farRight: { x: maxX, y, z: maxZ },
  };
  return handles[face];
}
