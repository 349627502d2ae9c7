import { createTransport } from "nodemailer";
import { SECOND_MS } from "../../time.ts";

// A person is waiting, so a silent relay must fail before the phone gives up on the request.
const RELAY_TIMEOUT_MS = 8 * SECOND_MS;

export interface Mailer {
  sendMail(mail: { to: string; subject: string; text: string; html: string }): Promise<unknown>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      dnsTimeout: RELAY_TIMEOUT_MS,
      connectionTimeout: RELAY_TIMEOUT_MS,
      greetingTimeout: RELAY_TIMEOUT_MS,
      socketTimeout: RELAY_TIMEOUT_MS,
    },
    { from },
  );
}
