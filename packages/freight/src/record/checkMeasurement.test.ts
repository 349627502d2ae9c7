import * as fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { MAX_NOTES_LENGTH, MAX_REFERENCE_LENGTH } from "../limits.ts";
import { bundledClassTable } from "../rating/classTable.ts";
import { rateFreight } from "../rating/rateFreight.ts";
import { piece } from "../testing/loads.ts";
import { cleanText } from "../text/cleanText.ts";
import { toStored } from "../units.ts";
import { checkMeasurement } from "./checkMeasurement.ts";

const rated = (load) => ({ ...load, ...rateFreight(load, bundledClassTable) });

const pallet = {
  ...rated(piece(48, 40, 48, 500)),
  id: "3f2504e0-4f89-41d3-9a0c-0305e82c3301",
  reference: "0012345678",
  notes: "Top heavy 📦",
  handlingUnit: "pallet",
  enteredLengthUnit: "in",
  enteredWeightUnit: "lb",
  classStandardVersion: "2025-07-19",
  captureMethod: "manual",
  scanConfidence: null,
  snapshotRef: null,
  createdAt: "2026-03-02T15:00:00.000Z",
  updatedAt: "2026-03-02T15:00:00.000Z",
  deleted: false,
};

const tableOf = (version) =>
  version === bundledClassTable.version ? bundledClassTable : undefined;
const check = (changes) => checkMeasurement({ ...pallet, ...changes }, tableOf);

test("a valid record comes back as it is", () => {
  expect(check({})).toEqual({ ok: true, measurement: pallet });
});

test("saving record after record on a phone runs no generated code", () => {
  const makeFunction = vi.spyOn(globalThis, "Function");
  onTestFinished(() => makeFunction.mockRestore());

  for (let saves = 0; saves < 10; saves++) check({});

  expect(makeFunction).not.toHaveBeenCalled();
});

test("fields that are not a measurement's are dropped", () => {
  expect(check({ userId: "someone", syncState: "pending" }).measurement).toEqual(pallet);
});

test("the id comes back in lower case", () => {
  expect(check({ id: pallet.id.toUpperCase() }).measurement.id).toBe(pallet.id);
});

test.each([
  "2026-03-02T09:00:00-06:00",
  "2026-03-02T15:00:00Z",
  "2026-03-02T20:30:00.000400+05:30",
])("the time %s comes back in UTC with milliseconds", (time) => {
  expect(check({ createdAt: time, updatedAt: time }).measurement).toEqual(pallet);
});

test("a scan keeps its margins and an outline that runs off the picture", () => {
  const corner = { x: -20.5, y: 2000 };
  const quad = { left: corner, near: corner, right: corner, far: corner };
  const outline = { widthPx: 1200, heightPx: 1600, floor: quad, top: quad };
  const scan = { scale: "pallet", marginIn: { length: 0, width: null, height: 1.2 }, outline };

  expect(check({ scan }).measurement.scan).toEqual(scan);
});

test("a side of 2.54 cm and a weight of 0.05 kg are valid", () => {
  expect(check(rated(piece(toStored(2.54, "cm"), 2, 2, toStored(0.05, "kg")))).ok).toBe(true);
});

test("a cube and a total weight rounded to two decimals are forgiven", () => {
  const exact = rated(piece(48, 40, 48, toStored(100, "kg")));

  expect(check({ ...exact, cubicFeet: 53.33, totalWeightLb: 220.46 }).ok).toBe(true);
});

test.each([
  [{ id: "7" }, "UUID"],
  [{ reference: "x".repeat(41) }, "at most 40"],
  [{ reference: "a\0b" }, "broken character"],
  [{ notes: "half \ud83d" }, "broken character"],
  [{ notes: "\udce6 half" }, "broken character"],
  [{ pieces: 1.5 }, "whole number"],
  [{ heightIn: 0.99 }, "The height"],
  [{ lengthIn: 600.01 }, "The length"],
  [{ widthIn: "40" }, "The width"],
  [{ weightLbPerPiece: 50_001 }, "The weight"],
  [{ scanConfidence: 1.1 }, "confidence"],
  [{ snapshotRef: "A".repeat(64) }, "snapshot"],
  [{ scan: { scale: "pallet" } }, "scan's details"],
  [{ createdAt: "2026-02-30T00:00:00Z" }, "real date"],
  [{ createdAt: "2026-03-02T15:00:00" }, "real date"],
  [{ createdAt: "0000-06-01T00:00:00.000Z" }, "real date"],
  [{ updatedAt: "9999-12-31T23:00:00-06:00" }, "real date"],
  [{ classStandardVersion: "2031-01-01" }, "2031-01-01 is unknown"],
  [{ cubicFeet: 53.34 }, "The cube"],
  [{ totalWeightLb: 501 }, "The total weight"],
  [{ densityPcf: 9.37 }, "The density"],
  [{ freightClass: "92.5" }, "The class"],
])("a record with %j is refused with a reason", (changes, reason) => {
  expect(check(changes)).toEqual({ ok: false, reason: expect.stringContaining(reason) });
});

test("anything that is not a record is refused without a crash", () => {
  fc.assert(fc.property(fc.anything(), (input) => !checkMeasurement(input, tableOf).ok));
});

test("any text passes once it is cleaned", () => {
  const unit = fc.constantFrom("a", "\0", "\ud83d", "\udce6", "📦", "\n");

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 900, size: "max" }), (text) => {
      const reference = cleanText(text, MAX_REFERENCE_LENGTH);

      expect(check({ reference, notes: cleanText(text, MAX_NOTES_LENGTH) }).ok).toBe(true);
    }),
  );
});

test("cleaning leaves whole emoji, line breaks and markup alone", () => {
  expect(cleanText("=1+1\n<b>📦")).toBe("=1+1\n<b>📦");
});
