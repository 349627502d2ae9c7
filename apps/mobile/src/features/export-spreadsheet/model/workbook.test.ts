import { cleanText, toStored } from "@cubeslip/freight";
import * as fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { read } from "xlsx";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { sheetIn, shownRows } from "../../../../../../test/support/exportedFiles.ts";
import { sheetRowOf } from "./measurementSheet";
import { workbookOf } from "./workbook";

afterEach(() => vi.unstubAllEnvs());

const workbookWith = (...records) => workbookOf(records.map(measurementOf).map(sheetRowOf));
const shownRow = (fields) => shownRows(workbookWith(fields))[0];

test("a row gives the measurement under thirteen headings, in order", () => {
  const row = shownRow({
    createdAt: new Date(2026, 5, 10, 14, 5).toISOString(),
    reference: "123-456789",
    pieces: 2,
    heightIn: 40,
    weightLbPerPiece: 1200,
    notes: "Do not stack",
  });

  expect(Object.entries(row)).toEqual([
    ["Date", "2026-06-10 14:05"],
    ["Reference", "123-456789"],
    ["Handling unit", "Pallet"],
    ["Pieces", "2"],
    ["Length (in)", "48"],
    ["Width (in)", "40"],
    ["Height (in)", "40"],
    ["Total weight (lb)", "2400"],
    ["Cu ft", "88.89"],
    ["Density (pcf)", "27.00"],
    ["Class", "65"],
    ["Method", "Manual entry"],
    ["Notes", "Do not stack"],
  ]);
});

test("the date and every figure are numbers that a spreadsheet can sort and add", () => {
  const sheet = sheetIn(workbookWith({}));

  expect([..."ADEFGHIJK"].filter((column) => sheet[`${column}2`].t !== "n")).toEqual([]);
});

test.each([
  ["America/Chicago", "2026-06-11T04:30:00.000Z", "2026-06-10 23:30"],
  ["America/Chicago", "2026-12-11T05:59:59.999Z", "2026-12-10 23:59"],
  ["America/Chicago", "2026-03-08T08:00:00.000Z", "2026-03-08 03:00"],
  ["Europe/Berlin", "2026-06-09T22:30:00.000Z", "2026-06-10 00:30"],
  // In 1899 these zones were an odd number of seconds from Greenwich.
  ["Asia/Shanghai", "2026-06-09T16:00:00.000Z", "2026-06-10 00:00"],
  ["Asia/Kolkata", "2026-06-09T18:30:00.000Z", "2026-06-10 00:00"],
  ["America/Mexico_City", "2026-06-11T05:59:50.000Z", "2026-06-10 23:59"],
])("in %s, %s is dated %s", (zone, createdAt, shown) => {
  vi.stubEnv("TZ", zone);

  expect(shownRow({ createdAt }).Date).toBe(shown);
});

test.each([
  [1, "0.00058"],
  [2, "0.00463"],
])("the cube of a %i in carton does not show as zero", (side, shown) => {
  expect(shownRow({ lengthIn: side, widthIn: side, heightIn: side })["Cu ft"]).toBe(shown);
});

test("a weight of 0.05 kg does not show as zero", () => {
  const row = shownRow({ weightLbPerPiece: toStored(0.05, "kg") });

  expect(row["Total weight (lb)"]).toBe("0.110231");
});

test.each(["0012345678", "12345678901234567890", "1E5", "3/4", "TRUE"])(
  "the reference %s stays text",
  (reference) => {
    expect(sheetIn(workbookWith({ reference })).B2).toMatchObject({ t: "s", v: reference, z: "@" });
  },
);

const AWKWARD_TEXTS = [
  ...["=1+1", "+A1", "-1", "@x", "<b>", "&amp;", "]]>", "📦", "\u0007", "\uFFFE", "\uFFFF"],
  ...["_x0041_", "_x0041_x0042_", "_x005F_", "_x0041\u0001", "a\r\nb", "a\rb", "  a ", "\t"],
];

test.each(AWKWARD_TEXTS)("notes of %j stay as typed, and are no formula", (notes) => {
  const { t: type, v: value, f: formula } = sheetIn(workbookWith({ notes })).M2;

  expect({ type, value, formula }).toEqual({ type: "s", value: notes, formula: undefined });
});

test("any notes that can be saved read back the same", () => {
  const pieces = fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: "binary" }));
  const texts = fc.array(pieces).map((parts) => cleanText(parts.join("")));
  const allNotes = fc.sample(texts.filter(Boolean), 300);

  const rows = shownRows(workbookWith(...allNotes.map((notes) => ({ notes }))));

  expect(rows.map((row) => row.Notes)).toEqual(allNotes);
});

test("no character that XML forbids reaches the file", () => {
  const notes = String.fromCharCode(...Array(32).keys(), 0xfffe, 0xffff);
  const { files } = read(workbookWith({ notes }), { bookFiles: true });
  const xml = Buffer.from(files["xl/sharedStrings.xml"].content).toString();

  expect(xml).toMatch(/^[\t\n\r -\uFFFD]+$/);
});

test("the filter row covers every row and column", () => {
  expect(sheetIn(workbookWith({}, {}))["!autofilter"].ref).toBe("A1:M3");
});

test("a column is as wide as its longest entry", () => {
  const sheet = sheetIn(workbookWith({ reference: "1" }, { reference: "8".repeat(40) }));

  expect(sheet["!cols"][1].width).toBeGreaterThan(40);
});

test("long notes do not make their column wider than a screen", () => {
  expect(sheetIn(workbookWith({ notes: "x".repeat(500) }))["!cols"][12].width).toBeLessThan(70);
});

test("only a row whose notes have several lines is made taller", () => {
  const rows = sheetIn(workbookWith({ notes: "a" }, { notes: "a\nb\nc" }))["!rows"];

  expect(Array.from(rows, (row) => row?.hpt)).toEqual([undefined, undefined, 48]);
});
