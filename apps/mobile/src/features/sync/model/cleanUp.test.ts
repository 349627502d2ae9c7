import { INITIAL_DEFAULTS } from "@cubeslip/freight";
import { millisecondsInDay as DAY_MS } from "date-fns/constants";
import { expect, test } from "vitest";
import { newDraft } from "@/entities/draft/model/draft";
import { storedDraft } from "@/entities/draft/model/draftStore";
import { twoPhones } from "../../../../../../test/support/syncingPhone.ts";

async function waitDays(phone, days) {
  for (let day = 0; day < days; day++) await phone.wait(DAY_MS);
}

test.each([
  [29, "Door 4"],
  [30, ""],
])("%i days after its deletion a record's notes read '%s'", async (days, notes) => {
  const { phone } = await twoPhones();
  const id = await phone.save({ notes: "Door 4" });
  await phone.wait(1_000);
  await phone.delete(id);

  await waitDays(phone, days);

  expect(await phone.find(id)).toMatchObject({ deleted: true, notes });
});

test("a deletion that is unsent for 31 days still reaches the server", async () => {
  const { phone, account } = await twoPhones();
  const id = await phone.save();
  phone.isOffline = true;
  await phone.delete(id);

  await waitDays(phone, 31);
  await phone.reconnect();

  expect(account.records()).toMatchObject([{ id, deleted: true }]);
});

test("a purged record cannot be brought back empty by an undo", async () => {
  const { phone } = await twoPhones();
  const id = await phone.save();
  await phone.delete(id);
  await waitDays(phone, 31);

  await phone.undo(id);

  expect(await phone.find(id)).toMatchObject({ deleted: true });
});

test.each([
  ["kept for 30 days", 30, true],
  ["cleared away after that", 31, false],
])("a picture that a re-scan replaced is %s", async (_, days, isKept) => {
  const { phone } = await twoPhones();
  const first = await phone.takePicture("first");
  const id = await phone.save({ snapshotRef: first });
  await phone.edit(id, { snapshotRef: await phone.takePicture("second") });

  await waitDays(phone, days);

  expect(await phone.holds(first)).toBe(isKept);
});

test("a record's picture is never cleared away", async () => {
  const { phone } = await twoPhones();
  const snapshotRef = await phone.takePicture();
  await phone.save({ snapshotRef });

  await waitDays(phone, 40);

  expect(await phone.holds(snapshotRef)).toBe(true);
});

test("an unsaved draft's picture is never cleared away", async () => {
  const { phone } = await twoPhones();
  const snapshotRef = await phone.takePicture();
  const draft = newDraft("draft", INITIAL_DEFAULTS);
  await storedDraft.save(phone.db, { ...draft, fields: { ...draft.fields, snapshotRef } });

  await waitDays(phone, 40);

  expect(await phone.holds(snapshotRef)).toBe(true);
});

test("a picture is kept for as long as its record's deletion could be undone", async () => {
  const { phone } = await twoPhones();
  phone.isOffline = true;
  const snapshotRef = await phone.takePicture();
  await phone.delete(await phone.save({ snapshotRef }));

  await waitDays(phone, 40);

  expect(await phone.holds(snapshotRef)).toBe(true);
});
