import { failureOf } from "@/shared/api";
import type { Topic } from "@/shared/storage";
import { dueRows, postpone, type QueueEntry } from "./queue";
import type { SyncContext } from "./syncContext";

interface QueuedSnapshot extends QueueEntry {
  snapshotRef: string;
}

type Direction = "upload" | "download";

/**
 * "later": try again after a backoff. "mismatch": the same, but the server's record names another
 * picture, so records must sync first. A direction hands the row over to that queue.
 */
type Outcome = "done" | "later" | "mismatch" | Direction;

export interface SnapshotQueue {
  step: Direction;
  next(context: SyncContext): Promise<QueuedSnapshot | undefined>;
  transfer(context: SyncContext, queued: QueuedSnapshot): Promise<Outcome>;
}

export async function firstDueSnapshot({ db, clock }: SyncContext, step: Direction) {
  const columns = "id, updatedAt, snapshotRef";
  const [first] = await dueRows<QueuedSnapshot>(db, { step, columns, limit: 1 }, clock.nowMs());
  return first;
}

/** Transfers the snapshots that are due, one at a time. A failed request ends the round. */
export async function workThrough(
  context: SyncContext,
  queue: SnapshotQueue,
  onOutcome: (outcome: Outcome) => void,
): Promise<void> {
  for (let queued = await queue.next(context); queued; queued = await queue.next(context)) {
    if (context.signal.aborted) return;
    try {
      const outcome = await queue.transfer(context, queued);
      await settle(context, queued, queue.step, outcome);
      onOutcome(outcome);
    } catch (error) {
      // To the back of the queue, so that the next round starts with another.
      const { kind, message } = failureOf(error);
      await retryLater(context, queued, kind === "refused" ? message : null);
      throw error;
    }
  }
}

function retryLater({ db, clock }: SyncContext, queued: QueuedSnapshot, refusal: string | null) {
  // Only a refusal changes what the screens show.
  const topics: Topic[] = refusal === null ? [] : ["measurements"];
  return db.write(topics, (tx) => postpone(tx, queued, refusal, clock.nowMs()));
}

async function settle(
  context: SyncContext,
  queued: QueuedSnapshot,
  step: Direction,
  outcome: Outcome,
): Promise<void> {
  if (outcome === "later" || outcome === "mismatch") return retryLater(context, queued, null);

  // A finished download brings a picture. Every other change moves the pending count.
  const topic: Topic = step === "download" && outcome === "done" ? "snapshots" : "measurements";
  await context.db.write([topic], (tx) =>
    tx.run(
      `UPDATE measurements SET snapshotTransfer = ?, syncError = NULL, failures = 0, retryAtMs = 0
       WHERE id = ? AND updatedAt = ? AND snapshotRef = ? AND syncStep = ?`,
      [outcome === "done" ? null : outcome, queued.id, queued.updatedAt, queued.snapshotRef, step],
    ),
  );
}
