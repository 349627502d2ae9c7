import { createTransport } from "nodemailer";
import { z } from "zod";
import { SECOND_MS } from "../../time.ts";

// A person is waiting, so a silent relay must fail before the phone gives up on the request.
const RELAY_TIMEOUT_MS = 8 * SECOND_MS;

const THIS_MACHINE = ["localhost", "127.0.0.1", "[::1]"];

// A lasting "no" to the recipient. Statuses 530 and 5.7.x are about our right to use the relay.
const refusedAddress = z.object({
  command: z.literal("RCPT TO"),
  response: z.string().regex(/^5[05]\d(?!.5\.7\.)/),
});

export interface Mailer {
  sendMail(mail: { to: string; subject: string; text: string; html: string }): Promise<unknown>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      ...tlsRulesFor(smtpUrl),
      dnsTimeout: RELAY_TIMEOUT_MS,
      connectionTimeout: RELAY_TIMEOUT_MS,
      greetingTimeout: RELAY_TIMEOUT_MS,
      socketTimeout: RELAY_TIMEOUT_MS,
    },
    { from },
  );
}

/** A password never crosses a network bare. A relay on this machine may sign its own certificate. */
export function tlsRulesFor(smtpUrl: string) {
  const { hostname, password } = new URL(smtpUrl);
  const isRemote = !THIS_MACHINE.includes(hostname);
  return { requireTLS: isRemote && password !== "", tls: { rejectUnauthorized: isRemote } };
}

/** Whether `sendMail` failed because of the address, so that trying again cannot help. */
export function isAddressRefused(error: unknown): boolean {
  return refusedAddress.safeParse(error).success;
}
