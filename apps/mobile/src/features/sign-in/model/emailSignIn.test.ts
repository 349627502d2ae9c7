import { afterAll, expect, test, vi } from "vitest";
import { accountPhone, someEmail } from "../../../../../../test/support/accountPhone.ts";
import { startRealServer } from "../../../../../../test/support/realServer.ts";
import { dropAnswer, dropRequest } from "../../../../../../test/support/steeredNetwork.ts";

const START = "POST /auth/start";
const VERIFY = "POST /auth/verify";

const server = await startRealServer();
afterAll(server.close);

const otherThan = (code) => (code === "000000" ? "111111" : "000000");

async function withEmailTyped() {
  const run = await accountPhone(server.url).start();
  const email = someEmail();
  run.signIn.typeEmail(email);
  return { ...run, email };
}

async function withCodeSent() {
  const run = await withEmailTyped();
  await run.signIn.sendCode();
  return { ...run, code: await server.lastCode(run.email) };
}

test("an address in capitals and with stray spaces signs in to the same account", async () => {
  const { signIn, app, email } = await withEmailTyped();
  signIn.typeEmail(` ${email.toUpperCase()} `);

  await signIn.sendCode();
  await signIn.typeCode(await server.lastCode(email));

  expect(app().session.user.email).toBe(email);
});

test("text that is no address gets its error at the field", async () => {
  const { signIn, form } = await withEmailTyped();
  signIn.typeEmail("dock@");

  await signIn.sendCode();

  expect(form().fieldError).toBe("Enter an email address like name@company.com.");
});

test("a double tap sends one code", async () => {
  const { phone, signIn } = await withEmailTyped();

  await Promise.all([signIn.sendCode(), signIn.sendCode()]);

  expect(phone.network.sentTo(START)).toHaveLength(1);
});

test("a tap on Sign in just after the sixth digit spends no second try", async () => {
  const { phone, signIn, code } = await withCodeSent();

  await Promise.all([signIn.typeCode(code), signIn.submitCode()]);

  expect(phone.network.sentTo(VERIFY)).toHaveLength(1);
});

test("five digits are not sent by themselves", async () => {
  const { phone, signIn } = await withCodeSent();

  await signIn.typeCode("12345");

  expect(phone.network.sentTo(VERIFY)).toEqual([]);
});

test("a code pasted after a wrong one replaces it", async () => {
  const { signIn, app, email, code } = await withCodeSent();
  await signIn.typeCode(otherThan(code));

  await signIn.typeCode(otherThan(code) + code);

  expect(app().session.user.email).toBe(email);
});

test("someone who goes back and asks again within the minute can still use their code", async () => {
  const { signIn, app, form, email, code } = await withCodeSent();
  signIn.changeEmail();
  await signIn.sendCode();
  expect(form().step).toBe("code");

  await signIn.typeCode(code);

  expect(app().session.user.email).toBe(email);
});

test("when the email went out but the answer was lost, Retry leads to the code field", async () => {
  const { phone, signIn, form } = await withEmailTyped();
  phone.network.onNext(START, dropAnswer);
  await signIn.sendCode();

  await form().problem.retry();

  expect(form().step).toBe("code");
});

test("a code older than ten minutes says to ask for a new one", async () => {
  const { signIn, form, code } = await withCodeSent();
  server.advanceClock(11 * 60 * 1000);

  await signIn.typeCode(code);

  expect(form().fieldError).toBe("This code is no longer valid. Ask for a new one.");
});

test("a code typed without a connection is kept for Retry", async () => {
  const { phone, signIn, app, form, email, code } = await withCodeSent();
  phone.network.onNext(VERIFY, dropRequest);
  await signIn.typeCode(code);

  await form().problem.retry();

  expect(app().session.user.email).toBe(email);
});

test("a mail relay that is down says that sign-in is unavailable", async () => {
  const { signIn, form } = await withEmailTyped();
  vi.spyOn(server.backend.mailer, "sendMail").mockRejectedValueOnce(new Error("No relay."));

  await signIn.sendCode();

  expect(form().problem.title).toMatch(/^Sign-in is unavailable/);
});
