import { hash } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { startRealServer } from "../../../../test/support/realServer.ts";
import { storedSnapshots } from "../../test/inspect.ts";
import { newPhone } from "../../test/phone.ts";
import { aPallet, aSnapshot, edited } from "../../test/samples.ts";

const server = await startRealServer();
afterAll(server.close);
const phone = await newPhone(server);

const upload = ({ id }, bytes, headers) => phone.send(`PUT /media/${id}`, bytes, headers);
const download = ({ id }) => phone.send(`GET /media/${id}`);

async function pushRecordNaming(bytes, changes = {}) {
  const record = aPallet({ snapshotRef: hash("sha256", bytes), ...changes });
  await phone.push(record);
  return record;
}

test("a snapshot comes back byte for byte, with its hash", async () => {
  const { record, jpeg } = await phone.scan();

  expect(await download(record)).toMatchObject({
    headers: { "content-type": "image/jpeg", etag: `"${record.snapshotRef}"` },
    body: jpeg,
  });
});

test("an upload can be repeated", async () => {
  const { record, jpeg } = await phone.scan();

  expect((await upload(record, jpeg)).status).toBe(204);
});

test("an id in upper case names the same snapshot", async () => {
  const { record, jpeg } = await phone.scan();

  expect((await download({ id: record.id.toUpperCase() })).body).toEqual(jpeg);
});

test("a JPEG may have padding after its end marker", async () => {
  const padded = Buffer.concat([aSnapshot().jpeg, Buffer.alloc(16)]);

  expect((await upload(await pushRecordNaming(padded), padded)).status).toBe(204);
});

test("a snapshot that comes before its record answers 409", async () => {
  const { jpeg, snapshotRef } = aSnapshot();

  expect((await upload(aPallet({ snapshotRef }), jpeg)).status).toBe(409);
});

test("a snapshot that its record does not name answers 409", async () => {
  const { record } = await phone.scan();

  expect((await upload(record, aSnapshot().jpeg)).status).toBe(409);
});

test("a deleted record takes no snapshot", async () => {
  const { jpeg } = aSnapshot();

  expect((await upload(await pushRecordNaming(jpeg, { deleted: true }), jpeg)).status).toBe(409);
});

test("a refused upload leaves no file", async () => {
  const { jpeg, snapshotRef } = aSnapshot();
  await upload(aPallet({ snapshotRef }), jpeg);

  expect(await storedSnapshots(server, phone.user.id)).not.toContain(snapshotRef);
});

test("a snapshot that has not arrived answers 404 and says so", async () => {
  expect(await download(await pushRecordNaming(aSnapshot().jpeg))).toMatchObject({
    status: 404,
    body: { message: "This snapshot is not uploaded yet." },
  });
});

test("after a re-scan the old image is no longer served", async () => {
  const { record } = await phone.scan();
  await phone.push(edited(record, { snapshotRef: aSnapshot().snapshotRef }));

  expect((await download(record)).status).toBe(404);
});

test.each([
  [300 * 1024, 204],
  [300 * 1024 + 1, 413],
])("a JPEG of %i bytes answers %i", async (sizeBytes, status) => {
  const { jpeg } = aSnapshot(sizeBytes);

  expect((await upload(await pushRecordNaming(jpeg), jpeg)).status).toBe(status);
});

test.each([
  ["a PNG", Buffer.from("89504e470d0a1a0a", "hex"), "image/jpeg"],
  ["nothing", Buffer.alloc(0), "image/jpeg"],
  ["a JPEG sent as text", aSnapshot().jpeg, "text/plain"],
])("%s is refused, even if the record names it", async (_, bytes, type) => {
  const record = await pushRecordNaming(bytes);

  expect((await upload(record, bytes, { "content-type": type })).status).toBe(415);
});

test("an id that is no UUID is refused", async () => {
  expect((await download({ id: "..%2Fincoming" })).status).toBe(400);
});
