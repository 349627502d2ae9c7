import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { concurrently } from "concurrently";
import getPort from "get-port";
import { runProgram } from "../apps/server/src/runProgram.ts";
import { claimPort, lanAddress } from "./addresses.ts";
import { ensureDatabase } from "./database.ts";
import { DEMO_EMAIL, fillDemoAccount } from "./demoAccount.ts";
import { startMailbox } from "./mailbox.ts";
import { startPreviewGateway } from "./previewGateway.ts";
import { apiProgram, phoneMetroProgram, previewMetroProgram } from "./programs.ts";
import { untilAnswering } from "./untilAnswering.ts";

const DATA_FOLDER = join(import.meta.dirname, ".data");

/** Made once and kept, so that a restart signs nobody out. */
function tokenSecret(): string {
  const path = join(DATA_FOLDER, "token-secret");
  mkdirSync(DATA_FOLDER, { recursive: true });
  if (!existsSync(path)) writeFileSync(path, randomBytes(32).toString("hex"));
  return readFileSync(path, "utf8");
}

await runProgram(async () => {
  const databaseUrl = await ensureDatabase();
  const apiPort = await claimPort("API_PORT");
  const mailboxPort = await claimPort("MAILBOX_PORT");
  const metroPort = await claimPort("METRO_PORT");
  const previewPort = await claimPort("PREVIEW_PORT");

  const host = lanAddress();
  const publicUrl = `http://${host}:${apiPort}`;
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const previewOrigins = [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`];
  const appLinks = ["cubeslip-dev:/", ...previewOrigins].map((origin) => `${origin}/auth/callback`);

  // Imported only now, since it prints a notice that would bury the one-line errors above.
  const { startSignInProviders } = await import("./sign-in-provider/startSignInProviders.ts");
  const providers = await startSignInProviders({ publicUrl, host });
  const mailbox = await startMailbox({ webPort: mailboxPort });
  // Picked after those have their ports, or one of them could be given this one.
  const previewMetroPort = await getPort();
  const metroUrl = `http://127.0.0.1:${previewMetroPort}`;
  const gateway = await startPreviewGateway({ port: previewPort, apiUrl, metroUrl });

  const programs = concurrently(
    [
      apiProgram({
        ...mailbox.settings,
        ...providers.settings,
        DATABASE_URL: databaseUrl,
        MEDIA_DIR: join(DATA_FOLDER, "media"),
        TOKEN_SECRET: tokenSecret(),
        PUBLIC_URL: publicUrl,
        APP_LINKS: appLinks.join(),
        HOST: "0.0.0.0",
        PORT: String(apiPort),
        LOG_LEVEL: "warn",
      }),
      phoneMetroProgram(metroPort, host, publicUrl),
      previewMetroProgram(previewMetroPort),
    ],
    { killOthersOn: ["success", "failure"] },
  );

  async function announce() {
    await Promise.all([untilAnswering(`${apiUrl}/health`), untilAnswering(`${metroUrl}/status`)]);
    await fillDemoAccount({ apiUrl, databaseUrl, mailbox });
    console.log(`
Cubeslip is running. Ctrl-C stops it.

  Browser preview   ${previewOrigins[0]}
  Mailbox           ${mailbox.webUrl}
  API               ${publicUrl}
  Metro for phones  http://${host}:${metroPort}

Sign in with any email address and read its code in the mailbox. ${DEMO_EMAIL} has sample records.
`);
  }
  announce().catch(console.error);

  // A program that fails has printed its own reason.
  await programs.result.catch(() => (process.exitCode = 1));
  await Promise.all([gateway.close(), mailbox.close(), providers.close()]);
});
