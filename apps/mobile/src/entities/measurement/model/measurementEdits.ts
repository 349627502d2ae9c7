import type { Measurement } from "@cubeslip/freight";
import { nextUpdatedAt } from "@/shared/lib/nextUpdatedAt";
import type { Database, Reader, Transaction } from "@/shared/storage";
import {
  fromRow,
  putMeasurements,
  ROW_COLUMNS,
  type MeasurementRow,
  type StoredMeasurement,
} from "./measurementRow";
import { isPurged } from "./purgedMeasurement";

/** Finds a deleted measurement too, which after its purge has no content. */
export async function findMeasurement(db: Reader, id: string): Promise<StoredMeasurement | null> {
  const [row] = await db.all<MeasurementRow>(
    `SELECT ${ROW_COLUMNS} FROM measurements WHERE id = ?`,
    [id],
  );
  return row ? fromRow(row) : null;
}

/** Stores a new or edited measurement and queues it for sync. `alongside` joins its transaction. */
export function saveMeasurement(
  db: Database,
  content: Omit<Measurement, "updatedAt" | "deleted">,
  nowMs: number,
  alongside?: (tx: Transaction) => Promise<void>,
): Promise<void> {
  return db.write(["measurements", "unsent"], async (tx) => {
    const stored = await findMeasurement(tx, content.id);
    const updatedAt = nextUpdatedAt(stored?.updatedAt, nowMs);
    const edited = { ...content, updatedAt, editedAt: undefined, deleted: false };
    await putMeasurements(tx, [edited], "pending");
    await alongside?.(tx);
  });
}

/** Deletes a measurement or undoes that. Each gets a new stamp, so an undo beats a sent delete. */
export function setDeleted(
  db: Database,
  id: string,
  deleted: boolean,
  nowMs: number,
): Promise<void> {
  return db.write(["measurements", "unsent"], async (tx) => {
    const stored = await findMeasurement(tx, id);
    if (!stored || isPurged(stored)) return;
    const updatedAt = nextUpdatedAt(stored.updatedAt, nowMs);
    const editedAt = stored.editedAt ?? stored.updatedAt;
    await putMeasurements(tx, [{ ...stored, updatedAt, editedAt, deleted }], "pending");
  });
}
