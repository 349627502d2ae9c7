import { PALLET_FOOTPRINTS } from "@cubeslip/freight";
import { expect, test } from "vitest";
import { emptyDraft } from "../../../../../../test/support/drafts.ts";
import { spreadSizes, stepPieces, typeSize, withFootprint } from "./fieldEdits";

const { fields: empty } = emptyDraft();
const sizeTexts = ({ length, width, height }) => [length.text, width.text, height.text];

test.each(["length", "width", "height"])(
  "three sizes pasted into the %s fill all three",
  (side) => {
    expect(sizeTexts(typeSize(empty, side, "48 X 40 × 52", "."))).toEqual(["48", "40", "52"]);
  },
);

test("three sizes typed key by key fill all three once the field is left", () => {
  const typed = [..."48x40x52"].reduce(
    (fields, key) => typeSize(fields, "length", fields.length.text + key, "."),
    empty,
  );

  expect(sizeTexts(spreadSizes(typed, "length", "."))).toEqual(["48", "40", "52"]);
});

test("the EUR footprint reads 120 by 80 in centimetres", () => {
  const eur = PALLET_FOOTPRINTS.find(({ id }) => id === "eur");

  const fields = withFootprint({ ...empty, lengthUnit: "cm" }, eur, ".");

  expect(sizeTexts(fields)).toEqual(["120", "80", ""]);
});

test.each([
  ["2", 1, "3"],
  ["2", -1, "1"],
  ["1", -1, "1"],
  ["999", 1, "999"],
  ["", 1, "1"],
])("%j pieces stepped by %i become %s", (pieces, step, stepped) => {
  expect(stepPieces({ ...empty, pieces }, step).pieces).toBe(stepped);
});
