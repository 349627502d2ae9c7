import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CONFIDENT } from "../reading.ts";
import { answered, exactScan, withMarks, withoutMarks } from "../testing/exactScans.ts";
import { lookAtBox } from "../testing/index.ts";
import { crossCheck } from "./crossCheck.ts";
import { FACES } from "./faces.ts";
import { pullFace } from "./pullFace.ts";
import { startEnclosure } from "./startEnclosure.ts";

const PALLET = { kind: "pallet", lengthIn: 48, widthIn: 40 };
const LOAD = { leftIn: 48, rightIn: 40, heightIn: 45 };
const FROM_NEXT_CORNER = { leftIn: 40, rightIn: 48, heightIn: 45 };
const view = lookAtBox(LOAD);

function withTopPulled(load, scale = PALLET, stance = {}) {
  const seen = lookAtBox(load, stance);
  const top = seen.project({ x: load.rightIn / 2, y: load.leftIn / 2, z: load.heightIn });
  return pullFace(answered(startEnclosure(exactScan(seen, scale))), "top", top);
}

describe("a box pulled around a load", () => {
  const pulled = withTopPulled(LOAD);

  test("stands on its pallet and is as high as its top was pulled", () => {
    expect(pulled).toMatchObject({ lengthIn: 48, widthIn: 40, heightIn: expect.closeTo(45, 0) });
  });

  test.each([
    ["nearLeft", { x: -5, y: 24, z: 11.25 }, [48, 45]],
    ["farRight", { x: 45, y: 24, z: 45 }, [48, 45]],
    ["nearRight", { x: 20, y: -5, z: 11.25 }, [53, 40]],
    ["farLeft", { x: 20, y: 53, z: 45 }, [53, 40]],
  ])("grows by 5 in when its %s side is pulled out as far", (face, point, footprint) => {
    const { lengthIn, widthIn } = pullFace(pulled, face, view.project(point));

    expect([lengthIn, widthIn].map(Math.round)).toEqual(footprint);
  });

  test("cannot be pushed inside its pallet", () => {
    expect(pullFace(pulled, "farLeft", view.project({ x: 20, y: 30, z: 45 })).lengthIn).toBe(48);
  });

  test("keeps sizes that a record accepts, wherever the finger goes", () => {
    const place = fc.integer({ min: -3000, max: 3000 });
    const pulls = fc.array(fc.tuple(fc.constantFrom(...FACES), fc.record({ x: place, y: place })));
    const start = withTopPulled(LOAD, { kind: "edge", edge: "left", lengthIn: 48 });
    fc.assert(
      fc.property(pulls, (drags) => {
        const box = drags.reduce((last, [face, to]) => pullFace(last, face, to), start);

        for (const sizeIn of [box.lengthIn, box.widthIn, box.heightIn]) {
          expect(sizeIn).toSatisfy((size) => size > 0.999 && size < 600.001);
        }
      }),
    );
  });

  test("takes no harm from a drum's guessed floor corners", () => {
    const [x, y] = view.marks.floorNear;
    const scan = exactScan(view, { kind: "phoneHeight", heightIn: 55, learnt: true });
    const box = answered(startEnclosure(withMarks(scan, { floorNear: [x, y - 60] })));

    expect(Math.abs(box.lengthIn - 48)).toBeLessThan(1);
  });

  test("is not confident from one picture", () => {
    expect(pulled.confidence).toBeLessThan(CONFIDENT);
  });

  test.each([
    [
      "a floor corner is missing",
      withoutMarks(exactScan(view, PALLET), "floorLeft"),
      /three floor corners/,
    ],
    [
      "only its height is known",
      exactScan(view, { kind: "edge", edge: "height", lengthIn: 45 }),
      /floor edge/,
    ],
  ])("is refused when %s", (_, scan, sentence) => {
    expect(startEnclosure(scan).refused).toMatch(sentence);
  });
});

describe("a second picture", () => {
  const checkedAgainst = (second) => crossCheck(withTopPulled(LOAD), second);
  const secondAt = (heightIn) => withTopPulled({ ...FROM_NEXT_CORNER, heightIn });

  test("that agrees makes the scan confident", () => {
    expect(checkedAgainst(secondAt(46)).confidence).toBeGreaterThanOrEqual(CONFIDENT);
  });

  test("that agrees gives the mean of the two", () => {
    expect(checkedAgainst(secondAt(47)).heightIn).toBeCloseTo(46, 0);
  });

  test("that disagrees gives the larger size, with a margin that reaches the smaller", () => {
    const { heightIn, marginIn } = checkedAgainst(secondAt(52));

    expect(heightIn).toBeCloseTo(52, 0);
    expect(marginIn.height).toBeGreaterThan(7);
  });

  const guessed = { kind: "phoneHeight", heightIn: 55, learnt: false };
  const square = withTopPulled({ ...LOAD, rightIn: 48 }, { ...PALLET, widthIn: 48 });
  test.each([
    ["that disagrees", checkedAgainst(secondAt(52)), /disagree on the height/],
    [
      "from the same corner",
      checkedAgainst(withTopPulled(LOAD, PALLET, { bearingDeg: 30 })),
      /next corner/,
    ],
    ["of a square pallet from the same spot", crossCheck(square, square), /next corner/],
    [
      "scaled by the default height",
      crossCheck(withTopPulled(LOAD, guessed), withTopPulled(FROM_NEXT_CORNER, guessed)),
      /only a guess/,
    ],
  ])("%s leaves the scan in doubt, and says why", (_, reading, sentence) => {
    expect(reading.confidence).toBeLessThan(CONFIDENT);
    expect(reading.advice).toMatch(sentence);
  });
});
