// The specification's eleven acceptance checks. Jest runs this file as iOS and as Android.
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { utils } from "xlsx";
import { sampleMeasurements } from "../../dev/sampleMeasurements.ts";
import { startFakeServer } from "../fake-server/fakeServer.ts";
import { PALLET, startManualEntry, untilHome } from "../phone/form.ts";
import { findCard, measuredDaysAgo, setClock } from "../phone/lists.ts";
import { fill, openTab, press, startApp, startSignedIn } from "../phone/runApp.tsx";
import { testPhone } from "../phone/testPhone.tsx";
import { openScan, scanPallet } from "../screens/scanSteps.tsx";
import { bytesOf, sheetIn } from "../support/exportedFiles.ts";

const EMAIL = "dock@example.com";

let server;
beforeEach(async () => {
  setClock(new Date(2026, 5, 10, 12));
  server = await startFakeServer();
});
afterEach(() => server.close());

const onlinePhone = () => testPhone({ serverUrl: server.url });
const serverRecords = () => server.accountOf(EMAIL).records();
const madeDaysAgo = (days) => measuredDaysAgo(days, `${days} days ago`);

async function signInOn(phone) {
  startApp(phone);
  await fill({ Email: EMAIL });
  await press("Send code");
  await screen.findByLabelText("Code");
  await fill({ Code: server.lastCode(EMAIL) });
  await untilHome();
}

function expectRating(cube, density, freightClass) {
  expect(screen.getByText(cube)).toBeOnTheScreen();
  expect(screen.getByText(density)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Density-based class: ${freightClass}`)).toBeOnTheScreen();
}

/** A chart's figures, from the summary that it gives to screen readers. */
async function chartFigures(title, pattern) {
  const chart = await screen.findByRole("img", { name: new RegExp(`^${title}`) });
  const summary = chart.props.accessibilityLabel ?? chart.props["aria-label"];
  return [...summary.matchAll(pattern)].map((match) => match.groups);
}

test("1. a fresh install shows no measurements on Home and an empty Dashboard", async () => {
  await signInOn(onlinePhone());

  expect(await screen.findByText("No measurements yet")).toBeOnTheScreen();
  await openTab("Dashboard");
  expect(await screen.findByText("Nothing to chart yet")).toBeOnTheScreen();
});

test("2. one piece of 48 × 40 × 48 in and 500 lb is class 100", async () => {
  await startManualEntry({
    Pieces: "1",
    Length: "48",
    Width: "40",
    Height: "48",
    "Weight per piece": "500",
  });

  expectRating("53.33 cu ft", "9.38 pcf", "100");
});

test("3. two pieces of 48 × 40 × 40 in and 1,200 lb are class 65", async () => {
  await startManualEntry({
    Pieces: "2",
    Length: "48",
    Width: "40",
    Height: "40",
    "Weight per piece": "1,200",
  });

  expectRating("88.89 cu ft", "27.00 pcf", "65");
});

test("4. 100 × 100 × 100 cm and 100 kg is class 125", async () => {
  await scanPallet((await openScan()).phone);

  await press("cm", "radio");
  await press("kg", "radio");
  await fill({ Length: "100", Width: "100", Height: "100", "Weight per piece": "100" });

  expectRating("35.31 cu ft", "6.24 pcf", "125");
});

test("5. a height of 0 gets a field error and disables Save", async () => {
  await scanPallet((await openScan()).phone);
  await fill({ "Weight per piece": "500" });
  await screen.findByRole("button", { name: "Save", disabled: false });

  await fill({ Height: "0" });

  expect(screen.getByText("Enter 1 to 600 in.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("6. with the camera denied, New measurement explains and offers Settings and Manual entry", async () => {
  const phone = testPhone();
  phone.camera.allowed = false;

  await openScan(phone);

  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Manual entry" })).toBeEnabled();
});

test("7. a measurement saved in airplane mode is pending, and syncs when the connection returns", async () => {
  const phone = onlinePhone();
  phone.network.setConnected(false);
  await startSignedIn({ phone, session: server.signIn(EMAIL) });

  await press("Manual entry");
  await fill({ ...PALLET, "Reference / PRO": "PRO 7" });
  await press("Save");
  await openTab("History");

  expect(await findCard("PRO 7")).toBeOnTheScreen();
  expect(await screen.findByText("1 pending")).toBeOnTheScreen();
  expect(serverRecords()).toEqual([]);

  phone.network.setConnected(true);

  await screen.findByRole("button", { name: /^PRO 7,.*Synced/ });
  expect(serverRecords()).toMatchObject([{ reference: "PRO 7" }]);
  await waitFor(() => expect(screen.queryAllByText("1 pending").length).toBe(0));
});

test("8. a swiped record comes back on Undo, and is unchanged after sync", async () => {
  const measurements = [3, 2, 1].map(madeDaysAgo);
  const swiped = measurements[1];
  const onServer = () => serverRecords().find(({ id }) => id === swiped.id);
  const { stored } = await startSignedIn({
    phone: onlinePhone(),
    session: server.signIn(EMAIL),
    measurements,
  });
  await openTab("History");

  await fireEventAsync(await findCard(swiped.reference), "swipeableOpenStartDrag");
  await press("Delete");
  await press("Undo");
  await waitFor(() =>
    expect(onServer().updatedAt > swiped.updatedAt && !onServer().deleted).toBe(true),
  );

  const unchanged = { ...swiped, updatedAt: onServer().updatedAt };
  expect(await findCard(swiped.reference)).toBeOnTheScreen();
  expect(onServer()).toMatchObject(unchanged);
  expect(await stored()).toMatchObject([measurements[0], unchanged, measurements[2]]);
});

test("9. exporting the last 7 days shares an XLSX of a header and the matching rows", async () => {
  const { phone } = await startSignedIn({
    measurements: [0, 1, 3, 5, 6, 7, 8, 10, 12, 13].map(madeDaysAgo),
  });

  await openTab("History");
  await press("Export");
  await press("Last 7 days");
  await screen.findByText("5 rows");
  await press("Export XLSX");

  await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalledTimes(1));
  const [[file]] = phone.sharing.shareFile.mock.calls;
  const sheet = sheetIn(bytesOf(file));
  const references = utils.sheet_to_json(sheet, { header: 1 }).map((row) => row[1]);
  expect(references).toEqual(["Reference", ...[0, 1, 3, 5, 6].map((days) => `${days} days ago`)]);
});

test("10. a second device gets all records and snapshots on signing in", async () => {
  const shownSnapshot = async () =>
    bytesOf((await screen.findByTestId("snapshot-thumbnail")).props.source);
  const deviceA = onlinePhone();
  await startSignedIn({
    phone: deviceA,
    session: server.signIn(EMAIL),
    measurements: [2, 3].map(madeDaysAgo),
  });
  await press("New measurement");
  await scanPallet(deviceA);
  await fill({ "Weight per piece": "500", "Reference / PRO": "Scanned" });
  await press("Save");
  await untilHome();
  const snapshotOnA = await shownSnapshot();
  await waitFor(async () => expect(await server.accountOf(EMAIL).media.list()).toHaveLength(1));
  await screen.unmountAsync();

  await signInOn(onlinePhone());

  for (const reference of ["Scanned", "2 days ago", "3 days ago"])
    expect(await findCard(reference)).toBeOnTheScreen();
  expect(await shownSnapshot()).toEqual(snapshotOnA);
});

test("11. the 30-day Dashboard counts 20 records, in the classes that History shows", async () => {
  await startSignedIn({ measurements: sampleMeasurements(20, { days: 28 }) });

  await openTab("Dashboard");
  await press("30 days", "radio");
  await screen.findByText("May 12 – Jun 10, 2026");
  const days = await chartFigures("Measurements per day", /: (?<count>\d+) measurement/g);
  const classes = await chartFigures("Class distribution", /Class (?<name>[\d.]+): (?<count>\d+)/g);
  await openTab("History");

  expect(days.reduce((sum, day) => sum + Number(day.count), 0)).toBe(20);
  const cardsOf = (name) => screen.queryAllByLabelText(`, class ${name}`, { exact: false }).length;
  await waitFor(() => expect(cardsOf("")).toBe(20));
  expect(classes.map(({ name }) => cardsOf(`${name},`))).toEqual(
    classes.map(({ count }) => Number(count)),
  );
  expect(classes.reduce((sum, { count }) => sum + Number(count), 0)).toBe(20);
});
