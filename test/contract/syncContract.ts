import { bundledClassTable } from "@cubeslip/freight";
import { expect, test } from "vitest";
import { pullRecords, pushRecords } from "@/shared/api";
import { measurementOf, sampleMeasurements } from "../../dev/sampleMeasurements.ts";
import { MONTH_MS, refusalOf, restamped, signIn, withOneRecord } from "./client.ts";

export function syncContract(server) {
  const recordsOf = async (http) => (await pullRecords({}, http)).records;

  test("a pushed record is pulled just as it was sent", async () => {
    const { http, record } = await withOneRecord(server);

    expect(await recordsOf(http)).toEqual([record]);
  });

  test("a cursor gives only what has changed since", async () => {
    const { http, since } = await withOneRecord(server);
    const later = measurementOf();

    await pushRecords([later], http);

    expect(await pullRecords({ since }, http)).toMatchObject({
      records: [later],
      epochChanged: false,
    });
  });

  test("a higher stamp replaces the stored record", async () => {
    const { http, record } = await withOneRecord(server);
    const edited = restamped(record, 1, { notes: "Door 4" });

    await pushRecords([edited], http);

    expect(await recordsOf(http)).toEqual([edited]);
  });

  test.each([
    ["a replay", 0, ""],
    ["a tie", 0, "rival"],
    ["a lost conflict", -1, "rival"],
  ])("%s is answered ok and changes nothing", async (_, byMs, notes) => {
    const { http, record, since } = await withOneRecord(server);

    const { results } = await pushRecords([restamped(record, byMs, { notes })], http);

    const { records } = await pullRecords({ since }, http);
    expect([results, records]).toEqual([[{ id: record.id, status: "ok" }], []]);
  });

  test("an invalid record is refused alone, in its place and with a reason", async () => {
    const { http } = await signIn(server);
    const [bad, good] = [measurementOf({ notes: "\0" }), measurementOf()];

    expect((await pushRecords([bad, good], http)).results).toEqual([
      { id: bad.id, status: "refused", reason: expect.stringContaining("broken character") },
      { id: good.id, status: "ok" },
    ]);
  });

  test("a push of over 1,000 records is refused", async () => {
    const { http } = await signIn(server);

    expect(await refusalOf(pushRecords(sampleMeasurements(1001), http))).toBe(
      "400 invalid_request",
    );
  });

  test("a pull comes in pages of 500 that say how many remain", async () => {
    const { http } = await signIn(server);
    await pushRecords(sampleMeasurements(520), http);

    const first = await pullRecords({}, http);
    const last = await pullRecords({ since: first.cursor }, http);

    expect(
      [first, last].map((page) => [page.records.length, page.hasMore, page.remaining]),
    ).toEqual([
      [500, true, 20],
      [20, false, 0],
    ]);
  });

  test("another account's push of the same id leaves the owner's record alone", async () => {
    const { http, record } = await withOneRecord(server);
    const stranger = await signIn(server);

    await pushRecords([restamped(record, 1, { deleted: true })], stranger.http);

    expect(await recordsOf(http)).toEqual([record]);
  });

  test("after 30 days a tombstone is a bare marker", async () => {
    const { email, http, record } = await withOneRecord(server);
    const tombstone = restamped(record, 1, { deleted: true });
    await pushRecords([tombstone], http);

    server.advanceClock(MONTH_MS);
    await server.cleanUp();

    expect(await recordsOf((await signIn(server, email)).http)).toEqual([
      { id: record.id, updatedAt: tombstone.updatedAt, deleted: true },
    ]);
  });

  test("a bare marker can be pushed", async () => {
    const { http, record } = await withOneRecord(server);
    const marker = restamped({ id: record.id, updatedAt: record.updatedAt, deleted: true }, 1);

    await pushRecords([marker], http);

    expect(await recordsOf(http)).toEqual([marker]);
  });

  test("after a restore, an old cursor is told so and starts from zero", async () => {
    const { email, http, record, since } = await withOneRecord(server);

    await server.replaceEpoch(email);

    expect(await pullRecords({ since }, http)).toMatchObject({
      epochChanged: true,
      records: [record],
    });
  });

  test("a pull carries only the class tables that the phone lacks", async () => {
    const { http } = await signIn(server);
    const newer = { ...bundledClassTable, version: "2031-01-01" };
    await server.publishClassTable(newer);

    const { classTables } = await pullRecords({ classTables: bundledClassTable.version }, http);

    expect(classTables).toEqual([newer]);
  });
}
