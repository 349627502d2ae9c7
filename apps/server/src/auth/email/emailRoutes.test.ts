import { afterAll, expect, test } from "vitest";
import { startRealServer } from "../../../../../test/support/realServer.ts";
import { call } from "../../../test/phone.ts";
import { anEmail } from "../../../test/samples.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time.ts";
import { emailedCodeSchema } from "./emailSchemas.ts";

const server = await startRealServer();
afterAll(server.close);

const start = (email) => call(server, "POST /auth/start", { email });
const verify = (email, code) => call(server, "POST /auth/verify", { email, code });
const otherThan = (code) => (code === "000000" ? "111111" : "000000");
const atOnce = (count, act) => Promise.all(Array.from({ length: count }, act));

async function askForCode(email = anEmail()) {
  await start(email);
  return { email, code: await server.lastCode(email) };
}

async function askAgain(email) {
  server.advanceClock(MINUTE_MS);
  return (await askForCode(email)).code;
}

async function guessWrong20Times(email) {
  for (let round = 0; round < 4; round++) {
    const code = await askAgain(email);
    await atOnce(5, () => verify(email, otherThan(code)));
  }
}

test("the emailed code signs a new user in", async () => {
  const { email, code } = await askForCode();

  expect((await verify(email, code)).body).toMatchObject({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: { email, defaultLengthUnit: "in" },
  });
});

test("the email gives the code in its subject, its text and its HTML", async () => {
  const { email, code } = await askForCode();
  const withCode = expect.stringContaining(code);

  expect(await server.mailbox.emailsTo(email)).toMatchObject([
    { subject: withCode, text: withCode, html: withCode },
  ]);
});

test("an address is the same in any letter case and with stray spaces", async () => {
  const { user } = await server.signIn("bay.four@cubeslip.test");
  server.advanceClock(MINUTE_MS);
  await start(" Bay. Four@Cubeslip.TEST\u00a0");

  const answer = await verify("\u200bBAY.FOUR@cubeslip.test\n", await server.lastCode(user.email));

  expect(answer.body.user.id).toBe(user.id);
});

test.each([
  "",
  "dock",
  "dock@cubeslip",
  "a@cubeslip.test, b@cubeslip.test",
  "a\0@cubeslip.test",
  7,
])("%j is refused as an address, in words for a person", async (email) => {
  expect(await start(email)).toMatchObject({
    status: 400,
    body: { message: "Enter an email address like name@company.com." },
  });
});

test("a code may be pasted with spaces", async () => {
  const { email, code } = await askForCode();

  expect((await verify(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
});

test("a code sent as a number keeps its leading zeros", () => {
  expect(emailedCodeSchema.parse(4207)).toBe("004207");
});

test.each(["shipping&receiving@cubeslip.test", "o'neil+dock/4@cubeslip.test"])(
  "%s can sign in",
  async (email) => {
    expect((await server.signIn(email)).user.email).toBe(email);
  },
);

test("a known and an unknown email get the same answer", async () => {
  const { user } = await server.signIn(anEmail());
  server.advanceClock(MINUTE_MS);

  expect((await start(user.email)).body).toEqual((await start(anEmail())).body);
});

test("a code works once, even when it is sent several times at once", async () => {
  const { email, code } = await askForCode();

  const answers = await atOnce(4, () => verify(email, code));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test.each([
  [9, 200],
  [10, 400],
])("after %i minutes a code answers %i", async (minutes, status) => {
  const { email, code } = await askForCode();
  server.advanceClock(minutes * MINUTE_MS);

  expect((await verify(email, code)).status).toBe(status);
});

test("the database holds no code", async () => {
  const { email, code } = await askForCode();

  const { rows } = await server.db.query("SELECT * FROM email_codes WHERE email = $1", [email]);

  expect(Object.values(rows[0])).not.toContain(code);
});

test("of 100 guesses at once, only five are compared", async () => {
  const { email, code } = await askForCode();

  const answers = await atOnce(100, () => verify(email, otherThan(code)));

  expect(answers.filter(({ body }) => body.code === "wrong_code")).toHaveLength(5);
});

test("after five wrong guesses the right code no longer works", async () => {
  const { email, code } = await askForCode();
  await atOnce(5, () => verify(email, otherThan(code)));

  expect((await verify(email, code)).body.code).toBe("code_expired");
});

test("20 wrong guesses lock an email, whatever codes are sent after them", async () => {
  const email = anEmail();
  await guessWrong20Times(email);

  expect((await verify(email, await askAgain(email))).status).toBe(429);
});

test("a locked email can sign in the next day", async () => {
  const email = anEmail();
  await guessWrong20Times(email);
  server.advanceClock(DAY_MS);

  expect((await verify(email, await askAgain(email))).status).toBe(200);
});

test("a resend replaces the code", async () => {
  const { email, code } = await askForCode();
  // One new code in a million has the old one's digits.
  let newest = code;
  while (newest === code) newest = await askAgain(email);

  expect((await verify(email, code)).body.code).toBe("wrong_code");
});

test("a resend within a minute is refused with the time to wait", async () => {
  const { email } = await askForCode();

  expect(await start(email)).toMatchObject({
    status: 429,
    headers: { "retry-after": expect.stringMatching(/^\d+$/) },
    body: { message: "A code was just sent. Try again in a minute." },
  });
});

test("an email gets five codes an hour", async () => {
  const email = anEmail();
  const statuses = [];
  for (const waitMs of [...Array(6).fill(MINUTE_MS), HOUR_MS]) {
    server.advanceClock(waitMs);
    statuses.push((await start(email)).status);
  }

  expect(statuses).toEqual([200, 200, 200, 200, 200, 429, 200]);
});

test("impatient resends do not use up the hour's codes", async () => {
  const { email } = await askForCode();
  await atOnce(10, () => start(email));
  server.advanceClock(MINUTE_MS);

  expect((await start(email)).status).toBe(200);
});
