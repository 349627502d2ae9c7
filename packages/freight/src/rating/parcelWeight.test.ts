import * as fc from "fast-check";
import { expect, test } from "vitest";
import { piece } from "../testing/loads.ts";
import { toStored } from "../units.ts";
import { dimensionalWeightLb, parcelWeights } from "./parcelWeight.ts";

const carton = (pounds) => piece(11.1, 8.5, 6.2, pounds);

test.each([
  [6, 139],
  [5, 166],
])("an 11.1 × 8.5 × 6.2 in carton has a dimensional weight of %d lb at %d", (pounds, divisor) => {
  expect(dimensionalWeightLb(carton(1), divisor)).toBe(pounds);
});

test("a light carton is billed by its size", () => {
  expect(parcelWeights(carton(2), 139)).toMatchObject({ billableLbPerPiece: 6, billedBy: "size" });
});

test("heavy cartons are billed by weight, each rounded up to a whole pound", () => {
  expect(parcelWeights({ ...carton(7.2), pieces: 3 }, 139)).toEqual({
    dimensionalLbPerPiece: 6,
    billableLbPerPiece: 8,
    totalBillableLb: 24,
    billedBy: "weight",
  });
});

test("a side in cm rounds up only once it passes a whole inch", () => {
  const wholeInches = (cm) => dimensionalWeightLb(piece(toStored(cm, "cm"), 1, 1, 1), 1);

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 599 }), (inches) => {
      const sidesCm = [(inches * 254) / 100, (inches * 254 + 1) / 100];

      expect(sidesCm.map(wholeInches)).toEqual([inches, inches + 1]);
    }),
  );
});
