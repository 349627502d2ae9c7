import { once } from "node:events";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { DOMAIN_OUTSIDE_GOOGLE } from "../../../../../dev/sign-in-provider/roles.ts";
import { startRealServer } from "../../../../../test/support/realServer.ts";
import { databaseText } from "../../../test/inspect.ts";
import { call, newPhone, phoneWith } from "../../../test/phone.ts";
import { APP_LINK, signInAtProvider } from "../../../test/providerBrowser.ts";
import { anEmail } from "../../../test/samples.ts";
import { readSettings } from "../../settings.ts";
import { MINUTE_MS } from "../../time.ts";
import { configuredProviders } from "./configuredProviders.ts";

const server = await startRealServer({ withProviders: true });
afterAll(server.close);

const visit = (provider, email = anEmail()) =>
  signInAtProvider(server, provider, { email, verified: "on" });
const redeem = ({ code, codeVerifier }) =>
  call(server, "POST /auth/redeem", { code, codeVerifier });
const signIn = async (provider, email) => (await redeem(await visit(provider, email))).body;

function changeProviderSettings(changes) {
  const { providers } = server.backend;
  const settings = readSettings({ ...server.settings, ...server.providers.settings, ...changes });
  server.backend.providers = configuredProviders(settings);
  onTestFinished(() => void (server.backend.providers = providers));
}

async function signInWithAppleGrant() {
  const saved = once(server.providers.apple, "refresh_token.saved");
  const session = await signIn("apple");
  const [{ jti: grant }] = await saved;
  return { phone: phoneWith(server, session), grant };
}

test("only providers with settings are listed", async () => {
  changeProviderSettings({ GOOGLE_CLIENT_ID: "", GOOGLE_CLIENT_SECRET: "" });

  expect((await call(server, "GET /auth/providers")).body).toEqual({ providers: ["apple"] });
});

test.each(["google", "apple"])("a person signs in with %s", async (provider) => {
  const email = anEmail();

  expect((await signIn(provider, email)).user.email).toBe(email);
});

test("Apple's answer arrives as a posted form", async () => {
  expect((await visit("apple")).postedTo).toBe(`${server.url}/auth/apple/callback`);
});

test("a client secret signed for the wrong Apple team ends in the app with an error", async () => {
  changeProviderSettings({ APPLE_TEAM_ID: "OTHERTEAM1" });

  expect((await visit("apple")).link).toBe(`${APP_LINK}?error=unavailable`);
});

test("a provider that cannot be discovered ends in the app with an error", async () => {
  changeProviderSettings({ GOOGLE_ISSUER: server.url });

  expect((await visit("google")).link).toBe(`${APP_LINK}?error=unavailable`);
});

test.each(["google", "apple"])("cancelling at %s returns to the app", async (provider) => {
  const { link } = await signInAtProvider(server, provider, { cancel: "" });

  expect(link).toBe(`${APP_LINK}?error=cancelled`);
});

test("an answer with a state that we did not give is refused", async () => {
  expect((await call(server, "GET /auth/google/callback?code=any&state=made-up")).status).toBe(400);
});

test("a provider's answer is taken once", async () => {
  const { visited } = await visit("google");

  expect((await fetch(visited.at(-1), { redirect: "manual" })).status).toBe(400);
});

test("the app link carries a code and nothing else", async () => {
  expect((await visit("google")).link).toMatch(/^cubeslip:\/\/auth\/callback\?code=[\w-]{43}$/);
});

test("the link's code works once", async () => {
  const returned = await visit("google");

  expect([(await redeem(returned)).status, (await redeem(returned)).status]).toEqual([200, 400]);
});

test("the link's code expires after 60 seconds", async () => {
  const returned = await visit("google");
  server.advanceClock(MINUTE_MS);

  expect((await redeem(returned)).body.code).toBe("code_expired");
});

test.each(["other-app://auth/callback", `${APP_LINK}/more`, `${APP_LINK}?next=1`])(
  "sign-in will not return to %s",
  async (returnTo) => {
    const query = new URLSearchParams({ returnTo, codeChallenge: "c".repeat(43) });

    expect((await call(server, `GET /auth/google/start?${query}`)).status).toBe(400);
  },
);

test("a verified email joins the account that already has it", async () => {
  const { user } = await newPhone(server);

  expect((await signIn("apple", user.email.toUpperCase())).user.id).toBe(user.id);
});

test("Google's word is not taken for an address that it does not host", async () => {
  const { link } = await visit("google", `shipping@${DOMAIN_OUTSIDE_GOOGLE}`);

  expect(link).toBe(`${APP_LINK}?error=unverified_email`);
});

test("a provider's user keeps their account when the two emails have come to differ", async () => {
  const { user } = await signIn("google");
  await server.db.query("UPDATE users SET email = $2 WHERE id = $1", [user.id, anEmail()]);

  expect((await signIn("google", user.email)).user.id).toBe(user.id);
});

test("Apple's refresh token is stored only encrypted", async () => {
  const { grant } = await signInWithAppleGrant();

  expect(await databaseText(server)).not.toContain(grant);
});

test("deleting the account revokes Apple's refresh token", async () => {
  const { phone, grant } = await signInWithAppleGrant();
  const isValid = async () => Boolean(await server.providers.apple.RefreshToken.find(grant));
  const wasValid = await isValid();

  await phone.send("DELETE /account");

  expect([wasValid, await isValid()]).toEqual([true, false]);
});
