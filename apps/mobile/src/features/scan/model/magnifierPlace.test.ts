import { size } from "@cubeslip/design-tokens";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { magnifierPlace } from "./magnifierPlace";

const RADIUS = size.magnifier / 2;
const SCREEN_WIDTH = 320;
const fingers = fc.record({ x: fc.nat(SCREEN_WIDTH), y: fc.nat(430) });

test("a gloved finger never covers the magnifier", () => {
  fc.assert(
    fc.property(fingers, (finger) => {
      const { x, y } = magnifierPlace(finger, SCREEN_WIDTH);
      expect(Math.hypot(x - finger.x, y - finger.y)).toBeGreaterThan(RADIUS + size.largeTarget / 2);
    }),
  );
});

test("the magnifier stays whole in the view", () => {
  fc.assert(
    fc.property(fingers, (finger) => {
      const { x, y } = magnifierPlace(finger, SCREEN_WIDTH);
      expect(Math.min(x, y, SCREEN_WIDTH - x)).toBeGreaterThanOrEqual(RADIUS);
    }),
  );
});
