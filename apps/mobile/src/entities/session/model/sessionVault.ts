import { Mutex } from "async-mutex";
import type { Tokens } from "@/shared/api";
import type { DeviceServices } from "@/shared/device";

const SESSION_KEY = "session";
const INSTALL_MARKER = "started";

export interface StoredSession extends Tokens {
  user: { id: string; email: string };
  /** The server has deleted the account, and this phone's copy is still to be erased. */
  accountDeleted?: boolean;
}

/** Keeps the session in the secure store. Its calls take effect in the order they were made. */
export function createSessionVault({ secrets, files }: Pick<DeviceServices, "secrets" | "files">) {
  const queue = new Mutex();

  // The iOS keychain can outlive the app. Its files do not.
  async function clearAfterInstall() {
    const folder = files.documents("install");
    if (await folder.uriOf(INSTALL_MARKER)) return;
    await secrets.remove(SESSION_KEY);
    await folder.write(INSTALL_MARKER, Uint8Array.of(1));
  }

  async function read() {
    await clearAfterInstall();
    const json = await secrets.get(SESSION_KEY);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  }

  return {
    read: () => queue.runExclusive(read),
    write: (session: StoredSession) =>
      queue.runExclusive(() => secrets.set(SESSION_KEY, JSON.stringify(session))),
    clear: () => queue.runExclusive(() => secrets.remove(SESSION_KEY)),
  };
}

export type SessionVault = ReturnType<typeof createSessionVault>;
