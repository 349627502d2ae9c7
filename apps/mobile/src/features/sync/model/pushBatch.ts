import {
  fromRow,
  ROW_COLUMNS,
  type MeasurementRow,
} from "@/entities/measurement/model/measurementRow";
import { isPurged } from "@/entities/measurement/model/purgedMeasurement";
import { failureOf, pushRecords, type Http, type PushRecordsBodyItem } from "@/shared/api";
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

  const { results } = await send(rows, http).catch(async (error: unknown) => {
    // Only the server's own "no" is an error. Offline, records stay pending.
    const { kind, message } = failureOf(error);
    if (kind === "refused") {
      await db.write(["measurements"], async (tx) => {
        for (const row of rows) await markFailed(tx, row, message, clock.nowMs());
      });
    }
    throw error;
  });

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

function send(rows: QueuedRow[], http: Http) {
  return pushRecords(
    rows.map(toRecord),
    rows.length > SMALL_BATCH_SIZE ? forLargeBody(http) : http,
  );
}

function toRecord({ failures, ...row }: QueuedRow): PushRecordsBodyItem {
  if (isPurged(row)) return { id: row.id, updatedAt: row.updatedAt, deleted: true };
  const { syncState, syncError, ...measurement } = fromRow(row);
  return measurement;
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
