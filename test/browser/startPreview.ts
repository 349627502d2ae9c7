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

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: "en-US" };

/** The browser preview on the real server, PostgreSQL, mailbox and local sign-in providers. */
export async function startPreview() {
  const browser = await launchChromium();
  const port = await getPort();
  const metroPort = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const metroUrl = `http://127.0.0.1:${metroPort}`;

  const server = await startRealServer({
    withProviders: true,
    settings: { APP_LINKS: `${url}/auth/callback` },
  });
  const gateway = await startPreviewGateway({ port, apiUrl: server.url, metroUrl });
  const metro = concurrently([previewMetroProgram(metroPort)], {
    outputStream: new PassThrough().resume(),
  });
  const metroEnded = Promise.allSettled([metro.result]);
  await untilAnswering(`${metroUrl}/status`);

  /** A newly installed app, in a Chromium profile of its own. */
  async function openPhone(options = {}) {
    const page = await browser.newPage({ ...PHONE, ...options });
    await page.goto(url, { timeout: FIRST_BUNDLE_MS });
    return page;
  }
  const closePhones = () => Promise.all(browser.contexts().map((profile) => profile.close()));

  async function close() {
    await browser.close();
    metro.commands.forEach((command) => command.kill());
    await Promise.all([metroEnded, gateway.close(), server.close()]);
  }

  return { server, openPhone, closePhones, close };
}
