import type { Database, Reader, Transaction } from "@/shared/storage";
import { backoffMs, LONGEST_WAIT_MS } from "./backoff";

// The queue is the measurements table itself: a row's `syncStep` says what it waits for.

export type SyncStep = "push" | "upload" | "download";

export interface QueueEntry {
  id: string;
  updatedAt: string;
  failures: number;
}

// A retry time further off than any backoff dates from before the clock was set back.
const IS_DUE = `retryAtMs - ? NOT BETWEEN 1 AND ${LONGEST_WAIT_MS}`;

/** Rows whose turn it is: those never tried come first, and of them the newest. */
export function dueRows<Row>(
  db: Reader,
  { step, columns, limit }: { step: SyncStep; columns: string; limit: number },
  nowMs: number,
) {
  return db.all<Row & QueueEntry>(
    `SELECT ${columns}, failures FROM measurements
     WHERE syncStep = ? AND ${IS_DUE} ORDER BY retryAtMs, createdAt DESC LIMIT ?`,
    [step, nowMs, limit],
  );
}

export async function dueDownloadOf(db: Reader, snapshotRef: string, nowMs: number) {
  const [entry] = await db.all<QueueEntry & { snapshotRef: string }>(
    `SELECT id, updatedAt, snapshotRef, failures FROM measurements INDEXED BY snapshotsToDownload
     WHERE syncStep = 'download' AND snapshotRef = ? AND ${IS_DUE}`,
    [snapshotRef, nowMs],
  );
  return entry;
}

/** Sets one row aside for its own backoff, unless it was edited meanwhile. */
export async function postpone(
  tx: Transaction,
  entry: QueueEntry,
  reason: string | null,
  nowMs: number,
): Promise<void> {
  const failures = entry.failures + 1;
  await tx.run(
    `UPDATE measurements SET syncError = ?, failures = ?, retryAtMs = ?
     WHERE id = ? AND updatedAt = ?`,
    [reason, failures, nowMs + backoffMs(failures), entry.id, entry.updatedAt],
  );
}

/** Null when no row waits for the step. */
export async function msUntilDue(db: Reader, step: SyncStep, nowMs: number) {
  const [first] = await db.all<{ retryAtMs: number }>(
    "SELECT retryAtMs FROM measurements WHERE syncStep = ? ORDER BY retryAtMs LIMIT 1",
    [step],
  );
  return first ? Math.min(Math.max(first.retryAtMs - nowMs, 0), LONGEST_WAIT_MS) : null;
}

export async function makeAllDue(db: Database): Promise<void> {
  await db.write([], (tx) =>
    tx.run(
      `UPDATE measurements SET retryAtMs = 0
       WHERE syncStep IN ('push', 'upload', 'download') AND retryAtMs > 0`,
    ),
  );
}

/** A measurement counts once, until both its record and its snapshot are sent. */
export async function countPending(db: Reader): Promise<number> {
  const [row] = await db.all<{ count: number }>(
    "SELECT count(*) AS count FROM measurements WHERE syncStep IN ('push', 'upload')",
  );
  return row?.count ?? 0;
}
