import { expect, test } from "vitest";
import { pullRecords, pushRecords } from "@/shared/api";
import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { restamped, withOneRecord } from "./client.ts";

/** What lets a phone leave its own push out of its next pull. */
export function ownChangesContract(server) {
  test("a push's own changes start at the cursor of a phone that is up to date", async () => {
    const { http, since } = await withOneRecord(server);

    const { ownChanges } = await pushRecords([measurementOf()], http);

    expect(ownChanges.from).toBe(since);
  });

  test("a push's own changes start elsewhere if another push came first", async () => {
    const { http, since } = await withOneRecord(server);
    await pushRecords([measurementOf()], http);

    const { ownChanges } = await pushRecords([measurementOf()], http);

    expect(ownChanges.from).not.toBe(since);
  });

  test("a push's own changes start elsewhere if a restore came first", async () => {
    const { email, http, since } = await withOneRecord(server);
    await server.replaceEpoch(email);

    const { ownChanges } = await pushRecords([measurementOf()], http);

    expect(ownChanges.from).not.toBe(since);
  });

  test.each([
    ["a new record", () => [measurementOf()]],
    ["a replay", (stored) => [stored]],
    ["a lost conflict", (stored) => [restamped(stored, -1)]],
    ["a refused record", () => [measurementOf({ notes: "\0" })]],
    ["one id twice", (stored) => [restamped(stored, 1), restamped(stored, 2)]],
  ])("a pull that skips a push of %s gives just what came after it", async (_, pushOf) => {
    const { http, record } = await withOneRecord(server);
    const { ownChanges } = await pushRecords(pushOf(record), http);
    const later = measurementOf();
    await pushRecords([later], http);

    const { records } = await pullRecords({ since: ownChanges.to }, http);

    expect(records).toEqual([later]);
  });

  test("a pull that skips a push is still told of a restore", async () => {
    const { email, http } = await withOneRecord(server);
    const { ownChanges } = await pushRecords([measurementOf()], http);

    await server.replaceEpoch(email);

    expect(await pullRecords({ since: ownChanges.to }, http)).toMatchObject({ epochChanged: true });
  });

  test.each([
    ["a time with an offset", { createdAt: "2026-03-02T10:00:00+01:00" }],
    ["an id in upper case", { id: "5D0C0A0E-2F4B-4C57-8F59-0D5B1C8F6A21" }],
    ["an unknown field", { colour: "blue" }],
  ])("a push with %s cannot be skipped, since it is stored otherwise", async (_, fields) => {
    const { http } = await withOneRecord(server);

    const answer = await pushRecords([measurementOf(fields), measurementOf()], http);

    expect(answer).not.toHaveProperty("ownChanges");
  });
}
