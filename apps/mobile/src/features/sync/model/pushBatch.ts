import {
  measurementIn,
  ROW_COLUMNS,
  type MeasurementRow,
} from "@/entities/measurement/model/measurementRow";
import { isPurged } from "@/entities/measurement/model/purgedMeasurement";
import {
  failureOf,
  pushRecords,
  type Http,
  type PushRecordsBodyItem,
  type PushResult,
} from "@/shared/api";
import type { Transaction } from "@/shared/storage";
import { forLargeBody } from "../api/requests";
import { dueRows, postpone, type QueueEntry } from "./queue";
import type { SyncContext } from "./syncContext";

const BATCH = { step: "push", columns: ROW_COLUMNS, limit: 500 } as const;
const SMALL_BATCH_SIZE = 50;

type QueuedRow = MeasurementRow & QueueEntry;

/** Sends one batch of the records that are due, and resolves to whether more may be waiting. */
export async function pushBatch({ db, http, clock }: SyncContext): Promise<boolean> {
  const rows = await dueRows<MeasurementRow>(db, BATCH, clock.nowMs());
  if (rows.length === 0) return false;

  const results = await send(rows, http);
  await db.write(["measurements"], async (tx) => {
    const accepted: QueuedRow[] = [];
    for (const [index, row] of rows.entries()) {
      const result = results[index];
      if (result?.status === "ok") accepted.push(row);
      else await markFailed(tx, row, result?.reason ?? null, clock.nowMs());
    }
    await markSynced(tx, accepted);
  });
  return rows.length === BATCH.limit;
}

/** A push that fails on the server counts as refusing each record. Offline, it throws. */
async function send(rows: QueuedRow[], http: Http): Promise<PushResult[]> {
  const carrier = rows.length > SMALL_BATCH_SIZE ? forLargeBody(http) : http;
  try {
    return (await pushRecords(rows.map(toRecord), carrier)).results;
  } catch (error) {
    const { kind, message } = failureOf(error);
    if (kind !== "refused") throw error;
    return rows.map(({ id }) => ({ id, status: "refused", reason: message }));
  }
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
  await tx.run(
    "UPDATE measurements SET syncState = 'error', syncError = ? WHERE id = ? AND updatedAt = ?",
    [reason, sent.id, sent.updatedAt],
  );
  await postpone(tx, sent, nowMs);
}
