import { afterEach, expect, test, vi } from "vitest";
import { databaseWith, queryPlanOf } from "../../../../../../test/support/databaseWith.ts";
import { countsByClass, totalsByDay } from "./measurementTotals";

afterEach(() => vi.unstubAllEnvs());

const THREE_DAYS = { from: "2026-01-14", to: "2026-01-16" };
const createdAt = "2026-01-15T12:00:00.000Z";

async function dailyCounts(times, range) {
  const db = await databaseWith(times.map((time) => ({ createdAt: time })));
  return (await totalsByDay(db, range)).map(({ count }) => count);
}

test("each day has the totals of its undeleted records, and an empty day has zeros", async () => {
  vi.stubEnv("TZ", "UTC");
  const db = await databaseWith([
    { createdAt, heightIn: 36 },
    { createdAt, heightIn: 36, pieces: 2 },
    { createdAt, deleted: true },
  ]);

  expect(await totalsByDay(db, THREE_DAYS)).toEqual([
    { day: "2026-01-14", count: 0, cubicFeet: 0, totalWeightLb: 0 },
    { day: "2026-01-15", count: 2, cubicFeet: 120, totalWeightLb: 1500 },
    { day: "2026-01-16", count: 0, cubicFeet: 0, totalWeightLb: 0 },
  ]);
});

test.each([
  ["23:30", "America/Chicago", "2026-01-16T05:30:00.000Z"],
  ["00:30", "Europe/Berlin", "2026-01-14T23:30:00.000Z"],
])("a record saved at %s in %s counts on that local day", async (_, zone, time) => {
  vi.stubEnv("TZ", zone);

  expect(await dailyCounts([time], THREE_DAYS)).toEqual([0, 1, 0]);
});

test("records on either side of a skipped midnight count once, each on its own day", async () => {
  vi.stubEnv("TZ", "America/Santiago");
  const times = [
    "2026-09-06T03:59:59.999Z",
    "2026-09-06T04:00:00.000Z",
    "2026-09-07T02:59:59.999Z",
    "2026-09-07T03:00:00.000Z",
  ];

  expect(await dailyCounts(times, { from: "2026-09-05", to: "2026-09-07" })).toEqual([1, 2, 1]);
});

test("classes are ordered as numbers", async () => {
  const db = await databaseWith(
    [500, 700, 560].map((weightLbPerPiece) => ({ createdAt, weightLbPerPiece })),
  );

  const counts = await countsByClass(db, THREE_DAYS);

  expect(counts.map(({ freightClass }) => freightClass)).toEqual(["85", "92.5", "100"]);
});

test("a class counts only its undeleted records within the range", async () => {
  const db = await databaseWith([
    { createdAt },
    { createdAt, deleted: true },
    { createdAt: "2026-01-01T12:00:00.000Z" },
    { createdAt: "2026-01-31T12:00:00.000Z" },
  ]);

  expect(await countsByClass(db, THREE_DAYS)).toEqual([{ freightClass: "100", count: 1 }]);
});

test("a day's totals read that day's stretch of an index, and never the table", async () => {
  expect(await queryPlanOf((db) => totalsByDay(db, THREE_DAYS))).toContain(
    "COVERING INDEX measurementsByTime (createdAt>? AND createdAt<?)",
  );
});

test("counting by class needs neither the table nor a sort", async () => {
  expect(await queryPlanOf((db) => countsByClass(db, THREE_DAYS))).toBe(
    "SCAN measurements USING COVERING INDEX measurementsByClass",
  );
});
