import { expect, test } from "vitest";
import { moveRangeEnd } from "./moveRangeEnd";

const range = { from: "2026-01-10", to: "2026-01-20" };

test("moving one end of a range leaves the other", () => {
  expect(moveRangeEnd(range, "to", "2026-01-12")).toEqual({ from: "2026-01-10", to: "2026-01-12" });
});

test.each([
  ["from", "2026-01-25"],
  ["to", "2026-01-05"],
])("moving %s past the other end, to %s, takes that end along", (end, day) => {
  expect(moveRangeEnd(range, end, day)).toEqual({ from: day, to: day });
});
