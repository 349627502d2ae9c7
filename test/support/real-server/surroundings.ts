import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Pool } from "pg";
import { dropDatabase, ensureDatabase, urlOfDatabase } from "../../../dev/database.ts";
import { startMailbox } from "../../../dev/mailbox.ts";

export type Environment = Record<string, string>;
export type Surroundings = Awaited<ReturnType<typeof createSurroundings>>;

/** A fresh database, media folder and mailbox, with the settings that point a server at them. */
export async function createSurroundings(overrides: Environment) {
  const databaseName = `cubeslip_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = await ensureDatabase(urlOfDatabase(databaseName));
  const db = new Pool({ connectionString: databaseUrl }).on("error", () => {});
  const mediaDir = await mkdtemp(join(tmpdir(), "cubeslip-media-"));
  const mailbox = await startMailbox();
  const port = overrides.PORT ?? (await freePort());

  return {
    db,
    mediaDir,
    mailbox,
    settings: {
      ...mailbox.settings,
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDir,
      TOKEN_SECRET: randomBytes(32).toString("hex"),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      HOST: "127.0.0.1",
      PORT: port,
      LOG_LEVEL: "silent",
      ...overrides,
    },
    async close(): Promise<void> {
      await Promise.all([db.end(), mailbox.close(), rm(mediaDir, { recursive: true })]);
      await dropDatabase(databaseUrl);
    },
  };
}

async function freePort(): Promise<string> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return String(port);
}
