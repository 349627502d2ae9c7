import { createHash } from "node:crypto";
import { afterAll, expect, test, vi } from "vitest";
import { measurementOf } from "../../../../../dev/sampleMeasurements.ts";
import { someEmail } from "../../../../../test/support/accountPhone.ts";
import { startRealServer } from "../../../../../test/support/realServer.ts";
import { someJpeg } from "../../../../../test/support/someJpeg.ts";
import {
  answerWith,
  dropAnswer,
  dropRequest,
  refuseWith,
  steeredNetwork,
  timeOut,
} from "../../../../../test/support/steeredNetwork.ts";
import {
  createHttp,
  createUserHttp,
  deleteAccount,
  downloadSnapshot,
  failureOf,
  pullRecords,
  pushRecords,
  signOut,
  uploadSnapshot,
} from ".";

const REFRESH = "POST /auth/refresh";
const PULL = "GET /sync/pull";

const server = await startRealServer();
afterAll(server.close);

const expireAccessTokens = () => server.advanceClock(24 * 60 * 60 * 1000);

async function signedIn() {
  const session = await server.signIn(someEmail());
  const network = steeredNetwork(server.url);
  const events = { onRenewed: vi.fn(async () => {}), onLost: vi.fn() };
  const http = createUserHttp(network, session, events);
  const pull = () =>
    pullRecords({}, http).then(
      () => "ok",
      (error) => failureOf(error).kind,
    );
  return { session, network, http, pull, ...events };
}

async function recordWithSnapshot(http, jpeg) {
  const record = measurementOf({ snapshotRef: createHash("sha256").update(jpeg).digest("hex") });
  await pushRecords([record], http);
  return record.id;
}

test("five parallel 401s share one refresh, and all five then succeed", async () => {
  const { network, pull } = await signedIn();
  expireAccessTokens();

  const outcomes = await Promise.all([pull(), pull(), pull(), pull(), pull()]);

  expect(outcomes).toEqual(["ok", "ok", "ok", "ok", "ok"]);
  expect(network.sentTo(REFRESH)).toHaveLength(1);
});

test("a 401 that arrives after the refresh has finished causes no second one", async () => {
  const { network, pull } = await signedIn();
  expireAccessTokens();
  network.onNext(PULL, (_, send) => pull().then(send));

  expect(await pull()).toBe("ok");
  expect(network.sentTo(REFRESH)).toHaveLength(1);
});

test("a request that is refused again after its refresh is not tried a third time", async () => {
  const { network, pull } = await signedIn();
  expireAccessTokens();
  network.onNext(REFRESH, (_, send) => send().finally(expireAccessTokens));

  expect(await pull()).toBe("refused");
  expect(network.sentTo(PULL)).toHaveLength(2);
});

test("a refresh whose answer is lost keeps the sign-in", async () => {
  const { network, pull } = await signedIn();
  expireAccessTokens();
  network.onNext(REFRESH, dropAnswer);

  expect([await pull(), await pull()]).toEqual(["unreachable", "ok"]);
});

test("new tokens that could not be stored are never used, so the stored ones stay valid", async () => {
  const { session, network, pull, onRenewed } = await signedIn();
  onRenewed.mockRejectedValue(new Error("The phone is locked."));
  expireAccessTokens();
  await pull();
  expireAccessTokens();
  await pull();

  const afterRestart = createUserHttp(network, session);

  expect(await pullRecords({}, afterRestart)).toMatchObject({ records: [] });
});

test("a 401 from the refresh ends the sign-in", async () => {
  const { session, network, pull, onLost } = await signedIn();
  await signOut({ refreshToken: session.refreshToken }, createHttp(network));

  await pull();

  expect(onLost.mock.calls).toEqual([["signedOut"]]);
});

test.each([
  ["no connection", dropRequest, "unreachable"],
  ["a time-out", timeOut, "unreachable"],
  ["the server's 500", refuseWith(500, "internal"), "refused"],
  ["a code from a newer server", refuseWith(403, "not_yet_invented"), "refused"],
  ["a proxy's 502", answerWith(502, "<h1>Bad Gateway</h1>"), "unreachable"],
  ["a proxy's 401", answerWith(401, '{"message":"Unauthorized"}'), "unreachable"],
  ["a proxy's 410", answerWith(410, "Gone"), "unreachable"],
  ["a Wi-Fi portal's page", answerWith(200, "<h1>Welcome</h1>"), "unreachable"],
])("a refresh that meets %s fails, but ends no sign-in", async (_, trouble, kind) => {
  const { network, pull, onLost } = await signedIn();
  expireAccessTokens();
  network.onNext(REFRESH, trouble);

  expect(await pull()).toBe(kind);
  expect(onLost).not.toHaveBeenCalled();
});

test("a request that its caller cancels, as a stopping sync does, ends no sign-in", async () => {
  const { http, onLost } = await signedIn();

  await expect(http({ url: "/sync/pull", signal: AbortSignal.abort() })).rejects.toThrow();

  expect(onLost).not.toHaveBeenCalled();
});

test("a phone that was away when its account was deleted learns of it by the refresh", async () => {
  const { http, pull, onLost } = await signedIn();
  await deleteAccount(http);
  expireAccessTokens();

  await pull();

  expect(onLost.mock.calls).toEqual([["accountDeleted"]]);
});

test("a call and its refresh both carry a time-out", async () => {
  const { network, pull } = await signedIn();
  expireAccessTokens();

  await pull();

  const sent = [...network.sentTo(PULL), ...network.sentTo(REFRESH)];
  expect(sent.map((request) => request.timeout)).toEqual([30_000, 30_000, 30_000]);
});

test("a JPEG that is a view into a larger buffer goes up and comes back exactly", async () => {
  const { http } = await signedIn();
  const jpeg = someJpeg();
  const id = await recordWithSnapshot(http, jpeg);

  await uploadSnapshot(id, new Uint8Array([0, 0, ...jpeg, 0]).subarray(2, -1), http);

  expect(await downloadSnapshot(id, http)).toEqual(jpeg);
});

test("a refused download gives the server's reason, though it arrives as bytes", async () => {
  const { http } = await signedIn();
  const id = await recordWithSnapshot(http, someJpeg());

  const failure = await downloadSnapshot(id, http).catch(failureOf);

  expect(failure).toMatchObject({ kind: "refused", code: "not_found" });
});
