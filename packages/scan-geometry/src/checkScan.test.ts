import * as fc from "fast-check";
import { expect, test } from "vitest";
import { fitScan, refitScan } from "./fitScan.ts";
import { CONFIDENT } from "./reading.ts";
import { exactScan, withMarks, withoutMarks } from "./testing/exactScans.ts";
import { lookAtBox } from "./testing/index.ts";

const view = lookAtBox({ leftIn: 48, rightIn: 40, heightIn: 40 });
const scan = exactScan(view, { kind: "pallet", lengthIn: 48, widthIn: 40 });
const bySheet = exactScan(view, { kind: "sheet", lengthIn: 11, widthIn: 8.5 });
const swapped = (one, other) =>
  withMarks(scan, { [one]: scan.marks[other], [other]: scan.marks[one] });

test.each([
  ["no marks", { ...scan, marks: {} }, /meets the floor/],
  [
    "only floor marks",
    withoutMarks(scan, "topLeft", "topNear", "topRight", "topFar"),
    /a top corner/,
  ],
  [
    "three marks",
    withoutMarks(scan, "floorLeft", "topLeft", "topRight", "topFar"),
    /at least four/,
  ],
  [
    "floor marks on one line",
    withMarks(scan, { floorLeft: [100, 1000], floorNear: [500, 1100], floorRight: [900, 1200] }),
    /on one line/,
  ],
  [
    "two floor marks in one place",
    withMarks(scan, { floorLeft: scan.marks.floorNear }),
    /on one line/,
  ],
  ["floor marks crossed", swapped("floorLeft", "floorRight"), /crossed/],
  ["top marks crossed", swapped("topLeft", "topRight"), /crossed/],
  [
    "the near floor mark at the back",
    withMarks(scan, { floorNear: [600, 800] }),
    /behind the other two/,
  ],
  [
    "a top mark under its floor mark",
    withMarks(scan, { topNear: [600, 1590] }),
    /not above its floor mark/,
  ],
  [
    "a mark outside the picture",
    withMarks(scan, { topLeft: [-5, 500] }),
    /left top corner is not in the picture/,
  ],
  [
    "a mark that is not a number",
    withMarks(scan, { topFar: [NaN, 500] }),
    /far top corner is not in the picture/,
  ],
  [
    "a scale of zero",
    { ...scan, scale: { kind: "edge", edge: "left", lengthIn: 0 } },
    /above zero/,
  ],
  ["an empty picture", { ...scan, image: { widthPx: 0, heightPx: 0 } }, /Retake/],
  ["an unmarked sheet", bySheet, /sheet's four corners/],
  [
    "a sheet marked out of order",
    withMarks(bySheet, {
      sheet1: [100, 1400],
      sheet2: [200, 1500],
      sheet3: [200, 1400],
      sheet4: [100, 1500],
    }),
    /in order around it/,
  ],
])("a scan with %s is refused with what to do", (_, impossible, sentence) => {
  expect(fitScan(impossible).refused).toMatch(sentence);
});

test("marks dragged across each other are refused during the drag too", () => {
  expect(refitScan(swapped("topLeft", "topRight"), fitScan(scan)).refused).toMatch(/crossed/);
});

test.each([
  ["focalPx", 0],
  ["focalPx", NaN],
  ["gravity", [0, 0, 0]],
  ["gravity", [0, NaN, 1]],
])("a %s of %o counts as missing", (field, value) => {
  expect(fitScan({ ...scan, [field]: value }).marginIn).toEqual(
    fitScan({ ...scan, [field]: null }).marginIn,
  );
});

test("sheet marks left over from another scale are ignored", () => {
  expect(fitScan(withMarks(scan, { sheet1: [10, 10] })).heightIn).toBe(fitScan(scan).heightIn);
});

const anyNumberOr = (usual) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, fc.double());
const anywhere = fc.tuple(fc.integer({ min: 0, max: 1200 }), fc.integer({ min: 0, max: 1600 }));
const marksFrom = (placeOf) =>
  fc.record(
    Object.fromEntries(Object.entries(scan.marks).map(([name, mark]) => [name, placeOf(mark)])),
  );

test("any numbers at all give a refusal or finite figures", () => {
  const scans = fc.record({
    focalPx: anyNumberOr(scan.focalPx),
    gravity: fc.tuple(...scan.gravity.map(anyNumberOr)),
    marks: marksFrom((mark) =>
      fc.oneof({ arbitrary: fc.constant(mark), weight: 6 }, anywhere, fc.constant(undefined)),
    ),
    scale: fc.record({
      kind: fc.constantFrom("pallet", "edge", "phoneHeight"),
      edge: fc.constantFrom("left", "right", "height"),
      lengthIn: anyNumberOr(48),
      widthIn: anyNumberOr(40),
      heightIn: anyNumberOr(55),
      learnt: fc.boolean(),
    }),
  });
  fc.assert(
    fc.property(scans, (changes) => {
      const fit = fitScan({ ...scan, ...changes });
      const shown = { ...fit, advice: undefined, basis: undefined };

      // JSON writes NaN and the infinities as null.
      expect(JSON.stringify(shown)).not.toContain("null");
    }),
  );
});

test("marks scattered at random are never confident", () => {
  fc.assert(
    fc.property(
      marksFrom(() => anywhere),
      (marks) => {
        expect(fitScan({ ...scan, marks }).confidence ?? 0).toBeLessThan(CONFIDENT);
      },
    ),
  );
});
