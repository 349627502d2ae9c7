import { expect, test, vi } from "vitest";
import { saveMeasurement } from "@/entities/measurement/model/measurementEdits";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { twoPhones } from "../../../../../../test/support/syncingPhone.ts";

test("a sync with nothing to do makes one request", async () => {
  const { phone, server } = await twoPhones();
  await phone.save({ snapshotRef: await phone.takePicture() });
  server.requests.length = 0;

  await phone.syncNow();

  expect(server.requests).toEqual(["GET /sync/pull"]);
});

test("a sync with nothing to do reloads no list", async () => {
  const { phone } = await twoPhones();
  await phone.save();
  const onWrite = vi.fn();
  phone.db.onWrite(onWrite);

  await phone.syncNow();

  expect(onWrite.mock.calls).toEqual([["preference:pullProgress"]]);
});

test("a sync with nothing to do and the pending count read records only through the queue's index", async () => {
  const { phone } = await twoPhones();
  await phone.save();
  phone.statements.length = 0;

  await phone.syncNow();
  await phone.sync.countPending();

  const plans = await Promise.all(
    phone.statements.map(([sql, params]) => phone.db.all(`EXPLAIN QUERY PLAN ${sql}`, params)),
  );
  const reads = plans.flat().filter(({ detail }) => detail.includes("measurements"));
  expect(new Set(reads.map(({ detail }) => detail.match(/^SEARCH .* INDEX (\w+)/)?.[1]))).toEqual(
    new Set(["syncQueue"]),
  );
});

test("a failure is reported until a sync succeeds", async () => {
  const { phone } = await twoPhones();
  phone.isOffline = true;
  await phone.syncNow();
  const offline = phone.sync.lastFailure.getState();

  await phone.reconnect();

  expect([offline?.kind, phone.sync.lastFailure.getState()]).toEqual(["unreachable", null]);
});

test("stopping cancels a push under way and leaves its record pending", async () => {
  const { phone, server } = await twoPhones();
  const pallet = measurementOf();
  server.delay("POST /sync/push", 600_000);
  await saveMeasurement(phone.db, pallet, phone.clock.nowMs());
  await vi.waitUntil(() => server.requests.includes("POST /sync/push"), 30_000);

  await phone.sync.stop();

  expect([
    phone.sync.lastFailure.getState()?.kind,
    (await phone.find(pallet.id)).syncState,
  ]).toEqual(["signedOut", "pending"]);
});

test("a stopped sync makes no request, whatever happens", async () => {
  const { phone, server } = await twoPhones();
  phone.isOffline = true;
  await phone.save();

  await phone.sync.stop();
  await phone.reconnect();
  await phone.save();
  await phone.wait(600_000);

  expect(server.requests).toEqual([]);
});

test("an expired sign-in leaves unsent work pending", async () => {
  const { phone, server } = await twoPhones();
  await phone.syncNow();
  server.expireSessions();

  const id = await phone.save();

  expect(await phone.find(id)).toMatchObject({ syncState: "pending" });
});
