import { afterEach, describe, expect, test, vi } from "vitest";
import { databaseWith, queryPlanOf } from "../../../../../../test/support/databaseWith.ts";
import { NO_FILTER } from "./measurementFilter";
import { countMeasurements, pageOfMeasurements } from "./measurementQueries";

afterEach(() => vi.unstubAllEnvs());

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };
const MID_JANUARY = "2026-01-15T12:00:00.000Z";

const page = (db, filter, after) =>
  pageOfMeasurements(db, { ...NO_FILTER, ...filter }, { after, limit: 50 });

async function referencesFound(records, filter) {
  const found = await page(await databaseWith(records), filter);
  return found.map(({ reference }) => reference);
}

describe("search", () => {
  const records = [
    { reference: "123-456789" },
    { reference: "0012340" },
    { reference: "Müller" },
    { reference: "50% off" },
    { reference: "A_B" },
    { reference: "AxB", notes: "O'Neil's liftgate" },
  ];

  test.each([
    ["123456789", "123-456789"],
    ["123 456789", "123-456789"],
    ["001", "0012340"],
    ["MÜLLER", "Müller"],
    ["%", "50% off"],
    ["a_b", "A_B"],
    ["o’neil", "AxB"],
  ])("for %s finds only %s", async (search, reference) => {
    expect(await referencesFound(records, { search })).toEqual([reference]);
  });

  test("does not match across the end of a reference and the start of its notes", async () => {
    expect(await referencesFound(records, { search: "xbo" })).toEqual([]);
  });
});

describe("a date range", () => {
  test.each([
    ["23:30", "America/Chicago", "2026-01-16T05:30:00.000Z", "2026-01-15T05:30:00.000Z"],
    ["00:30", "Europe/Berlin", "2026-01-14T23:30:00.000Z", "2026-01-15T23:30:00.000Z"],
  ])("takes a record of %s in %s by its local day", async (_, zone, thatDay, anotherDay) => {
    vi.stubEnv("TZ", zone);
    const records = [
      { reference: "that day", createdAt: thatDay },
      { reference: "another day", createdAt: anotherDay },
    ];
    const range = { from: "2026-01-15", to: "2026-01-15" };

    expect(await referencesFound(records, { range })).toEqual(["that day"]);
  });

  test("over a daylight-saving change holds both end days whole, and no more", async () => {
    vi.stubEnv("TZ", "America/Chicago");
    const records = [
      { reference: "before", createdAt: "2026-03-07T05:59:59.999Z" },
      { reference: "first", createdAt: "2026-03-07T06:00:00.000Z" },
      { reference: "last", createdAt: "2026-03-10T04:59:59.999Z" },
      { reference: "after", createdAt: "2026-03-10T05:00:00.000Z" },
    ];
    const range = { from: "2026-03-07", to: "2026-03-09" };

    expect(await referencesFound(records, { range })).toEqual(["last", "first"]);
  });
});

describe("search, dates and classes together", () => {
  const filter = { search: "acme", range: JANUARY, classes: ["92.5", "100"] };
  const records = [
    { reference: "Acme", createdAt: MID_JANUARY },
    { reference: "Other", createdAt: MID_JANUARY },
    { reference: "Acme, in March", createdAt: "2026-03-15T12:00:00.000Z" },
    { reference: "Acme, heavy", createdAt: MID_JANUARY, weightLbPerPiece: 2000 },
    { reference: "Acme, deleted", createdAt: MID_JANUARY, deleted: true },
  ];

  test("list only what matches all three", async () => {
    expect(await referencesFound(records, filter)).toEqual(["Acme"]);
  });

  test("count only what matches all three", async () => {
    expect(await countMeasurements(await databaseWith(records), filter)).toBe(1);
  });
});

test.each([{}, { range: JANUARY, classes: ["70", "100"] }])(
  "paging through %j gives each record once, newest first, even among equal times",
  async (filter) => {
    const records = Array.from({ length: 120 }, (_, index) => ({
      id: String(100 + index),
      createdAt: `2026-01-1${Math.floor(index / 40)}T12:00:00.000Z`,
      weightLbPerPiece: index % 2 ? 500 : 900,
    }));
    const db = await databaseWith(records);

    const first = await page(db, filter);
    const second = await page(db, filter, first.at(-1));
    const third = await page(db, filter, second.at(-1));

    expect([...first, ...second, ...third]).toMatchObject(records.reverse());
  },
);

describe("however many records there are", () => {
  const cursor = { createdAt: MID_JANUARY, id: "a" };

  test("a later page seeks to its place and needs no sorting", async () => {
    expect(await queryPlanOf((db) => page(db, { range: JANUARY }, cursor))).toBe(
      "SEARCH measurements USING INDEX measurementsByTime (createdAt>? AND (createdAt,id)<(?,?))",
    );
  });

  test("a class filter seeks to its place within each class", async () => {
    const filter = { range: JANUARY, classes: ["70", "400"] };

    expect(await queryPlanOf((db) => page(db, filter, cursor))).toContain(
      "measurementsByClass (freightClass=? AND createdAt>? AND (createdAt,id)<(?,?))",
    );
  });

  test("a search passes over what does not match without visiting the table", async () => {
    const filter = { search: "acme", range: null, classes: ["70"] };

    expect(await queryPlanOf((db) => countMeasurements(db, filter))).toContain("COVERING INDEX");
  });
});
