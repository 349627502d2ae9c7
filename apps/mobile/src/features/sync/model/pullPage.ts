import { addClassTable, readClassTables } from "@/entities/class-table/model/classTables";
import { putMeasurements } from "@/entities/measurement/model/measurementRow";
import { purged } from "@/entities/measurement/model/purgedMeasurement";
import { pullRecords, type PullAnswer } from "@/shared/api";
import type { Topic } from "@/shared/storage";
import { forLargeBody } from "../api/requests";
import { pullProgress, type PullProgress } from "./pullProgress";
import { queueEverything } from "./serverRestore";
import type { SyncContext } from "./syncContext";

/** Fetches and stores the next page of what has changed on the server. */
export async function pullPage({ db, http, clock }: SyncContext): Promise<PullAnswer> {
  const progress = await pullProgress.read(db);
  const { byVersion } = await readClassTables(db);
  const expectsFullPage = progress.cursor === null || progress.remaining > 0;
  const page = await pullRecords(
    { since: progress.cursor ?? undefined, classTables: [...byVersion.keys()].join() },
    expectsFullPage ? forLargeBody(http) : http,
  );

  // Tables first, so that no stored record ever names one that the phone lacks.
  for (const table of page.classTables) await addClassTable(db, table);

  const records = page.records.map((record) => ("createdAt" in record ? record : purged(record)));
  const topics: Topic[] = [pullProgress.topic];
  if (records.length > 0 || page.epochChanged) topics.push("measurements");

  // One transaction, so that a pull that is cut off resumes exactly where it stopped.
  await db.write(topics, async (tx) => {
    if (page.epochChanged) await queueEverything(tx);
    await putMeasurements(tx, records, "synced");
    await pullProgress.put(tx, advance(progress, page, clock.nowMs()));
  });
  return page;
}

function advance(progress: PullProgress, page: PullAnswer, nowMs: number): PullProgress {
  const { cursor, remaining } = page;
  return page.hasMore
    ? { ...progress, cursor, received: progress.received + page.records.length, remaining }
    : { cursor, lastPulledAt: new Date(nowMs).toISOString(), received: 0, remaining: 0 };
}
