import { configuredProviders } from "../../apps/server/src/auth/social/configuredProviders.ts";
import type { Backend } from "../../apps/server/src/backend.ts";
import { cleanUp } from "../../apps/server/src/cleanUp.ts";
import { readSettings } from "../../apps/server/src/settings.ts";
import { startServer } from "../../apps/server/src/startServer.ts";
import { forgetSignInLimits, lastCode, signInByEmail } from "../../dev/runningServer.ts";
import { startServerProcess, type ServerProcess } from "./real-server/serverProcess.ts";
import {
  createSurroundings,
  type Environment,
  type Surroundings,
} from "./real-server/surroundings.ts";

// Several test files run at once, and PostgreSQL takes 100 connections by default.
const FEW_CONNECTIONS = { DATABASE_CONNECTIONS: "4" };

interface Options {
  /** Server settings to add or replace. */
  settings?: Environment;
  /** Also starts the local stand-ins for Google and Apple. */
  withProviders?: boolean;
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

/** The real server in this process, on a database, media folder and mailbox of its own. */
export async function startRealServer({ settings, withProviders }: Options = {}) {
  const surroundings = await createSurroundings({ ...FEW_CONNECTIONS, ...settings });
  // The clock stands still, so that nothing expires sooner or later on a slow machine.
  let nowMs = Date.now();
  const { url, api, stop } = await startServer(
    readSettings(surroundings.settings),
    () => new Date(nowMs),
  );
  surroundings.settings.PUBLIC_URL = url;
  const providers = withProviders ? await addProviders(api.backend, surroundings) : null;

  return {
    ...surroundings,
    ...signInSteps(surroundings, url),
    url,
    providers,
    backend: api.backend,
    db: api.backend.db,
    /** Moves the server's clock on: tokens and codes expire, limits lapse, purges fall due. */
    advanceClock(ms: number): void {
      nowMs += ms;
    },
    /** Runs the hourly clean-up now. */
    cleanUp: () => cleanUp(api.backend, api.log),
    async close(): Promise<void> {
      await Promise.all([stop(), providers?.close()]);
      await surroundings.close();
    },
  };
}

/** The same as a child process, for benchmarks. */
export async function spawnRealServer() {
  const surroundings = await createSurroundings();
  const processes: ServerProcess[] = [];

  /** Starts one more process on the same database and media folder. */
  async function startProcess() {
    const started = await startServerProcess(surroundings.settings);
    processes.push(started);
    return started;
  }
  const { url } = await startProcess();

  return {
    ...surroundings,
    ...signInSteps(surroundings, url),
    url,
    processes,
    startProcess,
    async close(): Promise<void> {
      await Promise.all(processes.map((each) => each.stop()));
      await surroundings.close();
    },
  };
}

function signInSteps({ settings, mailbox }: Surroundings, apiUrl: string) {
  const server = { apiUrl, databaseUrl: settings.DATABASE_URL, mailbox };
  return {
    signIn: (email: string) => signInByEmail(server, email),
    lastCode: (email: string) => lastCode(server, email),
    forgetSignInLimits: () => forgetSignInLimits(server),
  };
}

// They need the server's address, so they join once it listens.
async function addProviders(backend: Backend, { settings }: Surroundings) {
  // Imported late, since few tests need it and it is slow to load.
  const { startSignInProviders } =
    await import("../../dev/sign-in-provider/startSignInProviders.ts");
  const providers = await startSignInProviders({ publicUrl: settings.PUBLIC_URL });
  backend.providers = configuredProviders(readSettings({ ...settings, ...providers.settings }));
  return providers;
}
