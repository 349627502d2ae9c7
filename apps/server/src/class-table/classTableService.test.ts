import { bundledClassTable } from "@cubeslip/freight";
import { afterAll, expect, test } from "vitest";
import { startRealServer } from "../../../../test/support/realServer.ts";
import { newPhone } from "../../test/phone.ts";
import { aPallet } from "../../test/samples.ts";
import { parseClassTableFile, publishClassTable } from "./classTableService.ts";

const light = { minPcf: 0, maxPcf: 10, freightClass: "200" };
const dense = { minPcf: 10, maxPcf: null, freightClass: "60" };
const newTable = { version: "2027-02-01", bands: [light, dense] };

const server = await startRealServer();
afterAll(server.close);
await publishClassTable(server.db, newTable);

const fileWith = (bands) => Buffer.from(JSON.stringify({ ...newTable, bands }));
const tablesSentTo = async (classTables) =>
  (await (await newPhone(server)).pull({ classTables })).classTables;

test("a pull brings a newly published version", async () => {
  expect(await tablesSentTo(bundledClassTable.version)).toEqual([newTable]);
});

test("a pull brings an old version that the phone lacks, for editing old records", async () => {
  expect(await tablesSentTo(newTable.version)).toEqual([bundledClassTable]);
});

test("a phone with every version is sent none", async () => {
  expect(await tablesSentTo(`${bundledClassTable.version},${newTable.version}`)).toEqual([]);
});

test("each record is checked against its own version, and keeps its class", async () => {
  const phone = await newPhone(server);
  await phone.push(aPallet(), aPallet({}, newTable));

  expect((await phone.pull()).records).toMatchObject([
    { freightClass: "100" },
    { freightClass: "200" },
  ]);
});

test("publishing the same table again changes nothing", async () => {
  expect(await publishClassTable(server.db, newTable)).toBe(false);
});

test("a published version cannot be given other bands", async () => {
  const changed = { ...newTable, bands: [light, { ...dense, freightClass: "55" }] };

  await expect(publishClassTable(server.db, changed)).rejects.toThrow("Use a new version");
});

test("a file's bands may come in any order", () => {
  expect(parseClassTableFile(fileWith([dense, light]))).toEqual(newTable);
});

test("a file saved on Windows reads the same", () => {
  const text = `\ufeff${JSON.stringify(newTable, null, 2).replaceAll("\n", "\r\n")}`;

  expect(parseClassTableFile(Buffer.from(text))).toEqual(newTable);
});

test.each([
  ["a gap", fileWith([light, { ...dense, minPcf: 11 }]), /leaves a gap/],
  ["an overlap", fileWith([light, { ...dense, minPcf: 9 }]), /overlaps/],
  ["a density in quotes", fileWith([light, { ...dense, minPcf: "10" }]), /bands\[1\]\.minPcf/],
  ["UTF-16 text", Buffer.from("\ufeff{}", "utf16le"), /saved as UTF-8/],
])("a file with %s is refused with the cause", (_, file, cause) => {
  expect(() => parseClassTableFile(file)).toThrow(cause);
});
