import * as fc from "fast-check";
import { expect, test } from "vitest";
import { roundSize } from "./roundSize.ts";

test.each([
  [12.34, 0.42, { size: 12.3, margin: 0.5 }],
  [48.62, 1.2, { size: 48.5, margin: 1.5 }],
  [71.4, 4.3, { size: 71, margin: 5 }],
  [48, 0.3, { size: 48, margin: 0.3 }],
  [0.3, 2, { size: 1, margin: 3 }],
])("%d ± %d is shown as %o", (size, margin, shown) => {
  expect(roundSize(size, margin)).toEqual(shown);
});

test("a rounded size's margin covers all that the exact one did", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(1, 600), between(0.05, 30), (size, margin) => {
      const shown = roundSize(size, margin);

      expect(shown.margin + 1e-6).toBeGreaterThan(margin + Math.abs(shown.size - size));
    }),
  );
});
