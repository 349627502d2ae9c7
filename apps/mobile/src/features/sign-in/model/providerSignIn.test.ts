import { afterAll, expect, test } from "vitest";
import { followProviderPages } from "../../../../../server/test/providerBrowser.ts";
import { accountPhone, someEmail } from "../../../../../../test/support/accountPhone.ts";
import { startRealServer } from "../../../../../../test/support/realServer.ts";
import { dropRequest } from "../../../../../../test/support/steeredNetwork.ts";

const REDEEM = "POST /auth/redeem";

const server = await startRealServer({ withProviders: true });
afterAll(server.close);

const queryOf = (link) => Object.fromEntries(new URL(link).searchParams);

/** `deliver` gets the return link, and gives what the system browser's call resolves to. */
async function withBrowser({ login = { verified: "on" }, deliver = (link) => link } = {}) {
  const run = await accountPhone(server.url).start();
  const email = someEmail();
  const links = [];
  run.phone.browser.open = async (url) => {
    const { link } = await followProviderPages(url, { email, ...login });
    links.push(link);
    return deliver(link);
  };
  return { ...run, email, links };
}

test.each(["google", "apple"])("%s signs in by the browser's result", async (provider) => {
  const { signIn, app, email } = await withBrowser();

  await signIn.continueWith(provider);

  expect(app().session.user.email).toBe(email);
});

test("a link that reaches the router after the browser was dismissed signs in", async () => {
  const { signIn, app, email, links } = await withBrowser({ deliver: () => null });
  await signIn.continueWith("google");

  await signIn.returnFromBrowser(queryOf(links[0]));

  expect(app().session.user.email).toBe(email);
});

test("an app that was killed while the browser was open signs in from the link", async () => {
  const neverReturn = () => new Promise(() => {});
  const { phone, signIn, email, links } = await withBrowser({ deliver: neverReturn });
  signIn.continueWith("google");
  await expect.poll(() => links).toHaveLength(1);

  const restarted = await phone.start();
  await restarted.signIn.returnFromBrowser(queryOf(links[0]));

  expect(restarted.app().session.user.email).toBe(email);
});

test("a link that arrives by both paths is redeemed once", async () => {
  const { phone, signIn } = await withBrowser({
    deliver(link) {
      signIn.returnFromBrowser(queryOf(link));
      return link;
    },
  });

  await signIn.continueWith("google");

  await expect.poll(() => phone.secrets.get("session")).not.toBeNull();
  expect(phone.network.sentTo(REDEEM)).toHaveLength(1);
});

test("a used link that is opened again after sign-out is ignored", async () => {
  const { phone, signIn, app, links } = await withBrowser();
  await signIn.continueWith("google");
  await app().session.signOut();

  await (await phone.start()).signIn.returnFromBrowser(queryOf(links[0]));

  expect(phone.network.sentTo(REDEEM)).toHaveLength(1);
});

test("cancelling at the provider returns to the form with no error", async () => {
  const { signIn, app, form } = await withBrowser({ login: { cancel: "" } });

  await signIn.continueWith("google");

  expect([app().session, form().problem, form().activity]).toEqual([null, undefined, undefined]);
});

test("an email that the provider has not verified is explained", async () => {
  const { signIn, form } = await withBrowser({ login: {} });

  await signIn.continueWith("google");

  expect(form().problem.title).toBe("Google cannot confirm that email");
});

test("after a dropped connection, Retry redeems the code without a second visit", async () => {
  const { phone, signIn, app, form, email, links } = await withBrowser();
  phone.network.onNext(REDEEM, dropRequest);
  await signIn.continueWith("google");

  await form().problem.retry();

  expect([app().session.user.email, links.length]).toEqual([email, 1]);
});

test("after its code has expired, Retry visits the provider again", async () => {
  const { phone, signIn, app, form, email, links } = await withBrowser();
  phone.network.onNext(REDEEM, (_, send) => {
    server.advanceClock(61_000);
    return send();
  });
  await signIn.continueWith("google");

  await form().problem.retry();

  expect([app().session.user.email, links.length]).toEqual([email, 2]);
});
