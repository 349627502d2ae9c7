import * as fc from "fast-check";
import { expect, test } from "vitest";
import { floorGrid } from "./floorGrid.ts";

const view = { widthPx: 390, heightPx: 520 };
const endsOf = (gravity) => floorGrid(gravity, view).flatMap(({ from, to }) => [from, to]);
const highestY = (gravity) => Math.min(...endsOf(gravity).map(({ y }) => y));

test("an upright phone sees the floor in the lower half of its view", () => {
  expect(highestY([0, 1, 0])).toSatisfy((y) => y > 260 && y < 520);
});

test("the floor rises in the view as the phone looks down", () => {
  expect(highestY([0, 0.8, 0.6])).toBeLessThan(highestY([0, 1, 0]) - 100);
});

test("the floor lies on the side that gravity points to", () => {
  const leftmostX = Math.min(...endsOf([1, 0, 0]).map(({ x }) => x));

  expect(leftmostX).toSatisfy((x) => x > 195 && x < 390);
});

test.each([
  ["aimed at the ceiling", [0, 0, -1]],
  ["whose reading is not a number", [NaN, 1, 0]],
])("a phone %s sees no floor", (_, gravity) => {
  expect(floorGrid(gravity, view)).toEqual([]);
});

test("however the phone is held, every line stays inside the view", () => {
  const part = fc.integer({ min: -100, max: 100 });
  const isInside = ({ x, y }) => Math.abs(x - 195) < 195.01 && Math.abs(y - 260) < 260.01;
  fc.assert(
    fc.property(fc.tuple(part, part, part), (gravity) => {
      expect(endsOf(gravity).filter((end) => !isInside(end))).toEqual([]);
    }),
  );
});
