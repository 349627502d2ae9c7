import { bundledClassTable } from "@cubeslip/freight";
import { expect, test, vi } from "vitest";
import { readClassTables } from "@/entities/class-table/model/classTables";
import { sampleMeasurements } from "../../../../../../dev/sampleMeasurements.ts";
import { twoPhones } from "../../../../../../test/support/syncingPhone.ts";
import { pullProgress } from "./pullProgress";

const PULL = "GET /sync/pull";
const NEWER_TABLE = {
  version: "2031-01-01",
  bands: [{ minPcf: 0, maxPcf: null, freightClass: "70" }],
};

const idsOn = async (phone) =>
  (await phone.db.all("SELECT id FROM measurements ORDER BY createdAt")).map(({ id }) => id);

/** A phone that lost its connection after the first two of five records. */
async function cutRestore() {
  const { phone, account, server } = await twoPhones({ pageSize: 2 });
  account.push(sampleMeasurements(5));
  phone.duringNext(PULL, () => (phone.isOffline = true));
  await phone.syncNow();
  return { phone, server };
}

test("a new phone restores every page, also of records with equal stamps", async () => {
  const { phone, account } = await twoPhones({ pageSize: 2 });
  const updatedAt = "2026-03-02T09:00:00.000Z";
  const records = sampleMeasurements(7).map((record) => ({ ...record, updatedAt }));
  account.push(records);

  await phone.syncNow();

  expect(await idsOn(phone)).toEqual(records.map(({ id }) => id));
});

test("a first restore knows how far it has come", async () => {
  const { phone } = await cutRestore();

  expect(await pullProgress.read(phone.db)).toMatchObject({
    received: 2,
    remaining: 3,
    lastPulledAt: null,
  });
});

test("a restore that was cut resumes after a restart without fetching a page twice", async () => {
  const { phone, server } = await cutRestore();

  await phone.restart();
  await phone.reconnect();

  expect([(await idsOn(phone)).length, server.requests]).toEqual([5, [PULL, PULL, PULL]]);
});

test("a restore's page is given two minutes, so that it gets through a weak signal", async () => {
  const { phone } = await twoPhones();
  const onPull = vi.fn();
  phone.duringNext(PULL, onPull);

  await phone.syncNow();

  expect(onPull).toHaveBeenCalledWith(expect.objectContaining({ timeout: 120_000 }));
});

test("a page that cannot be stored is pulled again", async () => {
  const { phone, other } = await twoPhones();
  const id = await other.save();
  await phone.db.write([], (tx) =>
    tx.run("CREATE TRIGGER full BEFORE INSERT ON measurements BEGIN SELECT raise(ABORT, ''); END"),
  );
  await phone.syncNow();
  await phone.db.write([], (tx) => tx.run("DROP TRIGGER full"));

  await phone.wait(2_000);

  expect(await idsOn(phone)).toEqual([id]);
});

test("a newly published class table arrives, and the old one stays", async () => {
  const { phone, server } = await twoPhones();
  server.publishClassTable(NEWER_TABLE);

  await phone.syncNow();

  const { newest, byVersion } = await readClassTables(phone.db);
  expect([newest, byVersion.get("2025-07-19")]).toEqual([NEWER_TABLE, bundledClassTable]);
});

test("a new class table changes no saved class", async () => {
  const { phone, other, server } = await twoPhones();
  const id = await other.save();
  server.publishClassTable(NEWER_TABLE);

  await phone.syncNow();

  expect(await phone.find(id)).toMatchObject({
    freightClass: "100",
    classStandardVersion: "2025-07-19",
  });
});

test("a server restored from a backup gets the later records back", async () => {
  const { phone, account } = await twoPhones();
  const restore = await account.backUp();
  const id = await phone.save();
  await restore();

  await phone.syncNow();

  expect(account.records()).toMatchObject([{ id }]);
});

test("a restored server gets the later snapshots back", async () => {
  const { phone, account } = await twoPhones();
  const restore = await account.backUp();
  const snapshotRef = await phone.takePicture();
  const id = await phone.save({ snapshotRef });
  await restore();

  await phone.syncNow();

  expect(await account.download(id)).toMatchObject({ snapshotRef });
});

test("a restored server does not bring back a record that was purged since", async () => {
  const { phone, account } = await twoPhones();
  const id = await phone.save();
  const restore = await account.backUp();
  await phone.delete(id);
  await phone.wait(31 * 86_400_000);
  await restore();

  await phone.syncNow();

  expect(account.records()).toEqual([{ id, updatedAt: expect.any(String), deleted: true }]);
});

test("a restore right after a phone's very first push is noticed", async () => {
  const { phone, account } = await twoPhones();
  const restore = await account.backUp();
  phone.duringNext("POST /sync/push", restore);

  const id = await phone.save();

  expect(account.records()).toMatchObject([{ id }]);
});
