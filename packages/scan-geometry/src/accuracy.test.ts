import { describe, expect, test } from "vitest";
import { fitScan } from "./fitScan.ts";
import { quantile, sum } from "./statistics.ts";
import { generateScans, HARDER_GROUPS, judgeFit, USUAL_GROUPS } from "./testing/index.ts";

function resultsOn(recipes, scansEach) {
  const scans = recipes.flatMap((recipe, index) => generateScans(recipe, scansEach, 500 + index));
  const verdicts = scans.flatMap(({ scan, trueSizesIn }) => {
    const fit = fitScan(scan);
    return "refused" in fit ? [] : judgeFit(fit, trueSizesIn);
  });
  const total = (key) => sum(verdicts.map((verdict) => Number(verdict[key])));
  return {
    p90ErrorIn: quantile(
      verdicts.map((verdict) => verdict.worstErrorIn),
      0.9,
    ),
    covered: total("covered") / verdicts.length,
    confident: total("confident") / scans.length,
    confidentlyWrong: total("confidentlyWrong") / scans.length,
    refused: 1 - verdicts.length / scans.length,
  };
}

describe("simulated tidy pallets", () => {
  const results = resultsOn([USUAL_GROUPS["pallet, tidy"]], 60);

  test("are within 2 in on every side nine times in ten", () => {
    expect(results.p90ErrorIn).toBeLessThan(2);
  });

  test("are nearly all confident", () => {
    expect(results.confident).toBeGreaterThan(0.9);
  });
});

describe.each([
  ["usual", USUAL_GROUPS, { wrong: 0.02, refused: 0.02 }],
  ["harder", HARDER_GROUPS, { wrong: 0.05, refused: 0.15 }],
])("simulated %s scans", (_, groups, most) => {
  const results = resultsOn(Object.values(groups), 12);

  test("have the truth inside nine margins in ten", () => {
    expect(results.covered).toBeGreaterThan(0.9);
  });

  test("are rarely confident and wrong", () => {
    expect(results.confidentlyWrong).toBeLessThanOrEqual(most.wrong);
  });

  test("are rarely refused", () => {
    expect(results.refused).toBeLessThanOrEqual(most.refused);
  });
});
