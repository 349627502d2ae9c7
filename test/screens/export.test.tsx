import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { fill, openTab, press, startSignedIn } from "../phone/runApp.tsx";
import { sharedFile } from "../phone/sharedFile.ts";
import { testPhone } from "../phone/testPhone.tsx";
import { shownRows } from "../support/exportedFiles.ts";

const MEASUREMENTS = [
  measurementOf({ reference: "OLD-1", createdAt: subDays(new Date(), 10).toISOString() }),
  measurementOf({ reference: "NEW-1" }),
  measurementOf({ reference: "NEW-2", weightLbPerPiece: 900 }),
];

async function openHistory(phone) {
  await startSignedIn({ phone, measurements: MEASUREMENTS });
  await openTab("History");
  await screen.findByText("NEW-1");
}

async function openExport(phone = testPhone()) {
  await openHistory(phone);
  await press("Export");
  return phone;
}

async function openExportOfSearch(search, phone = testPhone()) {
  await openHistory(phone);
  await fill({ Search: search });
  await waitFor(() => expect(screen.queryAllByText("NEW-1").length).toBe(0));
  await press("Export");
  return phone;
}

/** A phone that calls `beforeWrite` ahead of writing each exported file. */
function phoneThatWritesAfter(beforeWrite) {
  const phone = testPhone();
  const { cache } = phone.files;
  phone.files.cache = (name) => ({
    ...cache(name),
    write: (...file) => beforeWrite().then(() => cache(name).write(...file)),
  });
  return phone;
}

test.each([
  ["Last 7 days", "2 rows"],
  ["70", "1 row"],
])("choosing %s counts %s", async (chip, count) => {
  await openExport();

  await press(chip);

  expect(await screen.findByText(count)).toBeOnTheScreen();
});

test("with no rows, the button is disabled and says so", async () => {
  await openExport();

  await press("400");

  expect(await screen.findByRole("button", { name: "Nothing to export" })).toBeDisabled();
});

test("History's search is exported too", async () => {
  const phone = await openExportOfSearch("old");

  await press("Export XLSX");

  expect(shownRows(await sharedFile(phone))).toMatchObject([{ Reference: "OLD-1" }]);
});

test("History's search can be cleared before exporting", async () => {
  await openExportOfSearch("old");

  await press("Clear");

  expect(await screen.findByText("3 rows")).toBeOnTheScreen();
});

test("Export warns that rows may be missing while the first restore is paused", async () => {
  await openHistory();
  await screen.findByText(/^Restore paused/);

  await press("Export");

  expect(await screen.findByText("Restore not finished")).toBeOnTheScreen();
});

test("a finished export is listed", async () => {
  await openExport();
  await press("100");

  await press("Export XLSX");

  expect(await screen.findByText("2 rows · class 100")).toBeOnTheScreen();
});

test("an export whose share sheet did not open is not listed", async () => {
  const phone = await openExport();
  phone.sharing.shareFile.mockRejectedValueOnce(new Error("Another share is open"));
  await press("Export XLSX");
  await screen.findByText("The share sheet did not open");

  await press("100");
  await press("Export XLSX");

  await screen.findByText("2 rows · class 100");
  expect(screen.queryByText("3 rows · all classes")).toBeNull();
});

test("a double tap opens one share sheet", async () => {
  const phone = await openExport();
  const button = await screen.findByRole("button", { name: "Export XLSX", disabled: false });

  await act(async () => [button, button].forEach((tapped) => fireEvent.press(tapped)));

  await sharedFile(phone);
  await screen.findByText("Recent exports");
  expect(phone.sharing.shareFile).toHaveBeenCalledTimes(1);
});

test("Cancel ends an export without sharing it", async () => {
  let finishWrite;
  const slowDisk = () => new Promise((resolve) => (finishWrite = resolve));
  const phone = await openExport(phoneThatWritesAfter(slowDisk));
  await press("Export XLSX");
  await waitFor(() => expect(finishWrite).toBeDefined());

  await press("Cancel");
  finishWrite();

  await screen.findByRole("button", { name: "Export XLSX", disabled: false });
  expect(phone.sharing.shareFile).not.toHaveBeenCalled();
});

test("an export that fails on a full phone says so, and works on a second try", async () => {
  const fullOnce = jest.fn(async () => {}).mockRejectedValueOnce(new Error("No space left"));
  const phone = await openExport(phoneThatWritesAfter(fullOnce));
  await press("Export XLSX");
  await screen.findByText("The file could not be made");

  await press("Export XLSX");

  expect(shownRows(await sharedFile(phone))).toHaveLength(3);
});

test("a share sheet that does not open is reported", async () => {
  const phone = await openExport();
  phone.sharing.shareFile.mockRejectedValueOnce(new Error("Another share is open"));

  await press("Export XLSX");

  expect(await screen.findByText("The share sheet did not open")).toBeOnTheScreen();
});
