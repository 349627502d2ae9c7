import { expect, test } from "vitest";
import { bandOf, bundledClassTable, classesOf, classTableSchema } from "./classTable.ts";

const faultsOf = (table) =>
  classTableSchema.safeParse(table).error?.issues.map((issue) => issue.message) ?? [];
const reversed = { ...bundledClassTable, bands: [...bundledClassTable.bands].reverse() };

test("the bundled table is valid", () => {
  expect(faultsOf(bundledClassTable)).toEqual([]);
});

test.each([
  [1, "400", "300"],
  [2, "300", "250"],
  [4, "250", "175"],
  [6, "175", "125"],
  [8, "125", "100"],
  [10, "100", "92.5"],
  [12, "92.5", "85"],
  [15, "85", "70"],
  [22.5, "70", "65"],
  [30, "65", "60"],
  [35, "60", "55"],
  [50, "55", "50"],
])("at exactly %d pcf class %s becomes %s", (pcf, below, from) => {
  const classes = [pcf - 0.01, pcf].map(
    (density) => bandOf(density, bundledClassTable).freightClass,
  );

  expect(classes).toEqual([below, from]);
});

test("bands may come in any order", () => {
  expect(bandOf(9.38, classTableSchema.parse(reversed)).freightClass).toBe("100");
});

test("classes are ordered as numbers", () => {
  expect(classesOf(bundledClassTable).join(" ")).toBe(
    "50 55 60 65 70 85 92.5 100 125 175 250 300 400",
  );
});

test.each([
  ["a gap", "100", { maxPcf: 9 }, /class 100 .* gap .* class 92.5/],
  ["an overlap", "100", { maxPcf: 11 }, /class 100 .* overlaps .* class 92.5/],
  ["an open band in the middle", "100", { maxPcf: null }, /class 100 .* overlaps/],
  ["a band that ends at its start", "100", { maxPcf: 8 }, /class 100 .* above its start/],
  ["a first band above 0", "400", { minPcf: 0.5 }, /class 400 .* start at 0/],
  ["a closed last band", "50", { maxPcf: 99 }, /class 50 .* must be null/],
  ["a mistyped class", "92.5", { freightClass: "925" }, /class 100 .* cheaper .* class 925/],
  ["a class that is no number", "50", { freightClass: "cheap" }, /"cheap" needs a number/],
])("a table with %s is refused, naming the band", (_fault, freightClass, change, message) => {
  const bands = bundledClassTable.bands.map((band) =>
    band.freightClass === freightClass ? { ...band, ...change } : band,
  );

  expect(faultsOf({ ...bundledClassTable, bands })).toEqual([expect.stringMatching(message)]);
});

test.each(["2025-02-30", "2025-7-19", "v2"])("the version %s is refused", (version) => {
  expect(faultsOf({ ...bundledClassTable, version })).toEqual([
    expect.stringContaining("real date"),
  ]);
});

test("a table without bands is refused", () => {
  expect(faultsOf({ ...bundledClassTable, bands: [] })).toEqual(["The table has no bands."]);
});
