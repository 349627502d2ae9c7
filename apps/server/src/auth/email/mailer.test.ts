import { afterAll, expect, onTestFinished, test } from "vitest";
import { startMailRelay } from "../../../../../test/support/real-server/mailRelay.ts";
import { startRealServer } from "../../../../../test/support/realServer.ts";
import { call } from "../../../test/phone.ts";
import { anEmail } from "../../../test/samples.ts";
import { createMailer, tlsRulesFor } from "./mailer.ts";

const server = await startRealServer();
afterAll(server.close);

const askForCode = (email = anEmail()) => call(server, "POST /auth/start", { email });
const smtpRefusal = (responseCode, text) => Object.assign(new Error(text), { responseCode });

async function sendThroughRelay(options, query = "") {
  const relay = await startMailRelay(options);
  onTestFinished(relay.close);
  server.backend.mailer = createMailer(relay.url + query, server.settings.MAIL_FROM);
}

test("a relay that is down makes sign-in unavailable, and Retry is not held back", async () => {
  await sendThroughRelay({ onConnect: (_, answer) => answer(smtpRefusal(421, "Shutting down")) });
  const email = anEmail();

  expect([(await askForCode(email)).status, (await askForCode(email)).status]).toEqual([503, 503]);
});

test.each([
  [550, "5.1.1 User unknown", "invalid_request"],
  [553, "No such domain", "invalid_request"],
  [554, "5.7.1 Relay access denied", "unavailable"],
  [530, "Authentication required", "unavailable"],
  [451, "4.3.0 Try again later", "unavailable"],
])("a relay that answers the address with %i %s gives %s", async (status, text, code) => {
  await sendThroughRelay({ onRcptTo: (_to, _, answer) => answer(smtpRefusal(status, text)) });

  expect((await askForCode()).body.code).toBe(code);
});

test("a relay on this machine may offer STARTTLS with a certificate that it signed", async () => {
  await sendThroughRelay({ disabledCommands: [] });

  expect((await askForCode()).status).toBe(200);
});

test("the relay's address can insist on TLS", async () => {
  await sendThroughRelay({}, "?requireTLS=true");

  expect((await askForCode()).status).toBe(503);
});

test("a password goes to another machine only over verified TLS", () => {
  expect(tlsRulesFor("smtp://user:password@mail.cubeslip.test:587")).toEqual({
    requireTLS: true,
    tls: { rejectUnauthorized: true },
  });
});
