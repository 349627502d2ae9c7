import { afterEach, expect, test, vi } from "vitest";
import { recentExportJobs } from "@/entities/export-job/model/exportJobs";
import { makeFiles } from "@/entities/exported-file/model/makeFiles";
import { NO_FILTER } from "@/entities/measurement/model/measurementFilter";
import { measurementOf, sampleMeasurements } from "../../../../../../dev/sampleMeasurements.ts";
import { bytesOf, shownRows } from "../../../../../../test/support/exportedFiles.ts";
import { storageWith } from "../../../../../../test/support/storageWith.ts";
import { exportMatching } from "./exportMatching";

afterEach(() => vi.unstubAllEnvs());

const JUNE = { from: "2026-06-01", to: "2026-06-30" };

/** One measurement on each of these days of June, with the day for its reference. */
function inJune(...days) {
  return days.map((day) =>
    measurementOf({ reference: `${day}`, createdAt: new Date(2026, 5, day, 12).toISOString() }),
  );
}

function exportFrom(storage, { filter, rowsPerWorkbook, ...watcher } = {}) {
  const maker = exportMatching({ ...NO_FILTER, ...filter }, "job", rowsPerWorkbook);
  const { signal } = new AbortController();
  return makeFiles(storage, maker, { signal, onProgress() {}, ...watcher });
}

const columnOf = (file, heading) => shownRows(bytesOf(file)).map((row) => row[heading]);
const referencesIn = (file) => columnOf(file, "Reference");

test.each([
  [{ range: JUNE }, "Cubeslip_2026-06-01_to_2026-06-30.xlsx"],
  [{ range: { from: "2026-06-09", to: "2026-06-09" } }, "Cubeslip_2026-06-09.xlsx"],
  [{ range: null }, "Cubeslip_2026-06-03_to_2026-06-09.xlsx"],
  [{ range: JUNE, classes: ["100"] }, "Cubeslip_2026-06-01_to_2026-06-30_filtered.xlsx"],
])("an export of %j is named %s", async (filter, name) => {
  expect(await exportFrom(await storageWith(inJune(3, 9)), { filter })).toMatchObject([{ name }]);
});

test("a range over a daylight-saving change holds both end days whole, and no more", async () => {
  vi.stubEnv("TZ", "America/Chicago");
  const times = ["10-30T23:59", "10-31T00:00", "11-01T23:59", "11-02T00:00"];
  const storage = await storageWith(
    times.map((time) => measurementOf({ createdAt: new Date(`2026-${time}`).toISOString() })),
  );

  const range = { from: "2026-10-31", to: "2026-11-01" };
  const [file] = await exportFrom(storage, { filter: { range } });

  expect(columnOf(file, "Date")).toEqual(["2026-11-01 23:59", "2026-10-31 00:00"]);
});

test("a workbook that takes several reads holds every row, newest first", async () => {
  const measurements = sampleMeasurements(1200);
  const storage = await storageWith(measurements.slice(0, 600));
  await storage.put(measurements.slice(600));

  const [file] = await exportFrom(storage);

  expect(referencesIn(file)).toEqual(measurements.map(({ reference }) => reference).reverse());
});

test("too many rows for one workbook become parts, each named by its own days", async () => {
  const files = await exportFrom(await storageWith(inJune(1, 2, 3)), { rowsPerWorkbook: 2 });

  expect(files.map((file) => [file.name, referencesIn(file)])).toEqual([
    ["Cubeslip_2026-06-02_to_2026-06-03_part-1.xlsx", ["3", "2"]],
    ["Cubeslip_2026-06-01_part-2.xlsx", ["1"]],
  ]);
});

test("rows that just fill a workbook make one file", async () => {
  const files = await exportFrom(await storageWith(inJune(1, 2)), { rowsPerWorkbook: 2 });

  expect(files).toMatchObject([{ name: "Cubeslip_2026-06-01_to_2026-06-02.xlsx" }]);
});

test("measurements of the same instant are each exported once across parts", async () => {
  const sameInstant = inJune(1, 1, 1).map((one, index) => ({ ...one, reference: `${index}` }));

  const files = await exportFrom(await storageWith(sameInstant), { rowsPerWorkbook: 2 });

  expect(files.flatMap(referencesIn).sort()).toEqual(["0", "1", "2"]);
});

test.each([
  ["adds newer rows", () => inJune(20, 21)],
  ["deletes a row already written", (all) => [{ ...all[4], deleted: true }]],
  ["edits every row", (all) => all.map((one) => ({ ...one, updatedAt: new Date().toISOString() }))],
])("no row is missed or doubled when a sync %s meanwhile", async (_, changesTo) => {
  const measurements = inJune(1, 2, 3, 4, 5);
  const storage = await storageWith(measurements);
  const onProgress = () => storage.put(changesTo(measurements));

  const files = await exportFrom(storage, { rowsPerWorkbook: 2, onProgress });

  expect(files.flatMap(referencesIn)).toEqual(["5", "4", "3", "2", "1"]);
});

test("progress rises with each part and ends complete", async () => {
  const shown = [];
  const onProgress = (fraction) => shown.push(Math.floor(4 * fraction));

  await exportFrom(await storageWith(inJune(1, 2, 3, 4)), { rowsPerWorkbook: 1, onProgress });

  expect(shown).toEqual([0, 1, 2, 3, 4]);
});

test("the job is kept with its filter, and with the days and rows of all its parts", async () => {
  const storage = await storageWith(inJune(3, 4, 5));

  await exportFrom(storage, { filter: { classes: ["92.5", "100"] }, rowsPerWorkbook: 2 });

  expect(await recentExportJobs(storage.db)).toMatchObject([
    { from: "2026-06-03", to: "2026-06-05", classFilter: ["92.5", "100"], rowCount: 3 },
  ]);
});

test.each([0.5, 1])("a press on Cancel at %d of the way leaves no file or job", async (point) => {
  const storage = await storageWith(inJune(1, 2, 3, 4));
  const cancel = new AbortController();
  // A press arrives as an event, so it is heard only if the export gives up its turn.
  const onProgress = (fraction) => fraction >= point && setTimeout(() => cancel.abort());

  await exportFrom(storage, { rowsPerWorkbook: 1, signal: cancel.signal, onProgress });

  expect([...(await storage.exports.list()), ...(await recentExportJobs(storage.db))]).toEqual([]);
});
