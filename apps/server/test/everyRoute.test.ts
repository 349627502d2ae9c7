import { INITIAL_DEFAULTS } from "@cubeslip/freight";
import { afterAll, describe, expect, test } from "vitest";
import { startRealServer } from "../../../test/support/realServer.ts";
import openApi from "../openapi.json";
import { call, newPhone } from "./phone.ts";
import { APP_LINK, signInAtProvider } from "./providerBrowser.ts";
import { aPallet, aSnapshot, edited } from "./samples.ts";

const server = await startRealServer({ withProviders: true });
afterAll(server.close);

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({
    operationId,
    path,
    route: `${method.toUpperCase()} ${path}`,
  })),
);

const needsToken = ({ path }) => path !== "/health" && !path.startsWith("/auth/");

describe.each(operations.filter(needsToken))("$route", ({ route }) => {
  const filledRoute = route.replace("{measurementId}", aPallet().id);

  test("refuses a missing token", async () => {
    expect((await call(server, filledRoute)).status).toBe(401);
  });

  test("refuses one account's token under another's signature", async () => {
    const [header, claims] = (await newPhone(server)).accessToken.split(".");
    const [, , signature] = (await newPhone(server)).accessToken.split(".");
    const authorization = `Bearer ${header}.${claims}.${signature}`;

    expect((await call(server, filledRoute, undefined, { authorization })).status).toBe(401);
  });

  test("tells a deleted account's phone so", async () => {
    const phone = await newPhone(server);
    await phone.send("DELETE /account");

    expect((await phone.send(filledRoute)).status).toBe(410);
  });
});

const redeem = ({ code, codeVerifier }) =>
  call(server, "POST /auth/redeem", { code, codeVerifier });

const underOwnersId = (stranger, owner) => ({
  refreshToken: stranger.refreshToken.replace(stranger.user.id, owner.user.id),
});

/** For each route, the nearest that a stranger's phone can get to the owner's data. */
const ATTEMPTS = {
  checkHealth: (stranger) => stranger.send("GET /health"),
  listProviders: (stranger) => stranger.send("GET /auth/providers"),
  startSignIn: (stranger, owner) => stranger.send("POST /auth/start", { email: owner.user.email }),
  async verifySignIn(stranger, owner) {
    await stranger.send("POST /auth/start", { email: stranger.user.email });
    const code = await server.lastCode(stranger.user.email);
    return stranger.send("POST /auth/verify", { email: owner.user.email, code });
  },
  visitProvider(stranger, owner) {
    const query = `returnTo=${APP_LINK}&codeChallenge=${"c".repeat(43)}&userId=${owner.user.id}`;
    return stranger.send(`GET /auth/google/start?${query}`);
  },
  // The providers give the owner's email, but not as verified.
  returnFromProvider: (_, { user }) =>
    signInAtProvider(server, "google", { email: user.email }).then(redeem),
  returnFromProviderByPost: (_, { user }) =>
    signInAtProvider(server, "apple", { email: user.email }).then(redeem),
  async redeemSignIn(_, { user }) {
    const { code } = await signInAtProvider(server, "google", {
      email: user.email,
      verified: "on",
    });
    return redeem({ code, codeVerifier: "v".repeat(43) });
  },
  refreshSession: (stranger, owner) =>
    stranger.send("POST /auth/refresh", underOwnersId(stranger, owner)),
  signOut: (stranger, owner) =>
    stranger.send("POST /auth/sign-out", underOwnersId(stranger, owner)),
  pushRecords: (stranger, owner, record) =>
    stranger.push({ ...edited(record, { deleted: true }), userId: owner.user.id }),
  pullRecords: (stranger, owner) => stranger.send(`GET /sync/pull?userId=${owner.user.id}`),
  async uploadSnapshot(stranger, _, record) {
    const { jpeg, snapshotRef } = aSnapshot();
    await stranger.push(edited(record, { snapshotRef }));
    return stranger.send(`PUT /media/${record.id}`, jpeg);
  },
  async downloadSnapshot(stranger, _, record) {
    await stranger.push(record);
    return stranger.send(`GET /media/${record.id}`);
  },
  saveDefaults: (stranger, owner, { updatedAt }) =>
    stranger.send("PUT /account/defaults", { ...INITIAL_DEFAULTS, updatedAt, id: owner.user.id }),
  deleteAccount: (stranger, owner) => stranger.send(`DELETE /account?userId=${owner.user.id}`),
};

async function dataOf(owner, record) {
  return [await owner.pull(), (await owner.send(`GET /media/${record.id}`)).body];
}

describe.each(operations)("$route", ({ operationId }) => {
  const attempt = async (owner, record) =>
    ATTEMPTS[operationId](await newPhone(server), owner, record);

  test("shows a stranger nothing of another account", async () => {
    const owner = await newPhone(server);
    const { record } = await owner.scan();
    const ownersData = new RegExp([owner.user.id, owner.user.email, record.snapshotRef].join("|"));

    expect(JSON.stringify(await attempt(owner, record))).not.toMatch(ownersData);
  });

  test("lets a stranger change nothing of another account", async () => {
    const owner = await newPhone(server);
    const { record } = await owner.scan();
    const before = await dataOf(owner, record);

    await attempt(owner, record);

    expect(await dataOf(owner, record)).toEqual(before);
  });
});
