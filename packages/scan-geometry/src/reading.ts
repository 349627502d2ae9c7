import type { ImageSize, Pixel } from "./scanCase.ts";

/** A confidence from here up needs no warning. */
export const CONFIDENT = 0.6;

/** The most that a scan may claim while it rests on something that nobody has checked. */
export const UNCHECKED_CONFIDENCE = 0.5;

/** A 95% margin is this many standard deviations. */
export const SPREADS_PER_MARGIN = 1.96;

export const SIDES = ["length", "width", "height"] as const;
export type Side = (typeof SIDES)[number];
export type BySide = Record<Side, number>;

export type OutlineCorners = { left: Pixel; near: Pixel; right: Pixel; far: Pixel };

/** The box that encloses the whole unit, in pixels of the picture. */
export type Outline = ImageSize & { floor: OutlineCorners; top: OutlineCorners };

/** The extreme outside sizes of a unit, pallet included, and how far to trust them. */
export type Reading = {
  /** The longer floor side. No size is rounded: see `roundSize`. */
  lengthIn: number;
  widthIn: number;
  heightIn: number;
  /** The half-width of a 95% interval around each size. */
  marginIn: BySide;
  /** The chance that all three sizes are within 1 in or 5%, whichever is larger. */
  confidence: number;
  /** Which floor edge from the near corner is the length. */
  lengthSide: "left" | "right";
  outline: Outline;
  /** A sentence on what would help; null when the reading is confident. */
  advice: string | null;
};

/** No reading. Tell it from one with `"refused" in result`. */
export type Refusal = {
  /** A sentence that tells the person what to do. */
  refused: string;
};

/** How far off a size may be and still count as right. */
export function toleranceIn(sizeIn: number): number {
  return Math.max(1, 0.05 * sizeIn);
}

export function bySide(valueOf: (side: Side) => number): BySide {
  return { length: valueOf("length"), width: valueOf("width"), height: valueOf("height") };
}
