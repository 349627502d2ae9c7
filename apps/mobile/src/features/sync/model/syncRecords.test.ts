import { setTimeout as sleep } from "node:timers/promises";
import { millisecondsInDay as DAY_MS } from "date-fns/constants";
import { expect, test, vi } from "vitest";
import { saveMeasurement } from "@/entities/measurement/model/measurementEdits";
import { putMeasurements } from "@/entities/measurement/model/measurementRow";
import { measurementOf, sampleMeasurements } from "../../../../../../dev/sampleMeasurements.ts";
import { twoPhones } from "../../../../../../test/support/syncingPhone.ts";
import { serverRestores } from "./serverRestore";

/** Two phones that both hold one synced record. */
async function sharedRecord() {
  const world = await twoPhones();
  const id = await world.phone.save({ notes: "first" });
  await world.other.syncNow();
  return { ...world, id };
}

test("a phone whose edit loses a conflict takes the winner, with no error", async () => {
  const { phone, other, id } = await sharedRecord();
  await other.wait(5_000);
  await other.edit(id, { notes: "later" });

  await phone.edit(id, { notes: "earlier" });

  expect(await phone.find(id)).toMatchObject({ notes: "later", syncState: "synced" });
});

test("of two edits with equal stamps, the server's copy wins", async () => {
  const { phone, other, id } = await sharedRecord();
  await other.edit(id, { notes: "on the server" });

  await phone.edit(id, { notes: "same stamp" });

  expect(await phone.find(id)).toMatchObject({ notes: "on the server" });
});

test("a pull does not overwrite a newer edit made while it was on its way", async () => {
  const { phone, other, id } = await sharedRecord();
  await other.edit(id, { notes: "older" });
  await phone.wait(5_000);
  phone.duringNext("GET /sync/pull", () =>
    saveMeasurement(phone.db, measurementOf({ id, notes: "newer" }), phone.clock.nowMs()),
  );

  await phone.syncNow();

  expect(await phone.find(id)).toMatchObject({ notes: "newer" });
});

test("an edit beats the one that it was made on, also when that came from a clock years ahead", async () => {
  const { phone, other, account, id } = await sharedRecord();
  other.clock.setWrongBy(1_000 * DAY_MS);
  await other.edit(id, { notes: "from the future" });
  await phone.syncNow();

  await phone.edit(id, { notes: "corrected" });

  expect(account.records()).toMatchObject([{ notes: "corrected" }]);
});

test("an undo beats a deletion that was already sent", async () => {
  const { phone, other, id } = await sharedRecord();
  await phone.delete(id);
  await other.syncNow();

  await phone.undo(id);
  await other.syncNow();

  expect(await other.find(id)).toMatchObject({ deleted: false, notes: "first" });
});

test("after an undo, every phone still knows when the record was last edited", async () => {
  const { phone, other, id } = await sharedRecord();
  const { updatedAt } = await phone.find(id);

  await phone.delete(id);
  await phone.undo(id);
  await other.syncNow();

  expect(await other.find(id)).toMatchObject({ editedAt: updatedAt });
});

test("an edit after an undo is the last edit", async () => {
  const { phone, id } = await sharedRecord();
  await phone.delete(id);
  await phone.undo(id);

  await phone.edit(id, { notes: "changed" });

  expect(await phone.find(id)).toMatchObject({ notes: "changed", editedAt: undefined });
});

test("a phone that was away past a purge loses the record, with its older edit", async () => {
  const { phone, other, server, id } = await sharedRecord();
  other.isOffline = true;
  await other.edit(id, { notes: "before the deletion" });
  await phone.wait(5_000);
  await phone.delete(id);
  server.advanceClock(31 * DAY_MS);
  await server.cleanUp();

  await other.reconnect();

  expect(await other.find(id)).toMatchObject({ deleted: true, notes: "" });
});

test("a record saved during a long restore is sent before the restore ends", async () => {
  const { phone, account, server } = await twoPhones({ pageSize: 2 });
  account.push(sampleMeasurements(20));
  phone.duringNext("GET /sync/pull", () =>
    saveMeasurement(phone.db, measurementOf(), phone.clock.nowMs()),
  );

  await phone.syncNow();

  expect(server.requests.slice(0, 3)).toContain("POST /sync/push");
});

test("a server that fails every push is still pulled from", async () => {
  const { phone, other, server } = await sharedRecord();
  const id = await other.save();
  server.refuse("POST /sync/push");

  await phone.save();

  expect(await phone.find(id)).not.toBeNull();
});

test("a batch is sent again when a pull notices a restore before the batch's answer arrives", async () => {
  const { phone, other, account, server } = await sharedRecord();
  // With something to pull, a pull runs beside the second batch.
  await other.save();
  const restore = await account.backUp();
  const releasePulls = server.hold("GET /sync/pull");
  const duringSecondPush = (act) =>
    phone.duringNext("POST /sync/push", () => phone.duringNext("POST /sync/push", act));
  duringSecondPush(async () => {
    await restore();
    releasePulls();
    await vi.waitUntil(() => serverRestores.read(phone.db), 30_000);
  });

  await phone.saveAll(sampleMeasurements(501));

  expect(account.records()).toHaveLength(503);
});

test("an edit that loses a conflict just before a long pull's last page takes the winner", async () => {
  const { phone, account } = await twoPhones({ pageSize: 2 });
  account.push(sampleMeasurements(9));
  const winner = measurementOf({ notes: "later", updatedAt: "2099-01-01T00:00:00.000Z" });
  const duringPull = (number, act) =>
    phone.duringNext("GET /sync/pull", number > 1 ? () => duringPull(number - 1, act) : act);
  duringPull(4, () => {
    // Slow enough for a page that was fetched alongside to have missed the winner.
    phone.duringNext("POST /sync/push", () => sleep(200).then(() => account.push([winner])));
    // Queued as a retry that falls due is: a save would ask for another sync as well.
    const loser = measurementOf({ id: winner.id, notes: "earlier" });
    return phone.db.write([], (tx) => putMeasurements(tx, [loser], "pending"));
  });

  await phone.syncNow();

  expect(await phone.find(winner.id)).toMatchObject({ notes: "later" });
});
