import { afterAll, expect, test, vi } from "vitest";
import { startRealServer } from "../../../../test/support/realServer.ts";
import { newPhone } from "../../test/phone.ts";
import { aPallet, edited, pallets } from "../../test/samples.ts";
import { inTransaction } from "../database/transaction.ts";
import { readPage, replaceEpoch } from "./pullRepository.ts";
import { storeNewerRecords } from "./pushRepository.ts";
import { pullAnswerSchema } from "./syncSchemas.ts";

const server = await startRealServer();
afterAll(server.close);

async function phoneThatPushed(records) {
  const phone = await newPhone(server);
  for (let from = 0; from < records.length; from += 1000) {
    await phone.push(...records.slice(from, from + 1000));
  }
  return phone;
}

async function pagesFrom(phone, query) {
  const page = await phone.pull(query);
  return page.hasMore ? [page, ...(await pagesFrom(phone, { since: page.cursor }))] : [page];
}

async function isAQueryWaitingForALock() {
  const { rowCount } = await server.db.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

async function measurementRowsRead(tx) {
  const { rows } = await tx.query(
    `SELECT (seq_tup_read + idx_tup_fetch)::int AS count
     FROM pg_stat_xact_user_tables WHERE relname = 'measurements'`,
  );
  return rows[0].count;
}

test("a pull's answer is as the OpenAPI file describes it", async () => {
  const page = await (await phoneThatPushed(pallets(2))).pull();

  expect(pullAnswerSchema.parse(page)).toEqual(page);
});

test("a pull gives only what changed since its cursor, deletions included", async () => {
  const [kept, removed] = pallets(2);
  const phone = await phoneThatPushed([kept, removed]);
  const { cursor } = await phone.pull();
  const tombstone = edited(removed, { deleted: true });
  await phone.push(tombstone);

  expect((await phone.pull({ since: cursor })).records).toEqual([tombstone]);
});

test("a pull with nothing new keeps its cursor", async () => {
  const phone = await phoneThatPushed(pallets(1));
  const { cursor } = await phone.pull();

  expect(await phone.pull({ since: cursor })).toMatchObject({ records: [], cursor });
});

test("1,200 records with one stamp all arrive, once each", async () => {
  const records = pallets(1200);

  const pages = await pagesFrom(await phoneThatPushed(records));

  expect(pages.flatMap((page) => page.records)).toEqual(records);
});

test("each page of 500 says how many records remain", async () => {
  const records = pallets(1500);
  const edits = records.slice(0, 300).map((record) => edited(record, { notes: "edited" }));

  const pages = await pagesFrom(await phoneThatPushed([...records, ...edits]));

  expect(pages.map(({ remaining }) => remaining)).toEqual([1000, 500, 0]);
});

test("just after a large push, a page does not read all the rows behind it", async () => {
  const phone = await phoneThatPushed(pallets(2000));

  const rowsRead = await inTransaction(server.db, async (tx) => {
    const before = await measurementRowsRead(tx);
    await readPage(tx, phone.user.id, 0, 500);
    return (await measurementRowsRead(tx)) - before;
  });

  expect(rowsRead).toBeLessThan(600);
});

test("records pushed during a restore arrive in it", async () => {
  const phone = await phoneThatPushed(pallets(1000));
  const { cursor } = await phone.pull();
  await phone.push(...pallets(3));

  const pages = await pagesFrom(phone, { since: cursor });

  expect(pages.map(({ records }) => records.length)).toEqual([500, 3]);
});

test("a push waits for a slower one, so the cursor never passes a row that commits late", async () => {
  const phone = await newPhone(server);
  const [slow, quick] = pallets(2);

  const { quickPush, meanwhile } = await inTransaction(server.db, async (tx) => {
    await storeNewerRecords(tx, phone.user.id, [slow], new Date());
    const quickPush = phone.push(quick);
    await vi.waitUntil(isAQueryWaitingForALock, 30_000);
    return { quickPush, meanwhile: await phone.pull() };
  });
  await quickPush;

  expect((await phone.pull({ since: meanwhile.cursor })).records).toEqual([slow, quick]);
});

test("a reader misses nothing while eight phones push", async () => {
  const phone = await newPhone(server);
  let isPushing = true;
  const pushers = Array.from({ length: 8 }, async () => {
    for (let batch = 0; batch < 10; batch++) await phone.push(...pallets(10));
  });
  Promise.all(pushers).finally(() => (isPushing = false));

  const pages = await pagesFrom(phone);
  while (isPushing) pages.push(await phone.pull({ since: pages.at(-1).cursor }));
  pages.push(...(await pagesFrom(phone, { since: pages.at(-1).cursor })));

  expect(pages.flatMap(({ records }) => records)).toHaveLength(800);
});

test("a cursor from before a restore starts again, though the counter has caught up", async () => {
  const [before, after] = pallets(2);
  const phone = await phoneThatPushed([before]);
  const { cursor } = await phone.pull();
  await replaceEpoch(server.db);
  await phone.push(after);

  expect(await phone.pull({ since: cursor })).toMatchObject({
    epochChanged: true,
    records: [before, after],
  });
});

test("a phone hears of a new epoch only once", async () => {
  const phone = await newPhone(server);
  const before = await phone.pull();
  await replaceEpoch(server.db);
  const after = await phone.pull({ since: before.cursor });

  expect((await phone.pull({ since: after.cursor })).epochChanged).toBe(false);
});

test("a cursor ahead of the server starts again, even if the epoch was not replaced", async () => {
  const phone = await phoneThatPushed([aPallet()]);
  const { cursor } = await phone.pull();
  await server.db.query("UPDATE users SET last_change_number = 0 WHERE id = $1", [phone.user.id]);

  expect((await phone.pull({ since: cursor })).epochChanged).toBe(true);
});

test("an empty since is a first pull", async () => {
  const records = pallets(2);

  expect((await (await phoneThatPushed(records)).pull({ since: "" })).records).toEqual(records);
});

test("a date in place of a cursor is refused with the reason", async () => {
  const phone = await newPhone(server);

  expect(await phone.send("GET /sync/pull?since=2026-03-02T09:00:00Z")).toMatchObject({
    status: 400,
    body: { message: "since must be a cursor that this server gave." },
  });
});

test("a pull is compressed", async () => {
  const phone = await phoneThatPushed(pallets(10));

  expect((await phone.send("GET /sync/pull")).headers["content-encoding"]).toBe("gzip");
});
