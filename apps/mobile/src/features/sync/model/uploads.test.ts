import { expect, test, vi } from "vitest";
import { saveMeasurement } from "@/entities/measurement/model/measurementEdits";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { someJpeg } from "../../../../../../test/support/someJpeg.ts";
import { twoPhones } from "../../../../../../test/support/syncingPhone.ts";
import { serverRestores } from "./serverRestore";

const UPLOAD = "PUT /media";
const MONTH_MS = 31 * 86_400_000;

const uploadsTo = (server) => server.requests.filter((route) => route.startsWith(UPLOAD)).length;

/** A synced record whose snapshot the server failed to take. */
async function failedUpload() {
  const world = await twoPhones();
  const recover = world.server.refuse(UPLOAD);
  const snapshotRef = await world.phone.takePicture();
  const id = await world.phone.save({ snapshotRef });
  recover();
  return { ...world, id, snapshotRef };
}

test("an unsent record with a snapshot counts once as pending", async () => {
  const { phone } = await twoPhones();
  phone.isOffline = true;

  await phone.save({ snapshotRef: await phone.takePicture() });

  expect(await phone.sync.countPending()).toBe(1);
});

test("a failed upload leaves its record synced", async () => {
  const { phone, id } = await failedUpload();

  expect(await phone.find(id)).toMatchObject({ syncState: "synced" });
});

test("a measurement counts as pending until its snapshot is sent too", async () => {
  const { phone } = await failedUpload();
  const before = await phone.sync.countPending();

  await phone.sync.syncNow();

  expect([before, await phone.sync.countPending()]).toEqual([1, 0]);
});

test("a failed upload is retried unasked", async () => {
  const { phone, account, id, snapshotRef } = await failedUpload();

  await phone.wait(2_000);

  expect(await account.download(id)).toMatchObject({ snapshotRef });
});

test("the upload queue outlives a restart", async () => {
  const { phone, account, id, snapshotRef } = await failedUpload();

  await phone.restart();
  await phone.syncNow();

  expect(await account.download(id)).toMatchObject({ snapshotRef });
});

test("an upload that hangs holds up no record", async () => {
  const { phone, server, account } = await failedUpload();
  server.hold(UPLOAD);
  phone.clock.advance(2_000);
  await vi.waitUntil(() => uploadsTo(server) === 2, 30_000);

  await saveMeasurement(phone.db, measurementOf(), phone.clock.nowMs());

  await expect.poll(account.records, { timeout: 30_000 }).toHaveLength(2);
});

test("a snapshot that the server will not take holds up no other", async () => {
  const { phone, server, account } = await twoPhones();
  const older = measurementOf({
    snapshotRef: await phone.takePicture("good"),
    createdAt: "2026-03-02T09:00:00.000Z",
  });
  const newer = measurementOf({ snapshotRef: await phone.takePicture("bad") });
  server.refuse(`${UPLOAD}/${newer.id}`, { code: "too_large" });

  await phone.saveAll([older, newer]);
  await phone.wait(2_000);

  expect(await account.download(older.id)).toMatchObject({ snapshotRef: older.snapshotRef });
});

test("a picture that was damaged on the phone does not stay pending for good", async () => {
  const { phone, snapshotRef } = await failedUpload();
  await phone.snapshots.write(`${snapshotRef}.jpg`, new Uint8Array());

  await phone.syncNow();

  expect(await phone.sync.countPending()).toBe(0);
});

test("a picture that was damaged on the phone is replaced by the server's copy", async () => {
  const { phone } = await twoPhones();
  const snapshotRef = await phone.takePicture("whole");
  const id = await phone.save({ snapshotRef });
  await phone.snapshots.write(`${snapshotRef}.jpg`, new Uint8Array());

  await phone.edit(id, { notes: "Door 4" });

  expect(await phone.snapshots.read(`${snapshotRef}.jpg`)).toEqual(someJpeg("whole"));
});

test("after a 409 the phone syncs, and drops an upload that its record no longer names", async () => {
  const { phone, other, id } = await failedUpload();
  await other.syncNow();
  await other.edit(id, { snapshotRef: await other.takePicture("re-scan") });

  await phone.wait(2_000);

  expect(await phone.sync.countPending()).toBe(0);
});

test("an edit does not send a picture that the server has", async () => {
  const { phone, server } = await twoPhones();
  const id = await phone.save({ snapshotRef: await phone.takePicture() });

  await phone.edit(id, { notes: "Door 4" });

  expect(uploadsTo(server)).toBe(1);
});

test("a replaced picture is uploaded after all when another phone's winning edit names it", async () => {
  const { phone, other, account, id, snapshotRef } = await failedUpload();
  await other.syncNow();
  await phone.edit(id, { snapshotRef: await phone.takePicture("re-scan") });
  other.clock.setWrongBy(1_000);
  await other.edit(id, { notes: "wins, with the first picture" });

  await phone.syncNow();

  expect(await account.download(id)).toMatchObject({ snapshotRef });
});

test("an edit that revives a purged record brings its picture back", async () => {
  const { phone, other, server, account } = await twoPhones();
  const snapshotRef = await phone.takePicture();
  const id = await phone.save({ snapshotRef });
  await other.syncNow();
  await other.delete(id);
  server.advanceClock(MONTH_MS);
  await Promise.all([server.cleanUp(), phone.wait(MONTH_MS)]);

  await phone.edit(id, { notes: "still here" });

  expect(await account.download(id)).toMatchObject({ snapshotRef });
});

test("an upload is made again when the server is restored before its answer arrives", async () => {
  const { phone, account, id, snapshotRef } = await failedUpload();
  const restore = await account.backUp();
  phone.duringNext(UPLOAD, async () => {
    await restore();
    await saveMeasurement(phone.db, measurementOf(), phone.clock.nowMs());
    await vi.waitUntil(() => serverRestores.read(phone.db), 30_000);
  });

  await phone.syncNow();
  await phone.wait(300_000);

  expect(await account.download(id)).toMatchObject({ snapshotRef });
});
