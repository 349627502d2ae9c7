import type { FastifyBaseLogger } from "fastify";
import { removeDeletedUsersFiles } from "./account/accountService.ts";
import { deleteExpiredSignInRows } from "./auth/expiryRepository.ts";
import type { Backend } from "./backend.ts";
import { removeReleasedSnapshots } from "./media/mediaService.ts";
import { removeUnfinishedUploads } from "./media/snapshotFiles.ts";
import { purgeTombstones } from "./sync/purgeRepository.ts";
import { addMs, DAY_MS, HOUR_MS } from "./time.ts";

const RETENTION_MS = 30 * DAY_MS;

/** Removes what is no longer needed. Any number of processes may run it at once. */
export async function cleanUp(backend: Backend, log: FastifyBaseLogger): Promise<void> {
  const now = backend.now();
  const retainedSince = addMs(now, -RETENTION_MS);
  const steps = [
    () => deleteExpiredSignInRows(backend.db, now),
    () => purgeTombstones(backend.db, retainedSince),
    () => removeReleasedSnapshots(backend, retainedSince),
    () => removeDeletedUsersFiles(backend),
    () => removeUnfinishedUploads(backend.mediaDir, addMs(now, -HOUR_MS)),
  ];
  for (const step of steps) {
    await step().catch((err: unknown) => log.error({ err }, "A clean-up step failed"));
  }
}

/** Cleans up now and every hour. The result stops that, and waits for a run under way. */
export function scheduleCleanUp(backend: Backend, log: FastifyBaseLogger): () => Promise<void> {
  let lastRun = cleanUp(backend, log);
  const timer = setInterval(() => {
    lastRun = lastRun.then(() => cleanUp(backend, log));
  }, HOUR_MS);

  return () => {
    clearInterval(timer);
    return lastRun;
  };
}
