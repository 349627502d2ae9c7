import { PassThrough } from "node:stream";
import { concurrently } from "concurrently";
import getPort from "get-port";
import { launchChromium } from "../../dev/chromium.ts";
import { startPreviewGateway } from "../../dev/previewGateway.ts";
import { previewMetroProgram } from "../../dev/programs.ts";
import { untilAnswering } from "../../dev/untilAnswering.ts";
import { startRealServer } from "../support/realServer.ts";

/** On an empty cache, Metro takes minutes on a small machine. */
export const FIRST_BUNDLE_MS = 600_000;
/** The first sign-in waits for Metro too, which bundles SQLite's worker only then. */
const STEP_MS = 120_000;

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: "en-US" };

/** The browser preview on the real server, PostgreSQL, mailbox and local sign-in providers. */
export async function startPreview() {
  const browser = await launchChromium();
  // Metro's port is picked before it is bound, so nothing else starts to listen in between.
  const metro = await startMetro();
  const server = await startRealServer({ withProviders: true });
  const gateway = await startPreviewGateway({ port: 0, apiUrl: server.url, metroUrl: metro.url });
  server.backend.appLinks = [`${gateway.url}/auth/callback`];

  /** A newly installed app, in a Chromium profile of its own. */
  async function openPhone(options = {}) {
    const page = await browser.newPage({ ...PHONE, ...options });
    page.context().setDefaultTimeout(STEP_MS);
    await page.goto(gateway.url, { timeout: FIRST_BUNDLE_MS });
    return page;
  }
  const closePhones = () => Promise.all(browser.contexts().map((profile) => profile.close()));

  async function close() {
    await browser.close();
    await Promise.all([metro.close(), gateway.close(), server.close()]);
  }

  return { server, openPhone, closePhones, close };
}

async function startMetro() {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const { commands, result } = concurrently([previewMetroProgram(port)], {
    outputStream: new PassThrough().resume(),
  });
  const ended = Promise.allSettled([result]);
  await untilAnswering(`${url}/status`);

  async function close() {
    commands.forEach((command) => command.kill());
    await ended;
  }
  return { url, close };
}
