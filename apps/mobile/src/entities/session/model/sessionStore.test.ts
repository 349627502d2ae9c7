import { afterAll, expect, test, vi } from "vitest";
import { createUserHttp, deleteAccount, failureOf, pullRecords } from "@/shared/api";
import { startFakeServer } from "../../../../../../test/fake-server/fakeServer.ts";
import { accountPhone, someEmail } from "../../../../../../test/support/accountPhone.ts";
import { dropRequest } from "../../../../../../test/support/steeredNetwork.ts";

const PULL = "GET /sync/pull";
const LOCKED = new Error("The phone is locked.");

const server = await startFakeServer();
afterAll(server.close);

const pull = (http) =>
  pullRecords({}, http).then(
    () => "ok",
    (error) => failureOf(error).kind,
  );
const userAfterRestart = async (phone) => (await phone.start()).app().session?.user.id;

/** As sync's requests do. */
const withOwnSignal = (http) => (request) =>
  http({ ...request, signal: new AbortController().signal });

async function signedIn() {
  const { phone, app } = await accountPhone(server.url).start();
  const granted = server.signIn(someEmail());
  await app().begin(granted);
  return { phone, app, granted, session: app().session };
}

test("a sign-in outlives a restart, which asks nothing of the server", async () => {
  const { phone, granted } = await signedIn();
  const adapter = vi.spyOn(phone.network, "adapter");

  expect(await userAfterRestart(phone)).toBe(granted.user.id);
  expect(adapter).not.toHaveBeenCalled();
});

test("a restart after two refreshes is still signed in", async () => {
  const { phone, session } = await signedIn();
  server.expireAccessTokens();
  await pull(session.http);
  server.expireAccessTokens();
  await pull(session.http);

  const { app } = await phone.start();

  expect(await pull(app().session.http)).toBe("ok");
});

test("tokens that survive a reinstall are cleared at the first start", async () => {
  const { phone } = await signedIn();

  phone.reinstall();
  await phone.start();

  expect(await phone.secrets.get("session")).toBeNull();
});

test("a failed read of the secure store is not a sign-out", async () => {
  const { phone, granted } = await signedIn();
  vi.spyOn(phone.secrets, "get").mockRejectedValueOnce(LOCKED);
  const { app } = await phone.start();
  expect(app().status).toBe("unreadable");

  await app().restore();

  expect(app().session.user.id).toBe(granted.user.id);
});

test("an expired sign-in stays ended after a restart", async () => {
  const { phone, app, session } = await signedIn();
  server.expireSessions();

  await pull(session.http);

  await expect.poll(() => app().ending?.reason).toBe("expired");
  expect(await userAfterRestart(phone)).toBeUndefined();
});

test("signing out revokes the tokens on the server", async () => {
  const { phone, granted, session } = await signedIn();

  await session.signOut();

  await expect.poll(() => pull(createUserHttp(phone.network, granted))).toBe("signedOut");
});

test("signing out offline takes the tokens off the phone", async () => {
  const { phone, session } = await signedIn();
  phone.network.onNext("POST /auth/sign-out", dropRequest);

  await session.signOut();

  expect(await phone.secrets.get("session")).toBeNull();
});

test("a sign-out that cannot remove the tokens fails, and the sign-in goes on working", async () => {
  const { phone, app, session } = await signedIn();
  vi.spyOn(phone.secrets, "remove").mockRejectedValueOnce(LOCKED);

  await expect(session.signOut()).rejects.toBe(LOCKED);

  expect(await pull(app().session.http)).toBe("ok");
});

test("an erased account's session ends even if its dead tokens cannot be removed", async () => {
  const { phone, app, session } = await signedIn();
  await session.markAccountDeleted();
  vi.spyOn(phone.secrets, "remove").mockRejectedValueOnce(LOCKED);

  await session.finishDeletion();

  expect(app().session).toBeNull();
});

test("nothing is sent for a person who has signed out", async () => {
  const { phone, app, session } = await signedIn();
  await session.signOut();
  await app().begin(server.signIn(someEmail()));

  await pull(withOwnSignal(session.http));

  expect(phone.network.sentTo(PULL)).toEqual([]);
});

test("a 401 that arrives after the next person has signed in is not tried again", async () => {
  const { phone, app, session } = await signedIn();
  server.expireAccessTokens();
  phone.network.onNext(PULL, (_, send) =>
    send().finally(() => app().begin(server.signIn(someEmail()))),
  );

  expect(await pull(withOwnSignal(session.http))).toBe("signedOut");
  expect(phone.network.sentTo(PULL)).toHaveLength(1);
});

test("a late refresh does not overwrite the next person's tokens", async () => {
  const { phone, app, session } = await signedIn();
  server.expireAccessTokens();
  const next = server.signIn(someEmail());
  phone.network.onNext("POST /auth/refresh", (_, send) => send().finally(() => app().begin(next)));

  await pull(session.http);

  expect(await userAfterRestart(phone)).toBe(next.user.id);
});

test("a refresh that ends in the middle of a sign-out does not sign back in", async () => {
  const { phone, session } = await signedIn();
  server.expireAccessTokens();
  const { remove } = phone.secrets;
  vi.spyOn(phone.secrets, "remove").mockImplementationOnce(async (key) => {
    await pull(session.http);
    await remove(key);
  });

  await session.signOut();

  expect(await userAfterRestart(phone)).toBeUndefined();
});

test("a late 410 for one person never erases the next person's data", async () => {
  const { phone, app, session } = await signedIn();
  await deleteAccount(session.http);
  const next = server.signIn(someEmail());
  phone.network.onNext(PULL, (_, send) => send().finally(() => app().begin(next)));

  expect(await pull(withOwnSignal(session.http))).toBe("accountDeleted");

  expect(await userAfterRestart(phone)).toBe(next.user.id);
  expect(app().mustErase).toBe(false);
});
