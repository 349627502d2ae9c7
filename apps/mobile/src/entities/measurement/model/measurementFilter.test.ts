import { expect, test } from "vitest";
import { filterFromParams, filterToParams, NO_FILTER } from "./measurementFilter";

test.each([
  NO_FILTER,
  { search: "A, B", range: { from: "2026-01-01", to: "2026-01-31" }, classes: ["92.5", "100"] },
])("the filter %j survives as route params", (filter) => {
  expect(filterFromParams(filterToParams(filter))).toEqual(filter);
});

test.each([
  { from: "2026-02-30", to: "2026-03-01" },
  { from: "2026-03-02", to: "2026-03-01" },
  { from: "2026-03-01" },
  { classes: "heavy,," },
  { search: ["a", "b"] },
])("a link with the params %j filters nothing", (params) => {
  expect(filterFromParams(params)).toEqual(NO_FILTER);
});
