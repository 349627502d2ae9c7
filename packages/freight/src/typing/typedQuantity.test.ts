import * as fc from "fast-check";
import { expect, test } from "vitest";
import { bundledClassTable } from "../rating/classTable.ts";
import { rateFreight } from "../rating/rateFreight.ts";
import { piece, typedAmounts } from "../testing/loads.ts";
import { toStored } from "../units.ts";
import { readQuantity } from "./readQuantity.ts";
import {
  editableText,
  quantityReading,
  quantityText,
  storedQuantity,
  typeQuantity,
} from "./typedQuantity.ts";

const marks = fc.constantFrom(".", ",");

test.each([
  ["typed in in and lb, then switched", (amount, unit) => typeQuantity(`${amount}`, unit, ".")],
  ["opened", (amount, _unit, metric) => storedQuantity(amount, metric, ".")],
])("48 × 40 × 24 in at 400 lb, %s, is still class 70 in cm and kg", (_how, quantityOf) => {
  const inches = (amount) => quantityReading(quantityOf(amount, "in", "cm"), "cm", ".").value;
  const pounds = quantityReading(quantityOf(400, "lb", "kg"), "kg", ".").value;

  expect(rateFreight(piece(inches(48), inches(40), inches(24), pounds), bundledClassTable)).toEqual(
    {
      cubicFeet: 80 / 3,
      totalWeightLb: 400,
      densityPcf: 15,
      freightClass: "70",
    },
  );
});

test("switching units and back shows the text as it was typed", () => {
  const height = typeQuantity("48 1/2", "in", ".");

  expect(["cm", "in"].map((unit) => quantityText(height, unit, "."))).toEqual(["123.19", "48 1/2"]);
});

test.each(["120", "80", "150"])("%s cm, saved in inches and reopened, shows as typed", (text) => {
  expect(storedQuantity(typeQuantity(text, "cm", ".").exact, "cm", ".").text).toBe(text);
});

test("a size past the limit stays an error in the other unit", () => {
  expect(quantityReading(typeQuantity("700", "in", "."), "cm", ".")).toEqual({
    status: "error",
    message: "Enter 2.54 to 1,524 cm.",
  });
});

test("text that is no amount survives a switch of units", () => {
  expect(quantityText(typeQuantity("48abc", "in", "."), "cm", ".")).toBe("48abc");
});

test.each([
  [0.1, "kg"],
  [50_000, "kg"],
  [1, "cm"],
  [600, "cm"],
  [0.999998, "in"],
])("the limit %d, shown in %s, is valid when typed again", (stored, unit) => {
  expect(readQuantity(editableText(stored, unit, "."), unit, ".").status).toBe("value");
});

test.each([
  ["in", fc.integer({ min: 16, max: 9600 }).map((sixteenths) => sixteenths / 16)],
  ["cm", typedAmounts(3, 1524)],
  ["lb", typedAmounts(1, 50_000)],
  ["kg", fc.integer({ min: 50, max: 2_000_000 }).map((grams) => grams / 1000)],
])("editable text in %s reads back as exactly the same amount", (unit, amounts) => {
  fc.assert(
    fc.property(amounts, marks, (amount, mark) => {
      const stored = toStored(amount, unit);

      expect(readQuantity(editableText(stored, unit, mark), unit, mark).value).toBe(stored);
    }),
  );
});
