import { expect, test } from "vitest";
import { databaseWith } from "../../../../../../test/support/databaseWith.ts";
import { fivePallets } from "../../../../../../test/support/fivePallets.ts";
import { readTrends } from "./readTrends";

test("average density is total weight ÷ total cube, not a mean of records or of days", async () => {
  const justBeforeMidnight = new Date(2026, 5, 10, 23, 58);
  const db = await databaseWith(fivePallets(justBeforeMidnight));

  const trends = await readTrends(db, { from: "2026-06-01", to: "2026-06-30" });

  expect(trends.averageDensityPcf).toBe(8.51);
});
