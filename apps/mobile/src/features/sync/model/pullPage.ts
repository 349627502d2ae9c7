import { addClassTable, readClassTables } from "@/entities/class-table/model/classTables";
import { putMeasurements } from "@/entities/measurement/model/measurementRow";
import { purged } from "@/entities/measurement/model/purgedMeasurement";
import { pullRecords, type PullAnswer } from "@/shared/api";
import type { Topic } from "@/shared/storage";
import { forLargeBody } from "../api/requests";
import { pullProgress, type PullProgress } from "./pullProgress";
import { queueEverything } from "./serverRestore";
import type { SyncContext } from "./syncContext";

/**
 * For one sync: gives the function that fetches and stores the next page of the server's changes.
 * That page follows `since`, or else the stored cursor.
 */
export function createPullPage(context: SyncContext) {
  const { db, clock } = context;
  let pageAhead: Promise<PullAnswer> | null = null;

  return async function pullPage(since?: string | null) {
    const before = await pullProgress.read(db);
    const cursor = since ?? before.cursor;
    const page = await (pageAhead ?? fetchPage(context, { ...before, cursor }));
    const progress = advance(before, page, clock.nowMs());

    // Tables first, so that no stored record ever names one that the phone lacks.
    for (const table of page.classTables) await addClassTable(db, table);

    // The next page travels while this one is stored. Never the last: that must follow every push.
    const isNextLast = page.remaining <= page.records.length;
    const next = isNextLast ? null : fetchPage(context, progress);
    const storing = storePage(context, page, progress);
    await Promise.allSettled([next, storing]);
    await storing;
    pageAhead = next;
    return page;
  };
}

async function fetchPage({ db, http }: SyncContext, { cursor, remaining }: PullProgress) {
  const { byVersion } = await readClassTables(db);
  const expectsFullPage = cursor === null || remaining > 0;
  return pullRecords(
    { since: cursor ?? undefined, classTables: [...byVersion.keys()].join() },
    expectsFullPage ? forLargeBody(http) : http,
  );
}

async function storePage({ db }: SyncContext, page: PullAnswer, progress: PullProgress) {
  const records = page.records.map((record) => ("createdAt" in record ? record : purged(record)));
  const topics: Topic[] = [pullProgress.topic];
  if (records.length > 0 || page.epochChanged) topics.push("measurements");

  // One transaction, so that a pull that is cut off resumes exactly where it stopped.
  await db.write(topics, async (tx) => {
    if (page.epochChanged) await queueEverything(tx);
    await putMeasurements(tx, records, "synced");
    await pullProgress.put(tx, progress);
  });
}

function advance(progress: PullProgress, page: PullAnswer, nowMs: number): PullProgress {
  const { cursor, remaining } = page;
  return page.hasMore
    ? { ...progress, cursor, received: progress.received + page.records.length, remaining }
    : { cursor, lastPulledAt: new Date(nowMs).toISOString(), received: 0, remaining: 0 };
}
