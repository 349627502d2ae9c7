import { putMeasurements } from "@/entities/measurement/model/measurementRow";
import { IS_PURGED, purged } from "@/entities/measurement/model/purgedMeasurement";
import type { Database } from "@/shared/storage";

const BATCH_SIZE = 500;

/** Erases the content of deletions made up to `cutoffMs`. An unsent one is never touched. */
export async function purgeTombstones(db: Database, cutoffMs: number): Promise<void> {
  let purgedCount = BATCH_SIZE;
  while (purgedCount === BATCH_SIZE) {
    purgedCount = await db.write([], async (tx) => {
      const tombstones = await tx.all<{ id: string; updatedAt: string }>(
        `SELECT id, updatedAt FROM measurements
         WHERE deleted AND syncState = 'synced' AND updatedAt <= ? AND NOT ${IS_PURGED} LIMIT ?`,
        [new Date(cutoffMs).toISOString(), BATCH_SIZE],
      );
      await putMeasurements(tx, tombstones.map(purged), "synced");
      return tombstones.length;
    });
  }
}
