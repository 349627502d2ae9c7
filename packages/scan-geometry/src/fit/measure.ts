import { bySide, toleranceIn, UNCHECKED_CONFIDENCE, type BySide } from "../reading.ts";
import type { Scale } from "../scanCase.ts";
import { sizesOf } from "../space/box.ts";
import { quantile, shareOf, sum } from "../statistics.ts";
import type { Sample } from "./sample.ts";

/** Overhang can only add size, so a median would read low; a mean would follow wild samples. */
const MIDDLE_QUANTILES = [0.2, 0.5, 0.8];
const MARGIN_COVERS = 0.95;
/** From this chance of a real overhang, "the load stays within its pallet" is in doubt. */
const DOUBTFUL_OVERHANG = 0.15;

export type Measure = {
  sizesIn: BySide;
  marginIn: BySide;
  confidence: number;
  phone: { heightIn: number; marginIn: number };
  /** The marks speak against the person's word that the load stays within its pallet. */
  seemsToOverhang: boolean;
};

/** Reads sizes, margins and confidence off the samples. */
export function measure(samples: readonly Sample[], scale: Scale): Measure {
  const sampled = samples.map(({ bounds }) => sizesOf(bounds));
  const stated = statedFootprint(scale);
  const sizesIn = { ...bySide((side) => middleOf(sampled.map((sizes) => sizes[side]))), ...stated };
  const marginIn = bySide((side) =>
    marginAround(
      sizesIn[side],
      sampled.map((sizes) => sizes[side]),
    ),
  );

  const slackIn = bySide((side) => toleranceIn(sizesIn[side]));
  const footprintIsRight = ({ length, width }: BySide) =>
    Math.abs(length - sizesIn.length) <= slackIn.length &&
    Math.abs(width - sizesIn.width) <= slackIn.width;
  const chance = shareOf(
    sampled,
    (sizes) => footprintIsRight(sizes) && Math.abs(sizes.height - sizesIn.height) <= slackIn.height,
  );
  const seemsToOverhang =
    stated !== null && 1 - shareOf(sampled, footprintIsRight) > DOUBTFUL_OVERHANG;
  const unchecked = seemsToOverhang || isGuessed(scale);

  const phoneHeightsIn = samples.map(({ phoneHeightIn }) => phoneHeightIn);
  const heightIn = middleOf(phoneHeightsIn);
  return {
    sizesIn,
    marginIn,
    confidence: unchecked ? Math.min(chance, UNCHECKED_CONFIDENCE) : chance,
    phone: { heightIn, marginIn: marginAround(heightIn, phoneHeightsIn) },
    seemsToOverhang,
  };
}

/** Whether the scale is only the default phone height. */
export function isGuessed(scale: Scale): boolean {
  return scale.kind === "phoneHeight" && !scale.learnt;
}

function statedFootprint(scale: Scale): Omit<BySide, "height"> | null {
  if (scale.kind !== "pallet" || !scale.loadWithin) return null;
  const { lengthIn, widthIn } = scale;
  return { length: Math.max(lengthIn, widthIn), width: Math.min(lengthIn, widthIn) };
}

function middleOf(values: number[]): number {
  return sum(MIDDLE_QUANTILES.map((share) => quantile(values, share))) / MIDDLE_QUANTILES.length;
}

function marginAround(centre: number, values: number[]): number {
  return quantile(
    values.map((value) => Math.abs(value - centre)),
    MARGIN_COVERS,
  );
}
