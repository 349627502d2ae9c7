import { afterAll, expect, test } from "vitest";
import { startRealServer } from "../../../../../test/support/realServer.ts";
import { databaseText } from "../../../test/inspect.ts";
import { call, newPhone, phoneWith } from "../../../test/phone.ts";
import { DAY_MS, MINUTE_MS } from "../../time.ts";

const server = await startRealServer();
afterAll(server.close);

const refresh = ({ refreshToken }) => call(server, "POST /auth/refresh", { refreshToken });
const signOut = ({ refreshToken }) => call(server, "POST /auth/sign-out", { refreshToken });
const pullStatus = async (session) =>
  (await phoneWith(server, session).send("GET /sync/pull")).status;

test("an access token expires after 15 minutes", async () => {
  const phone = await newPhone(server);
  server.advanceClock(15 * MINUTE_MS);

  expect(await pullStatus(phone)).toBe(401);
});

test("a phone that was away for months gets a working access token", async () => {
  const phone = await newPhone(server);
  server.advanceClock(300 * DAY_MS);

  expect(await pullStatus((await refresh(phone)).body)).toBe(200);
});

test("a session ends after a year without use", async () => {
  const phone = await newPhone(server);
  server.advanceClock(365 * DAY_MS);

  expect((await refresh(phone)).status).toBe(401);
});

test("parallel refreshes all get the same successor", async () => {
  const phone = await newPhone(server);

  const answers = await Promise.all(Array.from({ length: 5 }, () => refresh(phone)));

  expect([...new Set(answers.map(({ body }) => body.refreshToken))]).toEqual([expect.any(String)]);
});

test("a refresh whose answer was lost can be repeated days later", async () => {
  const phone = await newPhone(server);
  await refresh(phone);
  server.advanceClock(3 * DAY_MS);

  const { body: successor } = await refresh(phone);

  expect((await refresh(successor)).status).toBe(200);
});

test("a refresh token stops working once its successor is used", async () => {
  const phone = await newPhone(server);
  await refresh((await refresh(phone)).body);

  expect((await refresh(phone)).status).toBe(401);
});

test.each(["", "nonsense", "\0.\0"])("the refresh token %j answers 401", async (refreshToken) => {
  expect((await refresh({ refreshToken })).status).toBe(401);
});

test("the database holds no refresh token", async () => {
  const phone = await newPhone(server);
  const { body: successor } = await refresh(phone);
  const secrets = [phone, successor].map(({ refreshToken }) => refreshToken.split(".")[1]);

  expect(await databaseText(server)).not.toMatch(new RegExp(secrets.join("|")));
});

test("signing out revokes the refresh token", async () => {
  const phone = await newPhone(server);
  await signOut(phone);

  expect((await refresh(phone)).status).toBe(401);
});

test("signing out revokes the access token at once", async () => {
  const phone = await newPhone(server);
  await signOut(phone);

  expect(await pullStatus(phone)).toBe(401);
});

test("signing out also revokes a successor that never reached the phone", async () => {
  const phone = await newPhone(server);
  const { body: successor } = await refresh(phone);
  await signOut(phone);

  expect((await refresh(successor)).status).toBe(401);
});

test("signing out leaves the user's other phones signed in", async () => {
  const phone = await newPhone(server);
  await signOut(await newPhone(server, phone.user.email));

  expect(await pullStatus(phone)).toBe(200);
});
