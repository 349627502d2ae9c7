import { expect, test } from "vitest";
import { saveMeasurement } from "@/entities/measurement/model/measurementEdits";
import { measurementOf, sampleMeasurements } from "../../../../../../dev/sampleMeasurements.ts";
import { twoPhones } from "../../../../../../test/support/syncingPhone.ts";

const PUSH = "POST /sync/push";
const INVALID = { freightClass: "50" };

const pushesTo = (server) => server.requests.filter((route) => route === PUSH).length;

function editDuringPush(phone, edited) {
  phone.duringNext(PUSH, () => saveMeasurement(phone.db, edited, phone.clock.nowMs()));
}

test("a saved record is sent unasked and becomes synced", async () => {
  const { phone, account } = await twoPhones();

  const id = await phone.save();

  const { syncState, syncError, ...record } = await phone.find(id);
  expect([syncState, account.records()]).toEqual(["synced", [record]]);
});

test("offline, a record stays pending and shows no error", async () => {
  const { phone } = await twoPhones();
  await phone.syncNow();
  phone.isOffline = true;

  const id = await phone.save();

  expect(await phone.find(id)).toMatchObject({ syncState: "pending", syncError: null });
});

test("an edit moves a synced record back to pending", async () => {
  const { phone } = await twoPhones();
  const id = await phone.save();
  phone.isOffline = true;

  await phone.edit(id, { notes: "Door 4" });

  expect(await phone.find(id)).toMatchObject({ syncState: "pending" });
});

test("a backlog larger than one push is sent in one sync", async () => {
  const { phone, account } = await twoPhones();

  await phone.saveAll(sampleMeasurements(700));

  expect(account.records()).toHaveLength(700);
});

test("an edit made during a push is sent too", async () => {
  const { phone, account } = await twoPhones();
  const pallet = measurementOf();
  editDuringPush(phone, { ...pallet, notes: "Edited in flight" });

  await phone.save(pallet);

  expect(account.records()).toMatchObject([{ notes: "Edited in flight" }]);
});

test("a record that is corrected while it is being refused does not wait for a backoff", async () => {
  const { phone } = await twoPhones();
  const pallet = measurementOf();
  editDuringPush(phone, pallet);

  await phone.save({ ...pallet, ...INVALID });

  expect(await phone.find(pallet.id)).toMatchObject({ syncState: "synced", syncError: null });
});

test("a push whose answer is lost is sent again and ends synced", async () => {
  const { phone } = await twoPhones();
  phone.duringNext(PUSH, () => "lose");
  const id = await phone.save();

  await phone.wait(2_000);

  expect(await phone.find(id)).toMatchObject({ syncState: "synced" });
});

test("a refused record moves to error with the server's reason", async () => {
  const { phone } = await twoPhones();

  const id = await phone.save(INVALID);

  expect(await phone.find(id)).toMatchObject({
    syncState: "error",
    syncError: expect.stringContaining("The class does not follow"),
  });
});

test("a refused record holds up neither its batch nor later records", async () => {
  const { phone, account } = await twoPhones();

  await phone.saveAll([measurementOf(INVALID), measurementOf({ notes: "beside" })]);
  await phone.save({ notes: "later" });

  expect(account.records()).toMatchObject([{ notes: "beside" }, { notes: "later" }]);
});

test("a refused record is retried after 2 s, doubling to 5 min", async () => {
  const { phone, server } = await twoPhones();
  await phone.save(INVALID);

  const waitsInSeconds = [];
  for (let pushes = 1; pushes <= 10; pushes++) {
    let seconds = 0;
    for (; pushesTo(server) === pushes && seconds < 999; seconds++) await phone.wait(1_000);
    waitsInSeconds.push(seconds);
  }

  expect(waitsInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test("a write that fails on the server moves to error", async () => {
  const { phone, server } = await twoPhones();
  server.refuse(PUSH, { message: "The database is down." });

  const id = await phone.save();

  expect(await phone.find(id)).toMatchObject({
    syncState: "error",
    syncError: "The database is down.",
  });
});

test("a server that fails a push is spared the rest of the backlog until the backoff is over", async () => {
  const { phone, server } = await twoPhones();
  server.refuse(PUSH);

  await phone.saveAll(sampleMeasurements(700));
  await phone.wait(1_999);

  expect(pushesTo(server)).toBe(1);
});

test("Sync now does not wait for a record's backoff", async () => {
  const { phone, server } = await twoPhones();
  const recover = server.refuse(PUSH);
  const id = await phone.save();
  recover();

  await phone.syncNow();

  expect(await phone.find(id)).toMatchObject({ syncState: "synced", syncError: null });
});

test("a retry still comes after the phone's clock is set back", async () => {
  const { phone, server } = await twoPhones();
  const recover = server.refuse(PUSH);
  const id = await phone.save();
  recover();

  phone.clock.setWrongBy(-86_400_000);
  await phone.wait(2_000);

  expect(await phone.find(id)).toMatchObject({ syncState: "synced" });
});
