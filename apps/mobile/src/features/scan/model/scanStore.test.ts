import { DECK_MARKS, FLOOR_MARKS } from "@cubeslip/scan-geometry";
import { lookAtBox } from "@cubeslip/scan-geometry/testing";
import { describe, expect, test, vi } from "vitest";
import { gripsOf, nextCorner, surfaceOf } from "./grips";
import { canSkip, marksOf } from "./marking";
import { createScan, readingOf } from "./scanStore";
import { beginHold } from "./touch";

const PALLET = { kind: "pallet", lengthIn: 48, widthIn: 40 };
const VIEW = lookAtBox({ leftIn: 40, rightIn: 48, heightIn: 44 });
const NEXT_VIEW = lookAtBox({ leftIn: 48, rightIn: 40, heightIn: 44 });
const FIRST_FOUR = [...FLOOR_MARKS, "topNear"];

function stillOf({ image, gravity, focalPx }) {
  return { picture: { ...image, discard: vi.fn() }, gravity, focalPx };
}

function markedScan(corners = FIRST_FOUR, choice = PALLET) {
  const scan = createScan({ choice, phoneHeights: [] });
  const mark = (names, { marks } = VIEW) =>
    names.forEach((name) => scan.place("newMark", { x: marks[name][0], y: marks[name][1] }));
  scan.hold(stillOf(VIEW));
  mark(corners);
  const { getState } = scan.store;
  return { ...scan, mark, held: () => getState().held, reading: () => readingOf(getState()) };
}

test("after the fourth mark the other top corners are offered, but are no evidence", () => {
  const held = markedScan().held();

  const offers = gripsOf(held).filter(({ kind }) => kind === "offer");

  expect(offers.map(({ name }) => name)).toEqual(["topLeft", "topRight", "topFar"]);
  expect(Object.keys(marksOf(held.marking))).toEqual(FIRST_FOUR);
});

test("a hidden floor corner is made up for by one more top corner", () => {
  const scan = markedScan([]);

  scan.skip("floorLeft");
  scan.mark(["floorNear", "floorRight", "topNear", "topLeft"]);

  expect(Math.abs(scan.reading().heightIn - 44)).toBeLessThan(1.5);
});

test("the last floor corner cannot be skipped", () => {
  const scan = markedScan([]);

  scan.skip("floorLeft");
  scan.skip("floorNear");

  expect(canSkip(scan.held().marking, "floorRight")).toBe(false);
});

test("the sizes follow a mark while it is dragged", () => {
  const scan = markedScan();

  scan.dragTo("topNear", VIEW.project({ x: 0, y: 0, z: 41 }));

  expect(scan.reading().heightIn).toBeCloseTo(41, 0);
});

test("a drag through an impossible place keeps the last box in view", () => {
  const scan = markedScan();
  const before = scan.reading();

  scan.dragTo("floorLeft", { x: 1199, y: 1000 });

  expect(scan.reading()).toBe(before);
});

test("Undo takes a dragged mark back to where it was", () => {
  const scan = markedScan();
  const before = scan.reading();
  scan.place("topNear", VIEW.project({ x: 0, y: 0, z: 30 }));

  scan.undo();

  expect(scan.reading().heightIn).toBe(before.heightIn);
});

test("after Capture a touch changes nothing", () => {
  const scan = markedScan();
  const captured = scan.reading();

  scan.setFrozen(true);
  scan.place("topNear", VIEW.project({ x: 0, y: 0, z: 30 }));

  expect(scan.reading()).toBe(captured);
});

describe("a load that overhangs by 2 in all round", () => {
  function overhangingScan() {
    const scan = markedScan(FLOOR_MARKS);
    const markAt = (x, y, z) => scan.place("newMark", VIEW.project({ x, y, z }));
    markAt(-2, -2, 44);
    scan.describeLoad({ load: "overhangs" });
    return { ...scan, markAt };
  }

  test("has no sizes until its ends are marked", () => {
    expect(overhangingScan().reading()).toBeUndefined();
  });

  test("is measured by its deck corners", () => {
    const scan = overhangingScan();

    scan.markAt(-2, 42, 5.5);
    scan.markAt(-2, -2, 5.5);
    scan.markAt(50, -2, 5.5);

    expect(Math.abs(scan.reading().lengthIn - 52)).toBeLessThan(1);
  });

  test("is measured by its top corners when the deck is hidden", () => {
    const scan = overhangingScan();

    DECK_MARKS.forEach(scan.skip);
    scan.markAt(-2, 42, 44);
    scan.markAt(50, -2, 44);

    expect(Math.abs(scan.reading().lengthIn - 52)).toBeLessThan(1);
  });

  test("cannot have both corners of one end skipped", () => {
    const scan = overhangingScan();

    DECK_MARKS.forEach(scan.skip);

    expect(canSkip(scan.held().marking, "topLeft")).toBe(false);
  });

  test("takes a touch just above a floor mark as a deck corner", () => {
    const [x, y] = VIEW.marks.floorLeft;

    const hold = beginHold({ x, y: y - 10 }, surfaceOf(overhangingScan().held(), 1));

    expect(hold.taken).toBe("newMark");
  });
});

test("a known edge gives no sizes until it has its length", () => {
  expect(
    markedScan(FIRST_FOUR, { kind: "edge", edge: "left", lengthIn: null }).reading(),
  ).toBeUndefined();
});

test("Retake deletes the picture and starts again with no marks", () => {
  const scan = markedScan();
  const { picture } = scan.held().marking.still;

  scan.retake();
  scan.hold(stillOf(VIEW));

  expect(picture.discard).toHaveBeenCalledOnce();
  expect(nextCorner(scan.held())).toBe("floorLeft");
});

describe("a load that is not a box", () => {
  function pulledScan(heightIn = 44, choice = PALLET) {
    const scan = markedScan(FLOOR_MARKS, choice);
    scan.describeLoad({ isBox: false });
    scan.place("top", VIEW.project({ x: 24, y: 20, z: heightIn }));
    return scan;
  }

  test("is as large as the box that is pulled around it", () => {
    const scan = pulledScan();

    scan.place("nearLeft", VIEW.project({ x: -6, y: 20, z: 11 }));

    expect(scan.reading()).toMatchObject({
      lengthIn: expect.closeTo(54, 0),
      heightIn: expect.closeTo(44, 0),
    });
  });

  test("is not confirmed by a second box that nobody pulled", () => {
    const scan = pulledScan(30);

    scan.startSecondPicture();
    scan.hold(stillOf(NEXT_VIEW));
    scan.mark(FLOOR_MARKS, NEXT_VIEW);

    expect(scan.reading().confidence).toBeLessThan(0.6);
  });

  test("has its known edge on the other hand from the next corner", () => {
    const scan = pulledScan(44, { kind: "edge", edge: "left", lengthIn: 40 });

    scan.startSecondPicture();

    expect(scan.store.getState().choice).toEqual({ kind: "edge", edge: "right", lengthIn: 40 });
  });

  test("keeps its first picture when the second is given up", () => {
    const scan = pulledScan();
    const first = scan.reading();

    scan.startSecondPicture();
    scan.returnToFirstPicture();

    expect(scan.reading()).toBe(first);
  });
});
