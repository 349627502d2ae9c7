import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { fitScan, refitScan } from "./fitScan.ts";
import { CONFIDENT } from "./reading.ts";
import { distancePx } from "./space/picture.ts";
import { answered, exactScan, markAt, withMarks, withoutMarks } from "./testing/exactScans.ts";
import { judgeFit, lookAtBox } from "./testing/index.ts";

const PALLET = { kind: "pallet", lengthIn: 48, widthIn: 40 };
const LOAD = { leftIn: 40, rightIn: 48, heightIn: 50 };
const LOAD_SIZES = { length: 48, width: 40, height: 50 };
const palletView = lookAtBox(LOAD);
const pallet = exactScan(palletView, PALLET);
const fourMarks = withoutMarks(pallet, "topLeft", "topRight", "topFar");

const CARTON = { leftIn: 24, rightIn: 16, heightIn: 12 };
const CARTON_SIZES = { length: 24, width: 16, height: 12 };
const LEFT_EDGE = { kind: "edge", edge: "left", lengthIn: 24 };
const cartonView = lookAtBox(CARTON);

const fit = (scan) => answered(fitScan(scan));
const errorIn = (scan, sizes) => judgeFit(fit(scan), sizes).worstErrorIn;

function cartonBySheet(corners, z = 0) {
  const marks = corners.map(([x, y], index) => [
    `sheet${index + 1}`,
    markAt(cartonView, { x, y, z }),
  ]);
  const scan = exactScan(cartonView, { kind: "sheet", lengthIn: 11, widthIn: 8.5 });
  return withMarks(scan, Object.fromEntries(marks));
}

function loadBetween([minX, maxX], [minY, maxY], scale = PALLET) {
  const top = (x, y) => markAt(palletView, { x, y, z: LOAD.heightIn });
  return withMarks(exactScan(palletView, scale), {
    topLeft: top(minX, maxY),
    topNear: top(minX, minY),
    topRight: top(maxX, minY),
    topFar: top(maxX, maxY),
  });
}

describe("sizes", () => {
  test("exact marks give any box's sizes within their margins, from any stance", () => {
    const whole = (min, max) => fc.integer({ min, max });
    const boxes = fc.record({
      leftIn: whole(8, 70),
      rightIn: whole(8, 70),
      heightIn: whole(8, 70),
    });
    const stances = fc.record({
      phoneHeightIn: whole(20, 75),
      bearingDeg: whole(10, 80),
      rollDeg: whole(-25, 25),
      lensMm: whole(14, 50),
    });
    fc.assert(
      fc.property(boxes, stances, (box, stance) => {
        const scan = exactScan(lookAtBox(box, stance), { ...LEFT_EDGE, lengthIn: box.leftIn });
        const [width, length] = [box.leftIn, box.rightIn].sort((a, b) => a - b);

        expect(judgeFit(fit(scan), { length, width, height: box.heightIn }).covered).toBe(1);
      }),
    );
  });

  test.each([
    LEFT_EDGE,
    { kind: "edge", edge: "right", lengthIn: 16 },
    { kind: "edge", edge: "height", lengthIn: 12 },
    { kind: "phoneHeight", heightIn: 55, learnt: true },
  ])("a carton is measured by %o", (scale) => {
    expect(errorIn(exactScan(cartonView, scale), CARTON_SIZES)).toBeLessThan(0.1);
  });

  const sheet = [
    [0, -12],
    [11, -12],
    [11, -3.5],
    [0, -3.5],
  ];
  test.each([
    ["from a long side", sheet],
    ["from a short side", [...sheet.slice(1), sheet[0]]],
    ["the other way round", [...sheet].reverse()],
    ["at three corners", sheet.slice(0, 3)],
  ])("a carton is measured by a sheet marked %s", (_, corners) => {
    expect(errorIn(cartonBySheet(corners), CARTON_SIZES)).toBeLessThan(0.1);
  });

  test("a pallet is measured from its fourth mark", () => {
    expect(errorIn(fourMarks, LOAD_SIZES)).toBeLessThan(1.2);
  });

  test.each(Object.keys(pallet.marks))("a pallet is measured with %s hidden", (name) => {
    expect(errorIn(withoutMarks(pallet, name), LOAD_SIZES)).toBeLessThan(1);
  });

  test("a carton on a bench is measured with no gravity, through an unreported zoom", () => {
    const view = lookAtBox(CARTON, { phoneHeightIn: 25, lensMm: 52 });
    const scan = { ...exactScan(view, LEFT_EDGE), gravity: null, focalPx: null };

    expect(errorIn(scan, CARTON_SIZES)).toBeLessThan(0.3);
  });

  test.each([26, 1e6])("a focal length of %d pixels is ignored", (focalPx) => {
    expect(fit({ ...pallet, focalPx })).toEqual(fit({ ...pallet, focalPx: null }));
  });

  test("an overhang counts in the size", () => {
    expect(Math.abs(fit(loadBetween([-5, 53], [0, 40])).lengthIn - 58)).toBeLessThan(1);
  });

  test("a load much smaller than its pallet reads the pallet's footprint", () => {
    expect(errorIn(loadBetween([10, 38], [8, 30]), LOAD_SIZES)).toBeLessThan(0.5);
  });
});

describe("a load said to stay within its pallet", () => {
  const within = { ...PALLET, loadWithin: true };

  test("reads exactly the pallet's footprint, with no warning", () => {
    expect(fit({ ...fourMarks, scale: within })).toMatchObject({
      lengthIn: 48,
      widthIn: 40,
      advice: null,
    });
  });

  test("is not confident when its marks overhang", () => {
    const overhanging = fit(loadBetween([-3, 51], [0, 40], within));

    expect(overhanging.confidence).toBeLessThan(CONFIDENT);
    expect(overhanging.advice).toMatch(/seems to overhang/);
  });
});

describe("doubt", () => {
  test("four good marks on a pallet are confident", () => {
    expect(fit(fourMarks).confidence).toBeGreaterThanOrEqual(CONFIDENT);
  });

  test("the default phone height is never confident, even on a tiny parcel", () => {
    const view = lookAtBox({ leftIn: 5, rightIn: 4, heightIn: 3 });
    const guessed = fit(exactScan(view, { kind: "phoneHeight", heightIn: 55, learnt: false }));

    expect(guessed.confidence).toBeLessThan(CONFIDENT);
  });

  test("a person whose phone height varies gets wider margins", () => {
    const scale = { kind: "phoneHeight", heightIn: 55, learnt: true };
    const marginAt = (spreadIn) =>
      fit(exactScan(cartonView, { ...scale, spreadIn })).marginIn.length;

    expect(marginAt(5)).toBeGreaterThan(2 * marginAt(1));
  });

  test("one stray mark does not spoil the sizes", () => {
    const [x, y] = cartonView.marks.topFar;
    const slipped = withMarks(exactScan(cartonView, LEFT_EDGE), { topFar: [x + 120, y - 60] });

    expect(errorIn(slipped, CARTON_SIZES)).toBeLessThan(0.2);
  });

  test("a doubtful scan names the corner to mark next", () => {
    const low = exactScan(lookAtBox({ ...LOAD, heightIn: 12 }), PALLET);

    expect(fit(withoutMarks(low, "topLeft", "topRight", "topFar")).advice).toBe(
      "Mark the left top corner too.",
    );
  });

  test("a square pallet scanned as 48 × 40 is refused", () => {
    const square = lookAtBox({ ...LOAD, leftIn: 48 });

    expect(fitScan(exactScan(square, PALLET)).refused).toMatch(/does not look like the size/);
  });

  test("a sheet laid on top of the carton is refused", () => {
    const onTop = cartonBySheet(
      [
        [2, 4],
        [13, 4],
        [13, 12.5],
        [2, 12.5],
      ],
      CARTON.heightIn,
    );

    expect(fitScan(onTop).refused).toMatch(/on top of the unit/);
  });

  test("marks on one face alone are refused", () => {
    const oneFace = withoutMarks(
      exactScan(cartonView, LEFT_EDGE),
      "floorRight",
      "topRight",
      "topFar",
    );

    expect(fitScan(oneFace).refused).toMatch(/Mark the right floor corner/);
  });

  test("a top at eye level gives no depth, so the refusal asks for a skipped floor corner", () => {
    const view = lookAtBox({ ...LOAD, heightIn: 55 });
    const crate = exactScan(view, { kind: "phoneHeight", heightIn: 55, learnt: true });

    expect(fitScan(withoutMarks(crate, "floorLeft", "floorRight")).refused).toMatch(
      /Mark the left floor corner/,
    );
  });
});

describe("what the screen draws", () => {
  test.each([
    ["left", { ...LOAD, leftIn: 48, rightIn: 40 }],
    ["right", LOAD],
  ])("a pallet's length is found on the %s", (side, box) => {
    expect(fit(exactScan(lookAtBox(box), PALLET)).lengthSide).toBe(side);
  });

  test("the outline reaches the hidden floor corner", () => {
    const hidden = palletView.project({ x: 48, y: 40, z: 0 });

    expect(distancePx(fit(pallet).outline.floor.far, hidden)).toBeLessThan(2);
  });

  test("an unplaced corner is offered where it is", () => {
    const corner = palletView.project({ x: 0, y: 40, z: 50 });

    expect(distancePx(fit(fourMarks).expectedMarks.topLeft, corner)).toBeLessThan(2);
  });

  test.each([
    [40, true],
    [70, false],
  ])("the far top corner of a %i in load is visible: %s", (heightIn, visible) => {
    const scan = withoutMarks(exactScan(lookAtBox({ ...LOAD, heightIn }), PALLET), "topFar");

    expect(fit(scan).expectedMarks.topFar.visible).toBe(visible);
  });

  test("a scan tells how high the phone was", () => {
    const scan = exactScan(lookAtBox(LOAD, { phoneHeightIn: 62 }), PALLET);

    expect(fit(scan).phoneHeight.heightIn).toBeCloseTo(62, 0);
  });
});

describe("a refit during a drag", () => {
  const raisedTo = (z) => withMarks(fourMarks, { topNear: markAt(palletView, { x: 0, y: 0, z }) });

  test("follows the mark from frame to frame", () => {
    const last = [52, 55, 58].reduce(
      (previous, z) => answered(refitScan(raisedTo(z), previous)),
      fit(fourMarks),
    );

    expect(last.heightIn).toBeCloseTo(58, 0);
  });

  test("claims no more confidence than the last full fit", () => {
    const full = fit(fourMarks);

    expect(refitScan(pallet, full).confidence).toBe(full.confidence);
  });

  test("starts afresh when the scale has changed", () => {
    const rescaled = exactScan(cartonView, { ...LEFT_EDGE, lengthIn: 30 });

    expect(refitScan(rescaled, fit(exactScan(cartonView, LEFT_EDGE))).heightIn).toBeCloseTo(15, 0);
  });
});
