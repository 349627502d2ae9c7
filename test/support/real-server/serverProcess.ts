import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import type { Environment } from "./surroundings.ts";

const REPOSITORY_DIR = fileURLToPath(new URL("../../..", import.meta.url));
const RUN_MAIN = [process.execPath, "--import", "tsx", "apps/server/src/main.ts"] as const;
const KEPT_LOG_LINES = 1000;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the server's entry point as a child process, and resolves once it listens. */
export async function startServerProcess(
  settings: Environment,
  [program, ...args]: readonly [string, ...string[]] = RUN_MAIN,
) {
  const child = spawn(program, args, {
    cwd: REPOSITORY_DIR,
    env: { ...process.env, ...settings, LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exitCode = new Promise<number | null>((resolve) => child.on("close", resolve));
  const log: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        if (log.push(line) > KEPT_LOG_LINES) log.shift();
        const address = line.match(/listening at ([^"]+)/)?.[1];
        if (address) resolve(address);
      });
    }
    void exitCode.then(() => reject(new Error(log.join("\n"))));
  });

  function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    return exitCode;
  }
  return { url, pid: child.pid, log, stop };
}
