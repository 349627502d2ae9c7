import { expect, test } from "vitest";
import { simulate } from "./simulate.ts";

// `npm run sync:simulate` runs 2,000.
const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);

test.each(SEEDS)("in simulated run %i no phone diverges and nothing is lost", async (seed) => {
  expect(await simulate(seed)).toEqual([]);
});
