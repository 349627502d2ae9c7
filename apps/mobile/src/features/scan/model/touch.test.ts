import { expect, test } from "vitest";
import { beginHold, moveHold } from "./touch";

const BOX_STANDS = {
  image: { widthPx: 1200, heightPx: 1600 },
  pxPerPt: 3,
  grips: [
    { name: "floorLeft", kind: "mark", x: 500, y: 900 },
    { name: "floorNear", kind: "mark", x: 560, y: 900 },
    { name: "topLeft", kind: "offer", x: 500, y: 500 },
  ],
  awaitsCorner: false,
  takesNewMark: false,
};
const CORNER_AWAITED = { ...BOX_STANDS, awaitsCorner: true, takesNewMark: true };

test("a small box's next corner can be marked 16 points from the last", () => {
  expect(beginHold({ x: 608, y: 900 }, CORNER_AWAITED).taken).toBe("newMark");
});

test("of two marks within reach, a touch takes the nearer", () => {
  expect(beginHold({ x: 520, y: 960 }, BOX_STANDS).taken).toBe("floorLeft");
});

test("a mark that is taken off centre moves with the finger and does not jump to it", () => {
  const hold = beginHold({ x: 480, y: 950 }, BOX_STANDS);

  expect(moveHold(hold, { x: 483, y: 944 }, BOX_STANDS).at).toEqual({ x: 503, y: 894 });
});

test("a mark that is touched and not moved is no change to undo", () => {
  const finger = { x: 480, y: 950 };

  expect(moveHold(beginHold(finger, BOX_STANDS), finger, BOX_STANDS).changed).toBe(false);
});

test("an offered corner is marked where the finger is, not where the fit expected it", () => {
  expect(beginHold({ x: 470, y: 520 }, BOX_STANDS)).toMatchObject({
    taken: "topLeft",
    at: { x: 470, y: 520 },
  });
});

test("once a box stands, a stray touch takes nothing", () => {
  expect(beginHold({ x: 1100, y: 1500 }, BOX_STANDS)).toBeNull();
});

test("a mark stops at the picture's edge when the finger slides off it", () => {
  const hold = beginHold({ x: 100, y: 1500 }, CORNER_AWAITED);

  expect(moveHold(hold, { x: -90, y: 1900 }, CORNER_AWAITED).at).toEqual({ x: 0, y: 1600 });
});
