import { hash } from "node:crypto";
import { expect, test } from "vitest";
import { serverHasSnapshot } from "@/features/sync/api/requests";
import { downloadSnapshot, pushRecords, uploadSnapshot } from "@/shared/api";
import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { someJpeg } from "../support/someJpeg.ts";
import { MONTH_MS, refusalOf, restamped, signIn } from "./client.ts";

const JPEG = someJpeg();

export function mediaContract(server) {
  async function withRecordNaming(jpeg) {
    const session = await signIn(server);
    const record = measurementOf({ snapshotRef: hash("sha256", jpeg) });
    await pushRecords([record], session.http);
    return { ...session, record, id: record.id };
  }

  async function withUploadedSnapshot() {
    const world = await withRecordNaming(JPEG);
    await uploadSnapshot(world.id, JPEG, world.http);
    return world;
  }

  test("an uploaded snapshot is downloaded byte for byte", async () => {
    const { http, id } = await withUploadedSnapshot();

    expect(await downloadSnapshot(id, http)).toEqual(JPEG);
  });

  test("a snapshot that is not uploaded yet is not found", async () => {
    const { http, id } = await withRecordNaming(JPEG);

    expect(await refusalOf(downloadSnapshot(id, http))).toBe("404 not_found");
  });

  test("a phone can ask whether a snapshot is there without fetching it", async () => {
    const { http, id, record } = await withRecordNaming(JPEG);
    const before = await serverHasSnapshot(id, record.snapshotRef, http);

    await uploadSnapshot(id, JPEG, http);

    expect([before, await serverHasSnapshot(id, record.snapshotRef, http)]).toEqual([false, true]);
  });

  test("a snapshot that its record does not name is refused", async () => {
    const { http, id } = await withRecordNaming(JPEG);

    expect(await refusalOf(uploadSnapshot(id, someJpeg("other"), http))).toBe(
      "409 snapshot_mismatch",
    );
  });

  test.each([
    ["is no JPEG", Uint8Array.of(1, 2, 3), "415 unsupported_type"],
    ["is over 300 KB", someJpeg("x".repeat(300 * 1024)), "413 too_large"],
  ])("a snapshot that %s is refused", async (_, bytes, refusal) => {
    const { http, id } = await withRecordNaming(bytes);

    expect(await refusalOf(uploadSnapshot(id, bytes, http))).toBe(refusal);
  });

  test("a deletion that is undone keeps its snapshot", async () => {
    const { http, id, record } = await withUploadedSnapshot();

    await pushRecords([restamped(record, 1, { deleted: true })], http);
    await server.cleanUp();
    await pushRecords([restamped(record, 2)], http);

    expect(await downloadSnapshot(id, http)).toEqual(JPEG);
  });

  test("a snapshot that no record has named for 30 days is gone", async () => {
    const { email, http, id, record } = await withUploadedSnapshot();
    await pushRecords([restamped(record, 1, { snapshotRef: null })], http);

    server.advanceClock(MONTH_MS);
    await server.cleanUp();

    const later = await signIn(server, email);
    await pushRecords([restamped(record, 2)], later.http);
    expect(await refusalOf(downloadSnapshot(id, later.http))).toBe("404 not_found");
  });
}
