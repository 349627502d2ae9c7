import { expect, test } from "vitest";
import { readQuantity } from "./readQuantity.ts";
import { splitSizes } from "./splitSizes.ts";

const inchesOf = (pasted, unit) =>
  Object.values(splitSizes(pasted)).map((text) => readQuantity(text, unit, ".").value);

test.each([
  "48x40x52",
  "48 X 40 × 52",
  "48*40*52",
  "48 by 40 by 52",
  "４８ｘ４０ｘ５２",
  "48inx40inx52in",
  "48”L x 40”W x 52”H",
  "L: 48 x W: 40 x H: 52",
  `4' x 40 x 52`,
  `4' x 40" x 52"`,
  `48" x 40 in x 52`,
  `48 x 40 x 4'4"`,
])("%s gives all three sizes", (pasted) => {
  expect(inchesOf(pasted, "in")).toEqual([48, 40, 52]);
});

test.each(["48 x 40 x 52 in", '48x40x52"', "48L x 40W x 52H in", "48in x 40 x 52"])(
  "the one unit in %s holds for all three, whatever the fields are set to",
  (pasted) => {
    expect(inchesOf(pasted, "cm")).toEqual([48, 40, 52]);
  },
);

test.each(["48 x 40 x 6 ft", "48x40x6'"])("%s is a pallet, not a load 40 ft wide", (pasted) => {
  expect(inchesOf(pasted, "cm")).toEqual([48, 40, 72]);
});

test("8' x 40 x 12 is a flat load 8 ft long, not one 40 ft wide", () => {
  expect(inchesOf("8' x 40 x 12", "in")).toEqual([96, 40, 12]);
});

test.each(["20 x 4 x 4.5 ft", "20 x 4 x 4 ft 6 in"])("%s is all in feet", (pasted) => {
  expect(inchesOf(pasted, "in")).toEqual([240, 48, 54]);
});

test.each(["8' x 12 x 12", "20 x 4' x 4'", `48" x 4' x 5`, "1.2 m x 80 cm x 2"])(
  "%s could mean two loads, so it stays in its field and is asked for its units",
  (pasted) => {
    expect(splitSizes(pasted)).toBeNull();
    expect(readQuantity(pasted, "in", ".").message).toBe("Give each size its unit.");
  },
);

test("sides labelled in another order are not taken as length, width and height", () => {
  expect(inchesOf("52H x 40W x 48L", "in")).toEqual([undefined, 40, undefined]);
});

test.each(["48", "48x40", "48x40x", "2x48x40x52"])("%s is not three sizes", (pasted) => {
  expect(splitSizes(pasted)).toBeNull();
});
