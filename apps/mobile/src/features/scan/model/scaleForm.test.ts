import { expect, test } from "vitest";
import { rectangleChoice, STANDARD_SIZES } from "./scaleChoice";
import { choiceOf, CUSTOM_PALLET, scaleFormOf } from "./scaleForm";

function customPallet(palletLength, palletWidth, unit = "in", mark = ".") {
  return choiceOf({ kind: "pallet", pallet: CUSTOM_PALLET, palletLength, palletWidth }, unit, mark);
}

test.each([
  rectangleChoice("pallet", STANDARD_SIZES.pallet[3]),
  rectangleChoice("sheet", STANDARD_SIZES.sheet[1]),
  { kind: "pallet", lengthIn: 60.5, widthIn: 44 },
  { kind: "edge", edge: "height", lengthIn: 18.25 },
  { kind: "phoneHeight" },
])("opening and closing the chooser leaves %j as it is", (choice) => {
  expect(choiceOf(scaleFormOf(choice, "in", ","), "in", ",")).toEqual(choice);
});

test("a custom pallet is read in the draft's unit, whichever side comes first", () => {
  expect(customPallet("100", "110,5", "cm", ",")).toEqual({
    kind: "pallet",
    lengthIn: 43.50385,
    widthIn: 39.37,
  });
});

test("a custom pallet with a side missing is no scale", () => {
  expect(customPallet("60", "")).toBeNull();
});
