import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MailDev } from "maildev";

const HOST = "127.0.0.1";

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A local SMTP server that keeps what it is sent. It has a web page if given a port for one. */
export async function startMailbox({
  smtpPort = 0,
  webPort,
}: { smtpPort?: number; webPort?: number } = {}) {
  const mailDirectory = await mkdtemp(join(tmpdir(), "cubeslip-mail-"));
  const maildev = new MailDev({
    ip: HOST,
    smtp: smtpPort,
    webIp: HOST,
    web: webPort,
    disableWeb: webPort === undefined,
    mailDirectory,
    silent: true,
  });
  const { smtp, api } = await maildev.start();

  async function emailsTo(address: string) {
    const emails = await smtp.getAllEmails();
    return emails.filter(({ to }) => to.some((recipient) => recipient.address === address));
  }

  return {
    /** The server settings that send mail here. */
    settings: {
      SMTP_URL: `smtp://${HOST}:${smtp.getPort()}`,
      MAIL_FROM: "Cubeslip <sign-in@cubeslip.test>",
    },
    webUrl: api && `http://${HOST}:${api.getAddress()?.port}`,
    emailsTo,

    /** The sign-in code in the newest email to an address. */
    async lastCode(address: string): Promise<string> {
      const code = (await emailsTo(address)).at(-1)?.text?.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code has been emailed to ${address}.`);
      return code;
    },

    async close(): Promise<void> {
      await maildev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
