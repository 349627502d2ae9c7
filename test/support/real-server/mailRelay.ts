import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

/** An SMTP server that keeps what it is sent. Unlike the mailbox in dev/, it loads at once. */
export async function startMailRelay(options: SMTPServerOptions = {}) {
  const inboxes = new Map<string, ParsedMail[]>();
  const inboxOf = (address: string) => inboxes.get(address) ?? [];

  const relay = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    logger: false,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((email) => {
        for (const { address } of envelope.rcptTo)
          inboxes.set(address, [...inboxOf(address), email]);
        done();
      }, done);
    },
    ...options,
  });
  const listener = relay.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emailsTo: async (address: string) => inboxOf(address),
    close: () => new Promise<void>((resolve) => relay.close(resolve)),
  };
}
