import type { Topic } from "@/shared/storage";
import { dueRows, postpone, type QueueEntry } from "./queue";
import type { SyncContext } from "./syncContext";

interface QueuedSnapshot extends QueueEntry {
  snapshotRef: string;
}

type Direction = "upload" | "download";

/** A direction hands the row to the other queue. "mismatch": the server's record names another. */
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
      await settle(context, queued, queue.step, "later");
      throw error;
    }
  }
}

async function settle(
  { db, clock }: SyncContext,
  queued: QueuedSnapshot,
  step: Direction,
  outcome: Outcome,
): Promise<void> {
  if (outcome === "later" || outcome === "mismatch") {
    return db.write([], (tx) => postpone(tx, queued, clock.nowMs()));
  }
  // A finished download brings a picture. Every other change moves the pending count.
  const topic: Topic = step === "download" && outcome === "done" ? "snapshots" : "measurements";
  await db.write([topic], (tx) =>
    tx.run(
      `UPDATE measurements SET snapshotTransfer = ?, failures = 0, retryAtMs = 0
       WHERE id = ? AND updatedAt = ? AND snapshotRef = ? AND syncStep = ?`,
      [outcome === "done" ? null : outcome, queued.id, queued.updatedAt, queued.snapshotRef, step],
    ),
  );
}
