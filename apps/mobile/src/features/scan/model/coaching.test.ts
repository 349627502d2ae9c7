import { expect, test } from "vitest";
import { coachingLine } from "./coaching";

const WELL_AIMED = { down: [0, -0.9, -0.44], turnDegPerS: 2, elapsedS: 0 };

test.each([
  ["at first", {}, "Stand off a corner"],
  ["a little later", { elapsedS: 4 }, "Fill the picture with the load"],
  ["while it swings", { turnDegPerS: 45 }, "Hold still"],
  ["aimed at the ceiling", { down: [0, -0.8, 0.6] }, "Aim lower, to show the floor"],
  ["aimed at the feet", { down: [0, -0.1, -0.99] }, "Step back, to show the sides"],
])("the phone coaches in one line %s", (_, change, line) => {
  expect(coachingLine({ ...WELL_AIMED, ...change }, false)).toBe(line);
});
