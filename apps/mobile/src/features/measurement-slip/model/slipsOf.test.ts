import { bundledClassTable } from "@cubeslip/freight";
import { afterEach, expect, test, vi } from "vitest";
import { addClassTable } from "@/entities/class-table/model/classTables";
import { makeFiles } from "@/entities/exported-file/model/makeFiles";
import { keepSnapshot } from "@/entities/snapshot/model/snapshotFiles";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { bytesOf } from "../../../../../../test/support/exportedFiles.ts";
import { SCANNED } from "../../../../../../test/support/scannedFields.ts";
import { storageWith } from "../../../../../../test/support/storageWith.ts";
import { slipsOf } from "./slipsOf";

afterEach(() => vi.unstubAllEnvs());

/** The HTML that the phone is given to print, one document for each PDF. */
async function printed(measurements, storage) {
  const maker = slipsOf(measurements, [], { renderPdf: async (html) => Buffer.from(html) });
  const watcher = { signal: new AbortController().signal, onProgress() {} };
  const files = await makeFiles(storage ?? (await storageWith()), maker, watcher);
  return files.map((file) => bytesOf(file).toString());
}

async function wordsOnSlip(fields, storage) {
  const [html] = await printed([measurementOf(fields)], storage);
  return html.replace(/(<[^>]*>|\s)+/g, " ");
}

test.each([
  "123-456789",
  "Density-based class 100",
  "Length 48 in ± 0.8 in Width 40 in (typed) Height 48 in ± 1.3 in",
  "Weight per piece 500 lb",
  "Method Camera scan Scale taken from Pallet Confidence 58%",
  "Low confidence – verify or re-scan",
  "Density 500 lb ÷ 53.3333… cu ft 9.38 pcf",
  "Last edited Never",
  "This is not a legal-for-trade measurement.",
])("a scan's slip says: %s", async (words) => {
  expect(await wordsOnSlip({ ...SCANNED, reference: "123-456789" })).toContain(words);
});

test("each time on a slip carries the zone's offset on its own day", async () => {
  vi.stubEnv("TZ", "America/Chicago");
  const times = { createdAt: "2026-06-11T04:30:00.000Z", updatedAt: "2026-12-01T18:00:00.000Z" };

  expect(await wordsOnSlip(times)).toContain(
    "Measured Jun 10, 2026, 11:30 PM UTC-05:00 Last edited Dec 1, 2026, 12:00 PM UTC-06:00",
  );
});

test("a slip works from the table that rated its record, not the newest", async () => {
  const storage = await storageWith();
  const bands = [{ minPcf: 0, maxPcf: null, freightClass: "77" }];
  await addClassTable(storage.db, { version: "2030-01-01", bands });

  expect(await wordsOnSlip({}, storage)).toContain(
    `Class 100 Standard version ${bundledClassTable.version}`,
  );
});

test("a slip carries its photo inside it, under the measured box", async () => {
  const storage = await storageWith();
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff);
  const snapshotRef = await keepSnapshot(storage.snapshots, storage.device.crypto, jpeg);

  const [html] = await printed([measurementOf({ ...SCANNED, snapshotRef })], storage);

  expect(html).toMatch(/src="data:image\/jpeg;base64,\/9j\/">\s*<svg viewBox="0 0 900 1200">/);
});

test.each([
  [null, "Photo None taken"],
  ["a".repeat(64), "Photo Not on this phone yet"],
])("a slip with no photo says why (%#)", async (snapshotRef, words) => {
  expect(await wordsOnSlip({ snapshotRef })).toContain(words);
});

test.each(["reference", "notes"])("markup in the %s stays text", async (field) => {
  expect(await wordsOnSlip({ [field]: "<b>A&B {{style}} 📦" })).toContain(
    "&lt;b&gt;A&amp;B {{style}} 📦",
  );
});

test("a shipment larger than a trailer is printed in parts, numbered throughout", async () => {
  const parts = await printed(Array.from({ length: 28 }, () => measurementOf()));
  const places = parts.map((html) => html.match(/Line \d+ of \d+/g));

  expect(places).toMatchObject([{ length: 26 }, ["Line 27 of 28", "Line 28 of 28"]]);
});
