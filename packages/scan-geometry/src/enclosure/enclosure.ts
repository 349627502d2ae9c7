import { GUESSED_HEIGHT_ADVICE } from "../fit/advise.ts";
import { isGuessed } from "../fit/measure.ts";
import {
  bySide,
  SIDES,
  SPREADS_PER_MARGIN,
  toleranceIn,
  UNCHECKED_CONFIDENCE,
  type BySide,
  type Reading,
} from "../reading.ts";
import type { Pixel, Scale } from "../scanCase.ts";
import { lengthSideOf, outlineOf, sizesOf, type Bounds } from "../space/box.ts";
import { project, type Camera } from "../space/camera.ts";
import { chanceWithin } from "../statistics.ts";
import { handleOf, type Face } from "./faces.ts";

/** A face is set by eye against a load that it touches at an unknown depth: a share of its size. */
const BY_EYE_SPREAD = 0.03;

/** What the floor marks and the scale fixed. Pulling a face changes none of it. */
export type Footing = {
  camera: Camera;
  scale: Scale;
  /** The box on the floor marks, before any pull. */
  base: Bounds;
  /** Standard deviations, as shares of a size along the left edge, the right edge and upwards. */
  spreads: { left: number; right: number; height: number };
};

/** A box that the person pulls around a load that is not one. */
export type Enclosure = Reading & {
  /** Where to draw the grip of each face. */
  handles: Record<Face, Pixel>;
  /** What `pullFace` and `crossCheck` work from. Not for showing or storing. */
  basis: { footing: Footing; bounds: Bounds; footingSpreadIn: BySide; byEyeSpreadIn: BySide };
};

export function enclose(footing: Footing, bounds: Bounds): Enclosure {
  const { camera, scale, spreads } = footing;
  const sizesIn = sizesOf(bounds);
  const lengthSide = lengthSideOf(bounds);
  const edges = {
    length: lengthSide,
    width: lengthSide === "left" ? "right" : "left",
    height: "height",
  } as const;
  const footingSpreadIn = bySide((side) => spreads[edges[side]] * sizesIn[side]);
  const byEyeSpreadIn = bySide((side) =>
    side !== "height" && isStatedFootprint(footing, bounds) ? 0 : BY_EYE_SPREAD * sizesIn[side],
  );
  const spreadIn = bySide((side) => Math.hypot(footingSpreadIn[side], byEyeSpreadIn[side]));
  const handle = (face: Face) => project(camera, handleOf(face, bounds));
  return {
    ...sizesWithDoubt(sizesIn, spreadIn, UNCHECKED_CONFIDENCE),
    lengthSide,
    outline: outlineOf(camera, bounds),
    advice: isGuessed(scale)
      ? GUESSED_HEIGHT_ADVICE
      : "One picture cannot show that the box encloses the load. Check it from the next corner.",
    handles: {
      top: handle("top"),
      nearLeft: handle("nearLeft"),
      nearRight: handle("nearRight"),
      farLeft: handle("farLeft"),
      farRight: handle("farRight"),
    },
    basis: { footing, bounds, footingSpreadIn, byEyeSpreadIn },
  };
}

/** Whether the sides still stand on a pallet that the load is said to stay within. */
function isStatedFootprint({ scale, base }: Footing, bounds: Bounds): boolean {
  const unmoved = (["minX", "maxX", "minY", "maxY"] as const).every(
    (bound) => bounds[bound] === base[bound],
  );
  return scale.kind === "pallet" && scale.loadWithin === true && unmoved;
}

/** Margins and confidence for sizes whose errors are normal and independent. */
export function sizesWithDoubt(sizesIn: BySide, spreadIn: BySide, highestConfidence: number) {
  const chance = SIDES.reduce(
    (all, side) => all * chanceWithin(toleranceIn(sizesIn[side]) / spreadIn[side]),
    1,
  );
  return {
    lengthIn: sizesIn.length,
    widthIn: sizesIn.width,
    heightIn: sizesIn.height,
    marginIn: bySide((side) => SPREADS_PER_MARGIN * spreadIn[side]),
    confidence: Math.min(chance, highestConfidence),
  };
}
