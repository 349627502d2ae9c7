import { expect, test } from "vitest";
import { sampleMeasurements } from "../../../../../../dev/sampleMeasurements.ts";
import { someJpeg } from "../../../../../../test/support/someJpeg.ts";
import { twoPhones } from "../../../../../../test/support/syncingPhone.ts";

const DOWNLOAD = "GET /media/";

/** Three records with snapshots, oldest first, that `phone` has yet to restore. */
async function threeSnapshots() {
  const world = await twoPhones({ pageSize: 2 });
  const records = sampleMeasurements(3);
  for (const record of records) record.snapshotRef = await world.other.takePicture(record.id);
  await world.other.saveAll(records);
  world.server.requests.length = 0;
  return { ...world, records };
}

test("a second phone fetches snapshots after all the records, newest first", async () => {
  const { phone, server, records } = await threeSnapshots();

  await phone.syncNow();

  const newestFirst = records.map(({ id }) => DOWNLOAD + id).reverse();
  expect(server.requests).toEqual(["GET /sync/pull", "GET /sync/pull", ...newestFirst]);
});

test("a fetched snapshot is the picture that was taken", async () => {
  const {
    phone,
    records: [{ id, snapshotRef }],
  } = await threeSnapshots();

  await phone.syncNow();

  expect(await phone.snapshots.read(`${snapshotRef}.jpg`)).toEqual(someJpeg(id));
});

test("a snapshot that comes on screen is fetched next", async () => {
  const {
    phone,
    server,
    records: [oldest, middle, newest],
  } = await threeSnapshots();
  phone.duringNext(DOWNLOAD, () => phone.wantedSnapshots.getState().want(oldest.snapshotRef));

  await phone.syncNow();

  expect(server.requests.slice(-3)).toEqual(
    [newest, oldest, middle].map(({ id }) => DOWNLOAD + id),
  );
});

test("a download that hangs does not hold up Sync now", async () => {
  const { phone, other, server } = await threeSnapshots();
  server.hold(DOWNLOAD);
  await phone.sync.syncNow();
  const id = await other.save();

  await phone.sync.syncNow();

  expect(await phone.find(id)).not.toBeNull();
});

test("bytes that do not match the record's hash are not kept", async () => {
  const {
    phone,
    account,
    records: [{ snapshotRef }],
  } = await threeSnapshots();
  await account.media.write(`${snapshotRef}.jpg`, someJpeg("damaged"));

  await phone.syncNow();

  expect(await phone.holds(snapshotRef)).toBe(false);
});

test("a snapshot that is not uploaded yet holds up no other", async () => {
  const { phone, account, records } = await threeSnapshots();
  await account.media.remove(`${records[2].snapshotRef}.jpg`);

  await phone.syncNow();

  expect(await phone.snapshots.list()).toHaveLength(2);
});

test("a snapshot that is uploaded late arrives unasked", async () => {
  const {
    phone,
    account,
    records: [{ id, snapshotRef }],
  } = await threeSnapshots();
  await account.media.removeAll();
  await phone.syncNow();
  await account.upload(id, someJpeg(id));

  await phone.wait(2_000);

  expect(await phone.holds(snapshotRef)).toBe(true);
});

test("a re-scan's picture reaches a phone that has the old one", async () => {
  const { phone, other, records } = await threeSnapshots();
  await phone.syncNow();
  const snapshotRef = await other.takePicture("re-scan");
  await other.edit(records[0].id, { snapshotRef });

  await phone.syncNow();

  expect(await phone.holds(snapshotRef)).toBe(true);
});
