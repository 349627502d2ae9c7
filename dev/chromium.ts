import { chromium, type Browser } from "playwright-core";
import which from "which";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

/** Starts the computer's own Chromium, headless. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return chromium.launch({ executablePath });
}
