import { createStore } from "zustand";
import { failureOf, type Http, type RequestFailure } from "@/shared/api";
import { cancelledBy } from "../api/requests";
import { cleanUpDaily } from "./cleanUp";
import { downloads } from "./downloads";
import { createJob } from "./job";
import { countPending, makeAllDue, msUntilDue } from "./queue";
import { workThrough, type SnapshotQueue } from "./snapshotQueue";
import type { SyncContext, SyncServices } from "./syncContext";
import { syncRecords } from "./syncRecords";
import { uploads } from "./uploads";

const CLEAN_UP_DELAY_MS = 60_000;

export type Sync = ReturnType<typeof createSync>;

/**
 * One user's sync. Records, uploads and downloads are separate jobs, so that a snapshot never
 * holds up a record. It makes no request until it is asked to.
 */
export function createSync(services: SyncServices) {
  const { db, clock, wantedSnapshots } = services;
  const stopper = new AbortController();
  const { signal } = stopper;
  const context: SyncContext = { ...services, signal, http: cancelledBy(signal, services.http) };

  /** Why the last sync of records failed, or null. */
  const lastFailure = createStore<RequestFailure | null>(() => null);

  // At the first answer and not at the end, or a long restore would read as paused throughout.
  const clearFailureOnAnswer: Http = async (request) => {
    const answer = await context.http(request);
    lastFailure.setState(null, true);
    return answer;
  };

  const recordsJob = createJob(exchangeRecords, clock, signal);
  const uploadJob = createJob(() => transferSnapshots(uploads), clock, signal);
  const downloadJob = createJob(() => transferSnapshots(downloads), clock, signal);
  const cleanUpJob = createJob(() => cleanUpDaily(context), clock, signal);
  cleanUpJob.runAfter(CLEAN_UP_DELAY_MS);

  async function exchangeRecords(): Promise<number | null> {
    try {
      await syncRecords({ ...context, http: clearFailureOnAnswer });
    } catch (error) {
      lastFailure.setState(failureOf(error), true);
      throw error;
    }
    void uploadJob.run();
    void downloadJob.run();
    return msUntilDue(db, "push", clock.nowMs());
  }

  async function transferSnapshots(queue: SnapshotQueue): Promise<number | null> {
    await workThrough(context, queue, (outcome) => {
      if (outcome === "mismatch") void recordsJob.run();
      if (outcome === "upload") void uploadJob.run();
      if (outcome === "download") void downloadJob.run();
    });
    return msUntilDue(db, queue.step, clock.nowMs());
  }

  const stopWatchingSaves = db.onWrite((topic) => {
    if (topic === "unsent") void recordsJob.run();
  });
  const stopWatchingScreens = wantedSnapshots.subscribe(({ refs }, before) => {
    if (refs.length > before.refs.length) void downloadJob.run();
  });

  /** Resolves when no job is running or asked for. Retries that wait for their time do not count. */
  async function idle(): Promise<void> {
    const jobs = [recordsJob, uploadJob, downloadJob, cleanUpJob];
    while (jobs.some((job) => job.isBusy())) await Promise.all(jobs.map((job) => job.finished()));
  }

  return {
    lastFailure,
    idle,
    countPending: () => countPending(db),

    /** Tries everything at once, whatever its backoff, and resolves when uploads have had their try. */
    async syncNow(): Promise<void> {
      // If the database fails, the run that follows fails too and reports it.
      await makeAllDue(db).catch(() => undefined);
      await recordsJob.run();
      await uploadJob.finished();
    },

    /** Cancels what is under way, for good, and resolves when nothing uses the storage any more. */
    stop(): Promise<void> {
      stopper.abort();
      stopWatchingSaves();
      stopWatchingScreens();
      return idle();
    },
  };
}
