import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MailDev } from "maildev";

const HOST = "127.0.0.1";

/** A local SMTP server that keeps what it is sent, and shows it on a web page. */
export async function startMailbox({ webPort }: { webPort: number }) {
  const mailDirectory = await mkdtemp(join(tmpdir(), "cubeslip-mail-"));
  const maildev = new MailDev({
    ip: HOST,
    smtp: 0,
    webIp: HOST,
    web: webPort,
    mailDirectory,
    silent: true,
  });
  const { smtp } = await maildev.start();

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
    webUrl: `http://${HOST}:${webPort}`,
    emailsTo,
    async close(): Promise<void> {
      await maildev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
