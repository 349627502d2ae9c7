import { readdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, expect, test, vi } from "vitest";
import { startRealServer } from "../../../test/support/realServer.ts";
import { databaseText, storedSnapshots } from "../test/inspect.ts";
import { call, newPhone } from "../test/phone.ts";
import { anEmail, aPallet, aSnapshot, edited } from "../test/samples.ts";
import { deleteUserRows } from "./account/accountRepository.ts";
import { cleanUp } from "./cleanUp.ts";
import { DAY_MS } from "./time.ts";

const server = await startRealServer();
afterAll(server.close);

const markerOf = ({ id, updatedAt }) => ({ id, updatedAt, deleted: true });

/** Lets days and a clean-up pass, and gives the phone back signed in. */
async function daysLater(days, phone) {
  server.advanceClock(days * DAY_MS);
  await server.cleanUp();
  return newPhone(server, phone?.user.email);
}

async function scanThenEdit(changes) {
  const phone = await newPhone(server);
  const { record, jpeg } = await phone.scan();
  const edit = edited(record, changes);
  await phone.push(edit);
  return { phone, record, jpeg, edit };
}

test("a deleted record stays whole for 30 days from its arrival, however old its stamp", async () => {
  const phone = await newPhone(server);
  const tombstone = aPallet({ deleted: true, updatedAt: "2001-01-01T00:00:00.000Z" });
  await phone.push(tombstone);

  expect((await (await daysLater(29, phone)).pull()).records).toEqual([tombstone]);
});

test("after 30 days a deleted record is a bare marker", async () => {
  const { phone, edit } = await scanThenEdit({ deleted: true });

  expect((await (await daysLater(30, phone)).pull()).records).toEqual([markerOf(edit)]);
});

test("a purge removes the record's image", async () => {
  const { phone } = await scanThenEdit({ deleted: true });
  await daysLater(30);

  expect(await storedSnapshots(server, phone.user.id)).toEqual([]);
});

test("a purge keeps an image that another record names", async () => {
  const { phone, record } = await scanThenEdit({ deleted: true });
  await phone.push(aPallet({ snapshotRef: record.snapshotRef }));
  await daysLater(30);

  expect(await storedSnapshots(server, phone.user.id)).toEqual([record.snapshotRef]);
});

test("a purge is no news to a phone that saw the deletion", async () => {
  const { phone } = await scanThenEdit({ deleted: true });
  const { cursor } = await phone.pull();

  expect((await (await daysLater(30, phone)).pull({ since: cursor })).records).toEqual([]);
});

test("a phone that was away over 30 days cannot bring a deleted record back", async () => {
  const { phone, record, edit } = await scanThenEdit({ deleted: true });
  const returned = await daysLater(31, phone);
  await returned.push(record);

  expect((await returned.pull()).records).toEqual([markerOf(edit)]);
});

test("a record whose deletion was undone is never purged", async () => {
  const { phone, edit } = await scanThenEdit({ deleted: true });
  const undone = edited(edit, { deleted: false });
  await phone.push(undone);

  expect((await (await daysLater(31, phone)).pull()).records).toEqual([undone]);
});

test("a phone can hand a marker back to a server whose backup still has the record", async () => {
  const phone = await newPhone(server);
  const { record } = await phone.scan();
  const marker = markerOf(edited(record, {}));
  await phone.push(marker);

  expect((await phone.pull()).records).toEqual([marker]);
});

test("within 30 days, a winning edit can name a replaced image again", async () => {
  const { phone, record, jpeg, edit } = await scanThenEdit({ snapshotRef: null });
  await (await daysLater(29, phone)).push(edited(edit, { snapshotRef: record.snapshotRef }));

  const later = await daysLater(60, phone);

  expect((await later.send(`GET /media/${record.id}`)).body).toEqual(jpeg);
});

test("a replaced image is removed after 30 days", async () => {
  const { jpeg, snapshotRef } = aSnapshot();
  const { phone, record } = await scanThenEdit({ snapshotRef });
  await phone.send(`PUT /media/${record.id}`, jpeg);
  await daysLater(30);

  expect(await storedSnapshots(server, phone.user.id)).toEqual([snapshotRef]);
});

test("an account deletion that was cut off before its files is finished", async () => {
  const phone = await newPhone(server);
  await phone.scan();
  await deleteUserRows(server.db, phone.user.id, new Date());
  await server.cleanUp();

  expect(await storedSnapshots(server, phone.user.id)).toEqual([]);
});

test("an abandoned upload is removed, and one under way is not", async () => {
  const incoming = join(server.mediaDir, "incoming");
  for (const [name, time] of Object.entries({ abandoned: 0, running: server.backend.now() })) {
    await writeFile(join(incoming, name), "");
    await utimes(join(incoming, name), time, time);
  }
  await server.cleanUp();

  expect(await readdir(incoming)).toEqual(["running"]);
});

test("an email that never signed in is forgotten", async () => {
  const email = anEmail();
  await call(server, "POST /auth/start", { email });
  await daysLater(1);

  expect(await databaseText(server)).not.toContain(email);
});

test("several clean-ups can run at once", async () => {
  await Promise.all(Array.from({ length: 5 }, () => scanThenEdit({ deleted: true })));
  server.advanceClock(400 * DAY_MS);
  const log = { error: vi.fn() };

  await Promise.all(Array.from({ length: 4 }, () => cleanUp(server.backend, log)));

  expect(log.error).not.toHaveBeenCalled();
});
