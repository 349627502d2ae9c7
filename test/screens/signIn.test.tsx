import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { startFakeServer } from "../fake-server/fakeServer.ts";
import { fill, press, startApp, startSignedIn } from "../phone/runApp.tsx";
import { testPhone } from "../phone/testPhone.tsx";

const EMAIL = "dock@example.com";

let server;
let phone;

beforeEach(async () => {
  server = await startFakeServer();
  phone = testPhone({ serverUrl: server.url });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

const findHome = () => screen.findByText("No measurements yet");

async function askForCode() {
  startApp(phone);
  await fill({ Email: EMAIL });
  await press("Send code");
  await screen.findByLabelText("Code");
}

/** The fake server has no providers, so this answers for one. */
function offerGoogle() {
  const answers = {
    "/auth/providers": () => ({ providers: ["google"] }),
    "/auth/redeem": () => server.signIn(EMAIL),
  };
  const { adapter } = phone.network;
  phone.network.adapter = async (request) =>
    request.url in answers ? { status: 200, data: answers[request.url]() } : adapter(request);
}

test("pasting the email's sentence signs in and opens Home", async () => {
  await askForCode();

  await fill({ Code: `Your Cubeslip sign-in code is ${server.lastCode(EMAIL)}.` });

  expect(await findHome()).toBeOnTheScreen();
});

test("a wrong code shows its error beside the field", async () => {
  await askForCode();

  await fill({ Code: "000000" });

  expect(await screen.findByRole("alert")).toHaveTextContent(/That code is not right/);
});

test("when no new code is sent, the reason stands above the field", async () => {
  const message = "Too many codes were sent to this email.";
  server.refuse("POST /auth/start", { code: "too_many_requests", message, retryAfterSeconds: 600 });

  await askForCode();

  const [first] = screen.getAllByText(/^Too many codes|^Code$/, { includeHiddenElements: true });
  expect(first).toHaveTextContent(message);
});

test("Resend is held back with a countdown", async () => {
  await askForCode();

  expect(screen.getByRole("button", { name: /^Resend in [01]:\d\d$/ })).toBeDisabled();
});

test("after a minute, Resend asks for a new code", async () => {
  await askForCode();
  const { now } = Date;
  jest.spyOn(Date, "now").mockImplementation(() => now() + 60_000);

  await press("Resend code");

  await screen.findByRole("button", { name: /^Resend in/ });
  expect(server.requests.filter((route) => route === "POST /auth/start")).toHaveLength(2);
});

test("Change email goes back to the address as it was typed", async () => {
  await askForCode();

  await press("Change email");

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue(EMAIL);
});

test("without a connection, Sign-in says that it is unavailable", async () => {
  phone.network.setConnected(false);

  startApp(phone);

  expect(await screen.findByText("Sign-in is unavailable")).toBeOnTheScreen();
});

test("after the server's error, Retry sends the code", async () => {
  const recover = server.refuse("POST /auth/start", { message: "The relay is down." });
  startApp(phone);
  await fill({ Email: EMAIL });
  await press("Send code");
  await screen.findByText("The relay is down.");
  recover();

  await press("Retry");

  expect(await screen.findByLabelText("Code")).toBeOnTheScreen();
});

test("only the providers that the server lists get a button", async () => {
  offerGoogle();

  startApp(phone);

  expect(await screen.findByRole("button", { name: /^Continue with/ })).toHaveTextContent(/Google/);
});

test("a provider's return link, as the browser's result, opens Home", async () => {
  offerGoogle();
  phone.browser.open.mockResolvedValue("cubeslip://auth/callback?code=abc");
  startApp(phone);

  await press("Continue with Google");

  expect(await findHome()).toBeOnTheScreen();
});

describe("after the browser has closed with no result", () => {
  beforeEach(async () => {
    offerGoogle();
    startApp(phone);
    await press("Continue with Google");
    await screen.findByRole("button", { name: "Continue with Google", busy: false });
  });

  test("the return link, heard by the router, opens Home with nothing behind it", async () => {
    act(() => router.navigate("/auth/callback?code=abc"));

    await findHome();
    expect(router.canGoBack()).toBe(false);
  });

  test("the return link opens Home from a cold start", async () => {
    screen.unmount();

    startApp(phone, "/auth/callback?code=abc");

    expect(await findHome()).toBeOnTheScreen();
  });

  test("a failure in the return link is explained after a cold start", async () => {
    screen.unmount();

    startApp(phone, "/auth/callback?error=unavailable");

    expect(await screen.findByText("Sign-in with Google is unavailable")).toBeOnTheScreen();
  });
});

describe("when the secure store cannot be read at the start", () => {
  beforeEach(async () => {
    await startSignedIn({ phone, session: server.signIn(EMAIL) });
    screen.unmount();
    jest.spyOn(phone.secrets, "get").mockRejectedValueOnce(new Error("The phone is locked."));
    startApp(phone);
    await screen.findByText("Your sign-in could not be read");
  });

  test("Retry opens Home, still signed in", async () => {
    await press("Retry");

    expect(await findHome()).toBeOnTheScreen();
  });

  test("signing in again is a way out", async () => {
    await press("Sign in again");

    expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  });
});

test("an unknown link opens Sign-in when nobody is signed in", async () => {
  startApp(phone, "/no/such/screen");

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

test("an unknown link leaves an open form as it was", async () => {
  await startSignedIn();
  await press("Manual entry");
  await fill({ Length: "48" });

  await act(async () => router.navigate("/no/such/screen"));

  expect(screen.getByLabelText("Length")).toHaveDisplayValue("48");
});

test("when the measurements cannot be opened at the start, Retry opens Home", async () => {
  await startSignedIn({ phone, session: server.signIn(EMAIL) });
  screen.unmount();
  jest.spyOn(phone.sqlite, "open").mockRejectedValueOnce(new Error("The disk is full."));
  startApp(phone);
  await screen.findByText("Your measurements could not be opened");

  await press("Retry");

  expect(await findHome()).toBeOnTheScreen();
});
