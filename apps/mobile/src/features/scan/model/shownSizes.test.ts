import {
  editableText,
  LENGTH_UNITS,
  PALLET_FOOTPRINTS,
  quantityFigure,
  readQuantity,
} from "@cubeslip/freight";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { rectangleChoice } from "./scaleChoice";
import { asShown } from "./shownSizes";

const [STANDARD, , , EUR] = PALLET_FOOTPRINTS.map((pallet) => rectangleChoice("pallet", pallet));
const marginsOf = (inches) => ({ length: inches, width: inches, height: inches });

test("a size that is shown is exactly what typing it would store", () => {
  const inches = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      inches(3, 590),
      inches(0.1, 9),
      fc.constantFrom(...LENGTH_UNITS),
      (sizeIn, marginIn, unit) => {
        const reading = { ...STANDARD, heightIn: sizeIn, marginIn: marginsOf(marginIn) };
        const { heightIn } = asShown(reading, STANDARD, unit);
        expect(readQuantity(editableText(heightIn, unit, "."), unit, ".").value).toBe(heightIn);
      },
    ),
  );
});

test.each([
  ["in", "44.3"],
  ["cm", "112.5"],
])("a size shows the digits that its margin supports in %s", (unit, figure) => {
  const shown = asShown(
    { ...STANDARD, heightIn: 44.337, marginIn: marginsOf(0.6) },
    STANDARD,
    unit,
  );

  expect(quantityFigure(shown.heightIn, unit)).toBe(figure);
});

test.each([
  ["48 × 40", "in", STANDARD],
  ["121.92 × 101.6", "cm", STANDARD],
  ["120 × 80", "cm", EUR],
  ["47.24 × 31.5", "in", EUR],
])(
  "a footprint that is its pallet's reads %s %s, whatever its margin",
  (footprint, unit, pallet) => {
    const shown = asShown({ ...pallet, heightIn: 50, marginIn: marginsOf(2.5) }, pallet, unit);

    expect(
      [shown.lengthIn, shown.widthIn].map((side) => quantityFigure(side, unit)).join(" × "),
    ).toBe(footprint);
  },
);

test("the length stays the longer side after rounding", () => {
  const marginIn = { length: 2.1, width: 0.8, height: 1 };

  const shown = asShown({ lengthIn: 42.4, widthIn: 42.3, heightIn: 50, marginIn }, STANDARD, "in");

  expect(shown).toMatchObject({ lengthIn: 42.3, widthIn: 42, marginIn: { length: 0.8, width: 3 } });
});
