import * as fc from "fast-check";
import { expect, test } from "vitest";
import { dayTicks, tickFigure, valueTicks } from "./ticks";

test.each([
  [1, "0 1"],
  [7, "0 2 4 6 8"],
  [1730.5, "0 500 1k 1.5k 2k"],
  [4_200_000, "0 2M 4M 6M"],
])("a chart that reaches %d is labelled %s", (largest, labels) => {
  expect(valueTicks(largest).map(tickFigure).join(" ")).toBe(labels);
});

test("at most five labels always reach the largest value", () => {
  fc.assert(
    fc.property(fc.double({ min: 0.0005, max: 1e10, noNaN: true }), (largest) => {
      const ticks = valueTicks(largest);
      return ticks.length <= 5 && ticks.at(-1) >= largest;
    }),
  );
});

test("90 days get no more labels than there is room for, and today is one of them", () => {
  expect(dayTicks(90, 4)).toEqual([20, 43, 66, 89]);
});
