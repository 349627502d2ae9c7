import { expect, test } from "vitest";
import { piece } from "../testing/loads.ts";
import { toStored } from "../units.ts";
import {
  formatCube,
  formatDensity,
  formatLength,
  formatMargin,
  formatSizes,
  formatWeight,
} from "./format.ts";

test.each([
  ["in", "48 × 40 × 48 in"],
  ["cm", "121.92 × 101.6 × 121.92 cm"],
])("a pallet's sizes in %s show as %s", (unit, text) => {
  expect(formatSizes(piece(48, 40, 48, 500), unit)).toBe(text);
});

test.each([
  [48.0625, "in", "48.0625 in"],
  [47.244, "in", "47.24 in"],
  [47.244, "cm", "120 cm"],
])("a side of %d in, in %s, shows as %s", (inches, unit, text) => {
  expect(formatLength(inches, unit)).toBe(text);
});

test.each([
  [toStored(0.05, "kg"), "kg", "0.05 kg"],
  [toStored(0.05, "kg"), "lb", "0.11 lb"],
  [1200.0625, "lb", "1,200.0625 lb"],
  [49_950_000, "lb", "49,950,000 lb"],
])("a weight of %d lb, in %s, shows as %s", (pounds, unit, text) => {
  expect(formatWeight(pounds, unit)).toBe(text);
});

test.each([
  [160 / 3, "53.33 cu ft"],
  [1.005, "1.01 cu ft"],
  [125_000, "125,000.00 cu ft"],
  [8 / 1728, "0.0046 cu ft"],
  [1 / 1728, "0.00058 cu ft"],
])("a cube of %d shows as %s", (cubicFeet, text) => {
  expect(formatCube(cubicFeet)).toBe(text);
});

test("a density always shows two decimals", () => {
  expect(formatDensity(27)).toBe("27.00 pcf");
});

test.each([
  [1.2, "in", "± 1.2 in"],
  [0.01, "in", "± 0.1 in"],
  [1, "cm", "± 2.6 cm"],
])("a margin of %d in, in %s, rounds up to %s", (inches, unit, text) => {
  expect(formatMargin(inches, unit)).toBe(text);
});
