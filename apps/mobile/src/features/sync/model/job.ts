import { Mutex } from "async-mutex";
import { backoffMs } from "./backoff";
import type { Clock } from "./clock";

/** Resolves to the milliseconds after which it wants to run again, or to null for no need. */
type Work = () => Promise<number | null>;

/** Runs `work` one at a time, and again with backoff when it throws, until `signal` aborts. */
export function createJob(work: Work, clock: Clock, signal: AbortSignal) {
  const oneAtATime = new Mutex();
  let nextRun: Promise<void> | null = null;
  let failures = 0;
  let cancelTimer = () => {};
  signal.addEventListener("abort", () => cancelTimer());

  async function attempt(): Promise<number | null> {
    try {
      const waitMs = await work();
      failures = 0;
      return waitMs;
    } catch {
      failures += 1;
      return backoffMs(failures);
    }
  }

  /** Resolves after a run that began after the call. Calls during a run share the next one. */
  function run(): Promise<void> {
    nextRun ??= oneAtATime.runExclusive(async () => {
      nextRun = null;
      cancelTimer();
      const waitMs = signal.aborted ? null : await attempt();
      if (waitMs !== null && !signal.aborted) runAfter(waitMs);
    });
    return nextRun;
  }

  function runAfter(delayMs: number): void {
    cancelTimer = clock.after(delayMs, () => void run());
  }

  /** Resolves when the runs asked for so far are over. */
  const finished = () => oneAtATime.runExclusive(() => {});

  return { run, runAfter, finished, isBusy: () => oneAtATime.isLocked() };
}
