import { Big } from "big.js";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { bundledClassTable } from "../rating/classTable.ts";
import { piece, typedAmounts } from "../testing/loads.ts";
import { toStored } from "../units.ts";
import { calculationSteps } from "./calculationSteps.ts";

const IMPERIAL = { enteredLengthUnit: "in", enteredWeightUnit: "lb" };
const METRIC = { enteredLengthUnit: "cm", enteredWeightUnit: "kg" };

function linesOf(load, units = IMPERIAL) {
  const steps = calculationSteps({ ...load, ...units }, bundledClassTable);
  return Object.fromEntries(steps.map((step) => [step.label, `${step.working} → ${step.result}`]));
}

function typedPiece(sides, weight, units) {
  const inches = sides.map((side) => toStored(side, units.enteredLengthUnit));
  return piece(...inches, toStored(weight, units.enteredWeightUnit));
}

test("the working goes from sizes and weight to the class", () => {
  expect(linesOf({ ...piece(48, 40, 40, 1200), pieces: 2 })).toEqual({
    Volume: "48 × 40 × 40 in × 2 pieces → 153,600 cu in",
    "Cubic feet": "153,600 cu in ÷ 1,728 → 88.89 cu ft",
    "Total weight": "1,200 lb × 2 pieces → 2,400 lb",
    Density: "2,400 lb ÷ 88.8888… cu ft → 27.00 pcf",
    Class: "27.00 pcf is at least 22.5 and under 30 → Class 65",
  });
});

test("a metric entry starts with its conversions", () => {
  expect(linesOf(typedPiece([120, 80, 150], 100, METRIC), METRIC)).toMatchObject({
    Inches: "120 × 80 × 150 cm, at 0.3937 in per cm → 47.244 × 31.496 × 59.055 in",
    Pounds: "100 kg, at 2.20462 lb per kg → 220.462 lb",
  });
});

test("inches and pounds that are only shown as metric claim no conversion", () => {
  expect(linesOf(piece(48, 40, 48, 500), METRIC)).toEqual(linesOf(piece(48, 40, 48, 500)));
});

test.each([
  [20, "0.38 pcf is under 1 → Class 400"],
  [4000, "75.00 pcf is 50 or more → Class 50"],
])("the band of a %i lb pallet has one end", (pounds, line) => {
  expect(linesOf(piece(48, 40, 48, pounds)).Class).toBe(line);
});

test("dividing the figures shown always gives the density shown", () => {
  const sides = fc.array(typedAmounts(3, 200), { minLength: 3, maxLength: 3 });
  const units = fc.constantFrom(IMPERIAL, METRIC);
  const divisionHolds = fc.property(sides, typedAmounts(1, 5000), units, (...typed) => {
    const figures = linesOf(typedPiece(...typed), typed[2]).Density.match(/\d[\d,.]*/g);
    const [weight, cube, density] = figures.map((figure) => figure.replaceAll(",", ""));

    expect(Big(weight).div(cube).toFixed(2)).toBe(density);
  });

  fc.assert(divisionHolds, {
    numRuns: 500,
    examples: [
      [[40, 40, 72], 533, IMPERIAL],
      [[48, 40, 48], 444, IMPERIAL],
      [[2, 2, 2], 0.1, IMPERIAL],
      [[1, 1, 1], 50_000, IMPERIAL],
    ],
  });
});
