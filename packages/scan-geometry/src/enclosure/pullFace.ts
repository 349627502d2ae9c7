import type { Pixel } from "../scanCase.ts";
import type { Bounds } from "../space/box.ts";
import { rayThrough } from "../space/camera.ts";
import { cross, dot, minus } from "../space/vector.ts";
import { clamp } from "../statistics.ts";
import { enclose, type Enclosure, type Footing } from "./enclosure.ts";
import { handleOf, SLIDES, type Face } from "./faces.ts";

/** The sizes that a record accepts. */
const SMALLEST_IN = 1;
const LARGEST_IN = 600;

/** Slides one face in or out, so that its handle comes as near as it can to the finger. */
export function pullFace(enclosure: Enclosure, face: Face, to: Pixel): Enclosure {
  const { footing, bounds } = enclosure.basis;
  const { bound, axis } = SLIDES[face];
  const rail = { x: 0, y: 0, z: 0, [axis]: 1 };
  const sight = minus(handleOf(face, bounds), footing.camera.position);
  const ray = rayThrough(footing.camera, to);

  // The handle stops at the plane that holds the finger's ray and looks square to the rail.
  const cut = cross(ray, cross(sight, rail));
  const slideIn = -dot(sight, cut) / dot(rail, cut);
  const inFront = dot(sight, ray) + slideIn * dot(rail, ray) > 0;
  if (!Number.isFinite(slideIn) || !inFront) return enclosure;

  const [lowest, highest] = reachOf(face, bounds, footing);
  return enclose(footing, { ...bounds, [bound]: clamp(bounds[bound] + slideIn, lowest, highest) });
}

/** A face stops short of the opposite one, and never cuts into a pallet, which is freight too. */
function reachOf(face: Face, bounds: Bounds, { scale, base }: Footing): [number, number] {
  const { bound, outward } = SLIDES[face];
  const opposite = {
    maxZ: 0,
    minX: bounds.maxX,
    maxX: bounds.minX,
    minY: bounds.maxY,
    maxY: bounds.minY,
  }[bound];
  const innermost =
    scale.kind === "pallet" && face !== "top" ? base[bound] : opposite + outward * SMALLEST_IN;
  const outermost = opposite + outward * LARGEST_IN;
  return outward > 0 ? [innermost, outermost] : [outermost, innermost];
}
