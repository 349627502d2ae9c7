import { hash } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { measurementOf, sampleMeasurements } from "../../dev/sampleMeasurements.ts";
import { startFakeServer } from "../fake-server/fakeServer.ts";
import { openTab, press, startSignedIn } from "../phone/runApp.tsx";
import { testPhone } from "../phone/testPhone.tsx";
import { someJpeg } from "../support/someJpeg.ts";

const EMAIL = "dock@example.com";
const PALLET = measurementOf({ reference: "PRO 1042" });

let server;
let account;
let phone;

beforeEach(async () => {
  server = await startFakeServer({ pageSize: 2 });
  account = server.accountOf(EMAIL);
  phone = testPhone({ serverUrl: server.url });
  AppState.addEventListener.mockClear();
});

afterEach(() => server.close());

const start = (measurements = []) =>
  startSignedIn({ phone, session: server.signIn(EMAIL), measurements });

/** Calls `listener` just before each request leaves the phone, and waits for it. */
function beforeEachRequest(listener) {
  const send = phone.network.adapter;
  phone.network.adapter = async (request) => {
    await listener(request);
    return send(request);
  };
}

test("no request is made before Home is on screen", async () => {
  const homeWasShown = [];
  beforeEachRequest(() => homeWasShown.push(screen.queryByText("New measurement") !== null));

  await start();
  await screen.findByText("No measurements yet");

  expect(new Set(homeWasShown)).toEqual(new Set([true]));
});

test("a first restore shows how far it has come", async () => {
  account.push(sampleMeasurements(5));
  beforeEachRequest(({ params }) => void (params.since && server.hold("")));

  await start();

  expect(await screen.findByText("2 of 5")).toBeOnTheScreen();
});

test("a restore that is cut off says so", async () => {
  account.push(sampleMeasurements(5));
  beforeEachRequest(({ params }) => void (params.since && server.refuse("")));

  await start();

  expect(await screen.findByText("Restore paused at 2 of 5")).toBeOnTheScreen();
});

test("a restore that has resumed no longer reads as paused", async () => {
  account.push(sampleMeasurements(5));
  beforeEachRequest(({ params }) => void (params.since && server.hold("")));
  phone.network.setConnected(false);
  await start();
  await screen.findByText("Restore paused");

  phone.network.setConnected(true);

  expect(await screen.findByText("Restoring your measurements")).toBeOnTheScreen();
});

test("the pending banner gives a refused record's reason", async () => {
  await start([{ ...PALLET, freightClass: "50" }]);

  expect(await screen.findByText(/^The class does not follow/)).toBeOnTheScreen();
});

test("the pending banner gives a refused snapshot's reason", async () => {
  const snapshotRef = hash("sha256", someJpeg());
  await phone.files.documents(`snapshots-${account.id}`).write(`${snapshotRef}.jpg`, someJpeg());
  server.refuse("PUT /media", { message: "The disk is full." });

  await start([{ ...PALLET, snapshotRef }]);

  expect(await screen.findByText("The disk is full.")).toBeOnTheScreen();
});

test("returning to the app brings what other phones have saved", async () => {
  await start();
  await screen.findByText("No measurements yet");
  await waitFor(() => expect(server.requests).toHaveLength(2));
  account.push([PALLET]);

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));

  expect(await screen.findByText("PRO 1042")).toBeOnTheScreen();
});

test("Settings follows the connection as it goes and comes back", async () => {
  await start();
  await screen.findByText("No measurements yet");
  await openTab("Settings");

  phone.network.setConnected(false);
  await screen.findByText(/^No connection/);
  phone.network.setConnected(true);

  await waitFor(() => expect(screen.queryByText(/^No connection/)).not.toBeOnTheScreen());
});

test("Sync now brings what other phones have saved", async () => {
  await start();
  await waitFor(() => expect(server.requests).toHaveLength(2));
  await openTab("Settings");
  account.push([PALLET]);

  await press("Sync now");

  await openTab("Home");
  expect(await screen.findByText("PRO 1042")).toBeOnTheScreen();
});

test("a snapshot that is not uploaded yet says so until it arrives", async () => {
  account.push([{ ...PALLET, snapshotRef: hash("sha256", someJpeg()) }]);
  await start();
  await press(/PRO 1042/);
  await screen.findByText("Snapshot not uploaded yet");

  await account.upload(PALLET.id, someJpeg());

  expect(await screen.findByRole("img", { name: "Snapshot" })).toBeOnTheScreen();
});
