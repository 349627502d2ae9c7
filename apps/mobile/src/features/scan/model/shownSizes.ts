import { editableText, fromStored, toStored, type LengthUnit } from "@cubeslip/freight";
import { roundSize, type Reading } from "@cubeslip/scan-geometry";
import type { ScaleChoice } from "./scaleChoice";

/** A reading as it is both shown and saved: cut, in the person's unit, to the digits it supports. */
export function asShown(reading: Reading, choice: ScaleChoice, unit: LengthUnit): Reading {
  const palletSidesIn = choice.kind === "pallet" ? [choice.lengthIn, choice.widthIn] : [];

  function shownSide(sizeIn: number, marginIn: number) {
    const rounded = roundSize(fromStored(sizeIn, unit), fromStored(marginIn, unit));
    // A side that is the pallet's own was stated, not measured, so it keeps its digits.
    const size = palletSidesIn.includes(sizeIn)
      ? Number(editableText(sizeIn, unit, "."))
      : rounded.size;
    return { sizeIn: toStored(size, unit), marginIn: toStored(rounded.margin, unit) };
  }

  const one = shownSide(reading.lengthIn, reading.marginIn.length);
  const other = shownSide(reading.widthIn, reading.marginIn.width);
  // On a near square, rounding can leave the width the longer.
  const [length, width] = one.sizeIn >= other.sizeIn ? [one, other] : [other, one];
  const height = shownSide(reading.heightIn, reading.marginIn.height);
  return {
    ...reading,
    lengthIn: length.sizeIn,
    widthIn: width.sizeIn,
    heightIn: height.sizeIn,
    marginIn: { length: length.marginIn, width: width.marginIn, height: height.marginIn },
  };
}
