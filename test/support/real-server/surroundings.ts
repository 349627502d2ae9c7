import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dropDatabase, ensureDatabase, urlOfDatabase } from "../../../dev/database.ts";
import { startMailRelay } from "./mailRelay.ts";

export type Environment = Record<string, string>;
export type Surroundings = Awaited<ReturnType<typeof createSurroundings>>;

/** A fresh database, media folder and mailbox, with the settings that point a server at them. */
export async function createSurroundings(overrides: Environment = {}) {
  const databaseName = `cubeslip_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = await ensureDatabase(urlOfDatabase(databaseName));
  const mediaDir = await mkdtemp(join(tmpdir(), "cubeslip-media-"));
  const mailbox = await startMailRelay();

  return {
    mediaDir,
    mailbox,
    settings: {
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDir,
      SMTP_URL: mailbox.url,
      MAIL_FROM: "Cubeslip <sign-in@cubeslip.test>",
      TOKEN_SECRET: randomBytes(32).toString("hex"),
      PUBLIC_URL: "https://api.cubeslip.test",
      HOST: "127.0.0.1",
      // The system picks the port as the server binds it, so that nothing can take it first.
      PORT: "0",
      LOG_LEVEL: "silent",
      ...overrides,
    },
    async close(): Promise<void> {
      await Promise.all([
        mailbox.close(),
        rm(mediaDir, { recursive: true }),
        dropDatabase(databaseUrl),
      ]);
    },
  };
}
