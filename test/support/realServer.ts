import { sessionSchema } from "../../apps/server/src/auth/session/sessionSchema.ts";
import { cleanUp } from "../../apps/server/src/cleanUp.ts";
import { readSettings } from "../../apps/server/src/settings.ts";
import { startServer } from "../../apps/server/src/startServer.ts";
import { startServerProcess, type ServerProcess } from "./real-server/serverProcess.ts";
import {
  createSurroundings,
  type Environment,
  type Surroundings,
} from "./real-server/surroundings.ts";

interface Options {
  /** Server settings to add or replace. */
  settings?: Environment;
  /** Also starts the local stand-ins for Google and Apple. */
  withProviders?: boolean;
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

/** The real server in this process, on a database, media folder and mailbox of its own. */
export async function startRealServer({ settings = {}, withProviders = false }: Options = {}) {
  const surroundings = await createSurroundings(settings);
  const providers = withProviders ? await startProviders(surroundings.settings.PUBLIC_URL) : null;
  let clockAheadMs = 0;
  const { url, api, stop } = await startServer(
    readSettings({ ...providers?.settings, ...surroundings.settings }),
    () => new Date(Date.now() + clockAheadMs),
  );

  return {
    ...surroundings,
    ...signInHelpers(surroundings, url),
    url,
    providers,
    backend: api.backend,
    /** Moves the server's clock on: tokens and codes expire, limits lapse, purges fall due. */
    advanceClock(ms: number): void {
      clockAheadMs += ms;
    },
    /** Runs the hourly clean-up now. */
    cleanUp: () => cleanUp(api.backend, api.log),
    async close(): Promise<void> {
      await Promise.all([stop(), providers?.close()]);
      await surroundings.close();
    },
  };
}

/** The same as a child process, for benchmarks and for tests that stop or kill it. */
export async function spawnRealServer({ settings = {} }: Pick<Options, "settings"> = {}) {
  const surroundings = await createSurroundings(settings);
  const processes: ServerProcess[] = [];

  /** Starts it again at the same address or, given `{ PORT: "0" }`, a second one beside it. */
  async function startProcess(overrides: Environment = {}) {
    const started = await startServerProcess({ ...surroundings.settings, ...overrides });
    processes.push(started);
    return started;
  }
  const { url } = await startProcess();

  return {
    ...surroundings,
    ...signInHelpers(surroundings, url),
    url,
    processes,
    startProcess,
    async close(): Promise<void> {
      await Promise.all(processes.map((each) => each.stop()));
      await surroundings.close();
    },
  };
}

function signInHelpers({ db, mailbox }: Surroundings, url: string) {
  async function post(path: string, body: object): Promise<unknown> {
    const answer = await fetch(url + path, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!answer.ok) throw new Error(`${path} answered ${await answer.text()}`);
    return answer.json();
  }

  /** Lets a second phone ask for a code without waiting its minute. */
  async function forgetSignInLimits(): Promise<void> {
    await db.query("TRUNCATE sign_in_counters");
  }

  /** Signs in as a person would, by the emailed code. Each call is a new session. */
  async function signIn(email: string) {
    await forgetSignInLimits();
    await post("/auth/start", { email });
    const code = await mailbox.lastCode(email);
    return sessionSchema.parse(await post("/auth/verify", { email, code }));
  }

  return { lastCode: mailbox.lastCode, forgetSignInLimits, signIn };
}

// Imported late, since few tests need it and it is slow to load.
async function startProviders(publicUrl: string) {
  const { startSignInProviders } =
    await import("../../dev/sign-in-provider/startSignInProviders.ts");
  return startSignInProviders({ publicUrl });
}
