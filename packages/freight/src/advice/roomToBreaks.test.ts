import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { bundledClassTable, compareClasses } from "../rating/classTable.ts";
import { rateFreight } from "../rating/rateFreight.ts";
import { piece, typedAmounts } from "../testing/loads.ts";
import { readQuantity } from "../typing/readQuantity.ts";
import { editableText } from "../typing/typedQuantity.ts";
import { roomToBreaks } from "./roomToBreaks.ts";

const IMPERIAL = { lengthUnit: "in", weightUnit: "lb" };
const roomOf = (load, units = IMPERIAL) => roomToBreaks(load, bundledClassTable, units);
const classOf = (load) => rateFreight(load, bundledClassTable).freightClass;

test("48 × 40 × 48 in at 500 lb reaches class 92.5 when 3 in lower or 34 lb heavier", () => {
  expect(roomOf(piece(48, 40, 48, 500)).cheaper).toEqual({
    height: { amount: 3, freightClass: "92.5" },
    weight: { amount: 34, freightClass: "92.5" },
  });
});

test("48 × 40 × 48 in at 500 lb tips into class 125 when 9 in taller or 74 lb lighter", () => {
  expect(roomOf(piece(48, 40, 48, 500)).dearer).toEqual({
    height: { amount: 9, freightClass: "125" },
    weight: { amount: 74, freightClass: "125" },
  });
});

test("9 pcf sits in the middle of the band from 8 to 10", () => {
  expect(roomOf(piece(48, 40, 48, 480))).toMatchObject({
    band: { minPcf: 8, maxPcf: 10 },
    position: 0.5,
  });
});

test("a step that skips bands names the class that it really reaches", () => {
  expect(roomOf(piece(6, 6, 6, 1)).cheaper.weight).toEqual({ amount: 1, freightClass: "70" });
});

test("nothing is cheaper than the cheapest class", () => {
  expect(roomOf(piece(12, 12, 12, 60)).cheaper).toEqual({ height: null, weight: null });
});

test("nothing is dearer than the dearest class", () => {
  expect(roomOf(piece(48, 40, 48, 20)).dearer).toEqual({ height: null, weight: null });
});

test("advice never takes a height under 1 in", () => {
  expect(roomOf(piece(48, 40, 1.5, 15)).cheaper.height).toBeNull();
});

test("advice never takes a weight over 50,000 lb", () => {
  expect(roomOf(piece(600, 100, 160, 49_990)).cheaper.weight).toBeNull();
});

describe.each([
  IMPERIAL,
  { lengthUnit: "cm", weightUnit: "kg" },
  { lengthUnit: "in", weightUnit: "kg" },
  { lengthUnit: "cm", weightUnit: "lb" },
])("in $lengthUnit and $weightUnit", (units) => {
  const sides = typedAmounts(6, 96);
  const loads = fc
    .tuple(sides, sides, sides, typedAmounts(1, 55))
    .map(([l, w, h, pcf]) => piece(l, w, h, (l * w * h * pcf) / 1728));

  describe.each([
    ["lower", "cheaper", "height", -1],
    ["heavier", "cheaper", "weight", 1],
    ["taller", "dearer", "height", 1],
    ["lighter", "dearer", "weight", -1],
  ])("a load made %s", (_change, price, way, sign) => {
    const [field, unit] =
      way === "height" ? ["heightIn", units.lengthUnit] : ["weightLbPerPiece", units.weightUnit];
    const advised = loads
      .map((load) => ({ load, step: roomOf(load, units)[price][way] }))
      .filter(({ step }) => step !== null);

    function classAfterRetyping(load, amount) {
      const typed = (Number(editableText(load[field], unit, ".")) + sign * amount).toFixed(4);
      return classOf({ ...load, [field]: readQuantity(typed, unit, ".").value });
    }

    test("by the advised amount gets the class that the advice names", () => {
      fc.assert(
        fc.property(
          advised,
          ({ load, step }) => classAfterRetyping(load, step.amount) === step.freightClass,
        ),
      );
    });

    test(`by the advised amount is ${price}`, () => {
      const order = price === "cheaper" ? -1 : 1;

      fc.assert(
        fc.property(
          advised,
          ({ load, step }) => order * compareClasses(step.freightClass, classOf(load)) > 0,
        ),
      );
    });

    test("by one step less keeps its class", () => {
      fc.assert(
        fc.property(advised, ({ load, step }) => {
          fc.pre(step.amount > 1);
          return classAfterRetyping(load, step.amount - 1) === classOf(load);
        }),
      );
    });
  });
});
