import { once } from "node:events";
import { request } from "node:http";
import * as fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { startRealServer } from "../../../../test/support/realServer.ts";
import { newPhone } from "../../test/phone.ts";
import { aPallet, edited, pallets } from "../../test/samples.ts";

const server = await startRealServer();
afterAll(server.close);

const statusesOf = (answer) => answer.body.results.map(({ status }) => status);

async function storedAfter(...pushes) {
  const phone = await newPhone(server);
  for (const records of pushes) await phone.push(...records);
  return (await phone.pull()).records;
}

test("a record comes back exactly as it was pushed", async () => {
  const record = aPallet({
    reference: `O'Neil "A\\B" {1,2} NULL`,
    notes: "Line one\nline two\t\\n 📦 é \u2028 $1",
    scan: { scale: "pallet", marginIn: { length: 0.1, width: null, height: 1e-7 }, outline: null },
  });

  expect(await storedAfter([record])).toEqual([record]);
});

test("fields that are not a measurement's are dropped", async () => {
  const record = aPallet();

  expect(await storedAfter([{ ...record, userId: "x", syncState: "pending" }])).toEqual([record]);
});

test("a client may leave out the fields that are null", async () => {
  const record = aPallet();

  expect(
    await storedAfter([{ ...record, scanConfidence: undefined, snapshotRef: undefined }]),
  ).toEqual([record]);
});

test("the higher updatedAt wins, in either order of arrival", async () => {
  const older = aPallet();
  const newer = edited(older, { notes: "newer" });

  expect([await storedAfter([older], [newer]), await storedAfter([newer], [older])]).toEqual([
    [newer],
    [newer],
  ]);
});

test("times are compared as instants, whatever their zone", async () => {
  const record = aPallet({ updatedAt: "2026-03-02T09:00:00.000Z" });
  const earlier = { ...record, notes: "earlier", updatedAt: "2026-03-02T10:00:00+02:00" };

  expect(await storedAfter([record], [earlier])).toEqual([record]);
});

test("the server's copy wins a tie", async () => {
  const record = aPallet();

  expect(await storedAfter([record], [{ ...record, notes: "same stamp" }])).toEqual([record]);
});

test.each(["0001-01-01T00:00:00.000Z", "2031-06-01T00:00:00.001Z", "9999-12-31T23:59:59.999Z"])(
  "a wrong clock's %s is never clamped",
  async (updatedAt) => {
    expect(await storedAfter([aPallet({ updatedAt })])).toMatchObject([{ updatedAt }]);
  },
);

test("a replay and a push that loses its conflict both answer ok", async () => {
  const phone = await newPhone(server);
  const [replayed, loser] = pallets(2);
  await phone.push(replayed, edited(loser, { notes: "winner" }));

  expect(statusesOf(await phone.push(replayed, loser))).toEqual(["ok", "ok"]);
});

test("a replay gives other phones nothing to pull", async () => {
  const phone = await newPhone(server);
  const record = aPallet();
  await phone.push(record);
  const { cursor } = await phone.pull();
  await phone.push(record);

  expect((await phone.pull({ since: cursor })).records).toEqual([]);
});

test("undo after a pushed delete brings the record back", async () => {
  const tombstone = aPallet({ deleted: true });
  const undone = edited(tombstone, { deleted: false });

  expect(await storedAfter([tombstone], [undone])).toEqual([undone]);
});

test("an id repeated in one push keeps its newest version", async () => {
  const first = aPallet();
  const newest = edited(first, { notes: "newest" });

  expect(await storedAfter([first, newest, { ...first, id: first.id.toUpperCase() }])).toEqual([
    newest,
  ]);
});

test.each([
  ["a NUL", { notes: "a\0b" }, /broken character/],
  ["half an emoji", { reference: "\ud83d" }, /broken character/],
  ["no height", { heightIn: 0 }, /height/],
  ["a class that does not follow", { freightClass: "50" }, /class/],
  ["an unknown class table", { classStandardVersion: "1999-01-01" }, /1999-01-01/],
  ["the year 0", { updatedAt: "0000-01-01T00:00:00.000Z" }, /clock/],
  ["an id that is no UUID", { id: "1042" }, /UUID/],
])("a record with %s is refused alone, with the reason", async (_, changes, reason) => {
  const phone = await newPhone(server);
  const [bad, good] = [aPallet(changes), aPallet()];

  expect((await phone.push(bad, good)).body.results).toEqual([
    { id: bad.id, status: "refused", reason: expect.stringMatching(reason) },
    { id: good.id, status: "ok" },
  ]);
});

test("a refused record is not stored, and its neighbours are", async () => {
  const [before, after] = pallets(2);

  expect(await storedAfter([before, aPallet({ pieces: 0 }), after])).toEqual([before, after]);
});

test("any JSON value at all is refused alone", async () => {
  const phone = await newPhone(server);
  const oddKeys = JSON.parse('{"__proto__": {}, "constructor": {"prototype": {}}}');

  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (value) => {
      expect(statusesOf(await phone.push(value, aPallet()))).toEqual(["refused", "ok"]);
    }),
    { numRuns: 50, examples: [[null], [oddKeys], [{ id: "\0" }]] },
  );
});

test("no value in any field fails the rest of a push", async () => {
  const phone = await newPhone(server);

  await fc.assert(
    fc.asyncProperty(fc.jsonValue({ stringUnit: "binary" }), async (value) => {
      const odd = [...Object.keys(aPallet()), "scan"].map((field) => aPallet({ [field]: value }));
      expect(statusesOf(await phone.push(...odd, aPallet())).at(-1)).toBe("ok");
    }),
    { numRuns: 50 },
  );
});

test("1,000 records with the longest notes fit in a push", async () => {
  const phone = await newPhone(server);
  const records = pallets(1000).map((record) => ({ ...record, notes: "貨".repeat(500) }));

  expect(statusesOf(await phone.push(...records))).toEqual(Array(1000).fill("ok"));
});

test.each([
  ["1,001 records", Array(1001).fill({}), 400, "A push holds at most 1000 records."],
  ["too many values", [Array(100_000).fill(0)], 413, "JSON may hold at most 100000 values."],
  ["no array", { records: [] }, 400, "A push must be an array of measurements."],
])("a push of %s is refused whole", async (_, body, status, message) => {
  const phone = await newPhone(server);

  expect(await phone.send("POST /sync/push", body)).toMatchObject({ status, body: { message } });
});

test("a push over 4 MB is refused before its body is read", async () => {
  const { accessToken } = await newPhone(server);
  const headers = {
    authorization: `Bearer ${accessToken}`,
    "content-type": "application/json",
    "content-length": 4 * 1024 * 1024 + 1,
  };
  const push = request(`${server.url}/sync/push`, { method: "POST", headers });

  const [answer] = await once(push.end(), "response");

  expect(answer.resume().statusCode).toBe(413);
});

test("an empty push has no results", async () => {
  expect((await (await newPhone(server)).push()).body.results).toEqual([]);
});
