import {
  measurementIn,
  ROW_COLUMNS,
  type MeasurementRow,
} from "@/entities/measurement/model/measurementRow";
import { isPurged } from "@/entities/measurement/model/purgedMeasurement";
import {
  failureOf,
  pushRecords,
  type PushAnswer,
  type PushRecordsBodyItem,
  type PushResult,
} from "@/shared/api";
import type { Transaction } from "@/shared/storage";
import { forLargeBody } from "../api/requests";
import { dueRows, postpone, type QueueEntry } from "./queue";
import { serverRestores } from "./serverRestore";
import type { SyncContext } from "./syncContext";

const BATCH = { step: "push", columns: ROW_COLUMNS, limit: 500 } as const;
/** Up to this many records get through a weak signal within the usual time-out. */
const SMALL_BATCH_SIZE = 50;

interface SentBatch {
  rows: QueueEntry[];
  restoresBefore: number;
}

/** Sends one batch of the records that are due. Resolves to the answer, or to null if none are. */
export async function pushBatch(context: SyncContext): Promise<PushAnswer | null> {
  const { db, http, clock } = context;
  const rows = await dueRows<MeasurementRow>(db, BATCH, clock.nowMs());
  if (rows.length === 0) return null;

  const carrier = rows.length > SMALL_BATCH_SIZE ? forLargeBody(http) : http;
  const batch = { rows, restoresBefore: await serverRestores.read(db) };
  try {
    const answer = await pushRecords(rows.map(toRecord), carrier);
    await storeResults(context, batch, answer.results);
    return answer;
  } catch (error) {
    // A push that fails on the server counts as refusing each record. Offline, they stay pending.
    const { kind, message: reason } = failureOf(error);
    if (kind === "refused") {
      const refusals = rows.map(({ id }): PushResult => ({ id, status: "refused", reason }));
      await storeResults(context, batch, refusals);
    }
    throw error;
  }
}

function storeResults({ db, clock }: SyncContext, batch: SentBatch, results: PushResult[]) {
  return db.write(["measurements"], async (tx) => {
    // The answer may come from before the restore, so the rows stay queued.
    if ((await serverRestores.read(tx)) !== batch.restoresBefore) return;

    const accepted: QueueEntry[] = [];
    for (const [index, entry] of batch.rows.entries()) {
      const result = results[index];
      if (result?.status === "ok") accepted.push(entry);
      else await markFailed(tx, entry, result?.reason ?? null, clock.nowMs());
    }
    await markSynced(tx, accepted);
  });
}

function toRecord(row: MeasurementRow): PushRecordsBodyItem {
  const { id, updatedAt } = row;
  return isPurged(row) ? { id, updatedAt, deleted: true } : measurementIn(row);
}

// Both marks match on `updatedAt`, so a record that was edited during the push stays pending.

async function markSynced(tx: Transaction, sent: QueueEntry[]): Promise<void> {
  await tx.run(
    `UPDATE measurements SET syncState = 'synced', syncError = NULL, failures = 0, retryAtMs = 0
     FROM json_each(?) AS sent
     WHERE measurements.id = sent.value ->> 0 AND updatedAt = sent.value ->> 1`,
    [JSON.stringify(sent.map(({ id, updatedAt }) => [id, updatedAt]))],
  );
}

async function markFailed(tx: Transaction, sent: QueueEntry, reason: string | null, nowMs: number) {
  await tx.run("UPDATE measurements SET syncState = 'error' WHERE id = ? AND updatedAt = ?", [
    sent.id,
    sent.updatedAt,
  ]);
  await postpone(tx, sent, reason, nowMs);
}
