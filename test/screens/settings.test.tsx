import { act, screen, waitFor } from "@testing-library/react-native";
import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { startFakeServer } from "../fake-server/fakeServer.ts";
import { fill, openTab, press, startApp, startSignedIn } from "../phone/runApp.tsx";
import { testPhone } from "../phone/testPhone.tsx";
import { someJpeg } from "../support/someJpeg.ts";

const EMAIL = "dock@example.com";

let server;
let phone;

beforeEach(async () => {
  server = await startFakeServer();
});

afterEach(() => server.close());

const findSignIn = () => screen.findByLabelText("Email");
const reconnect = () => act(() => phone.network.setConnected(true));
const lastQuestion = () => phone.dialogs.confirm.mock.lastCall[0];

/** Opens Settings offline, with one measurement pending. */
async function openSettings() {
  phone = testPhone({ serverUrl: server.url });
  phone.network.setConnected(false);
  const session = server.signIn(EMAIL);
  const measurements = [measurementOf({ reference: "PRO 4711" })];
  const app = await startSignedIn({ phone, session, measurements });
  await openTab("Settings");
  return app;
}

async function signInAs(email) {
  await fill({ Email: email });
  reconnect();
  await press("Send code");
  await screen.findByLabelText("Code");
  await fill({ Code: server.lastCode(email) });
}

test("Settings names the account, the app's version and the class table's", async () => {
  await openSettings();

  for (const row of [`Signed in as: ${EMAIL}`, "App version: 1.2.3", "Class table: 2025-07-19"]) {
    expect(await screen.findByLabelText(row)).toBeOnTheScreen();
  }
});

test("defaults chosen offline reach the server when the connection returns", async () => {
  await openSettings();
  for (const choice of ["cm", "kg", "Crate", "166"]) await press(choice, "radio");
  await screen.findByRole("radio", { name: "166", checked: true });

  reconnect();

  await waitFor(() =>
    expect(server.accountOf(EMAIL).describe()).toMatchObject({
      defaultLengthUnit: "cm",
      defaultWeightUnit: "kg",
      defaultHandlingUnit: "crate",
      parcelDivisor: 166,
    }),
  );
});

test("a default that could not be saved says so, and Retry saves it", async () => {
  const { withStorage } = await openSettings();
  const run = (sql) => withStorage(({ db }) => db.write([], (tx) => tx.run(sql)));
  await screen.findByText("No connection. Sync resumes by itself.");
  await run(
    "CREATE TRIGGER diskFull BEFORE INSERT ON preferences BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await press("166", "radio");
  await screen.findByText("That change was not saved");
  await run("DROP TRIGGER diskFull");

  await press("Retry");

  expect(await screen.findByRole("radio", { name: "166", checked: true })).toBeOnTheScreen();
});

describe("signing out", () => {
  test("sends what is pending first", async () => {
    await openSettings();
    const recover = server.refuse("", { code: "too_many_requests", retryAfterSeconds: 300 });
    reconnect();
    await screen.findAllByText(/The server is unavailable/);
    recover();

    await press("Sign out");

    await findSignIn();
    expect(server.accountOf(EMAIL).records()).toHaveLength(1);
  });

  test("works offline, and says what stays on the phone", async () => {
    await openSettings();

    await press("Sign out");

    await findSignIn();
    expect(lastQuestion()).toMatchObject({
      title: "Sign out with 1 measurement pending?",
      message: expect.stringContaining("stays on this phone"),
    });
  });

  test("can be called off", async () => {
    await openSettings();
    phone.dialogs.confirm.mockResolvedValue(false);

    await press("Sign out");

    await waitFor(() => expect(phone.dialogs.confirm).toHaveBeenCalled());
    await screen.findByRole("button", { name: "Sign out", busy: false });
    expect(await phone.secrets.get("session")).not.toBeNull();
  });

  test("asks nothing when its last sync finds the sign-in expired", async () => {
    await openSettings();
    reconnect();
    await screen.findByLabelText("Pending: 0");
    const release = server.hold("");
    await press("Sign out");

    server.expireSessions();
    release();

    await findSignIn();
    expect(phone.dialogs.confirm).not.toHaveBeenCalled();
  });

  test("keeps unsent work, which syncs when its owner returns", async () => {
    await openSettings();
    await press("Sign out");

    await signInAs(EMAIL);

    await waitFor(() => expect(server.accountOf(EMAIL).records()).toHaveLength(1));
  });

  test("shows unsent work to nobody else", async () => {
    await openSettings();
    await press("Sign out");

    await signInAs("night-shift@example.com");

    expect(await screen.findByText("No measurements yet")).toBeOnTheScreen();
  });
});

describe("an expired sign-in", () => {
  async function letSignInExpire() {
    await openSettings();
    server.expireSessions();
    reconnect();
  }

  test("returns to Sign-in, which says why and has the address ready", async () => {
    await letSignInExpire();

    expect(await findSignIn()).toHaveDisplayValue(EMAIL);
    expect(screen.getByText("Your sign-in has expired")).toBeOnTheScreen();
  });

  test("erases nothing", async () => {
    await letSignInExpire();

    await signInAs(EMAIL);

    expect(await screen.findByText("PRO 4711")).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  test("removes it from the server, and its records, snapshots and tokens from the phone", async () => {
    const { stored, withStorage } = await openSettings();
    const account = server.accountOf(EMAIL);
    await withStorage(({ snapshots }) => snapshots.write("pallet.jpg", someJpeg()));
    reconnect();

    await press("Delete account");

    await screen.findByText("Account deleted");
    expect({
      deletedOnServer: account.isDeleted,
      records: await stored(),
      snapshots: await withStorage(({ snapshots }) => snapshots.list()),
      tokens: await phone.secrets.get("session"),
    }).toEqual({ deletedOnServer: true, records: [], snapshots: [], tokens: null });
  });

  test("does nothing unless it is confirmed", async () => {
    await openSettings();
    reconnect();
    phone.dialogs.confirm.mockResolvedValue(false);

    await press("Delete account");

    await waitFor(() => expect(phone.dialogs.confirm).toHaveBeenCalled());
    await screen.findByLabelText("Pending: 0");
    expect(server.requests).not.toContain("DELETE /account");
  });

  test("loses nothing when the server cannot be reached", async () => {
    const { stored } = await openSettings();

    await press("Delete account");

    await screen.findByText("The deletion did not finish");
    expect(await stored()).toHaveLength(1);
  });

  async function stopMidwayThroughErasing() {
    const app = await openSettings();
    reconnect();
    jest.spyOn(phone.sqlite, "remove").mockRejectedValueOnce(new Error("The file is busy."));
    await press("Delete account");
    await screen.findByText("This phone still holds a copy");
    return app;
  }

  test("is finished at the next start, even offline, if the app is killed midway", async () => {
    const { stored } = await stopMidwayThroughErasing();
    screen.unmount();
    phone.network.setConnected(false);

    startApp(phone);

    await screen.findByText("Account deleted");
    expect(await stored()).toEqual([]);
  });

  test("is finished by Retry if the phone's copy could not be erased", async () => {
    const { stored } = await stopMidwayThroughErasing();

    await press("Retry");

    await findSignIn();
    expect(await stored()).toEqual([]);
  });

  test("on another phone wipes this one's copy, and says so", async () => {
    const { stored } = await openSettings();
    server.accountOf(EMAIL).isDeleted = true;

    reconnect();

    await screen.findByText("Account deleted");
    expect(await stored()).toEqual([]);
  });

  test("leaves another person's work on the phone", async () => {
    const { stored } = await openSettings();
    await press("Sign out");
    await signInAs("night-shift@example.com");
    await openTab("Settings");

    await press("Delete account");

    await screen.findByText("Account deleted");
    expect(await stored()).toHaveLength(1);
  });
});
