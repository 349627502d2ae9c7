import type { Pool } from "pg";
import { withUserLocked } from "../database/transaction.ts";

/**
 * Erases the content of records whose deletion arrived before `cutoff`. A bare marker keeps the
 * change number, so only phones that missed the deletion hear of it, and none can undo it unawares.
 */
export async function purgeTombstones(db: Pool, cutoff: Date): Promise<void> {
  const { rows } = await db.query<{ userId: string }>(
    `SELECT DISTINCT user_id AS "userId" FROM measurements
     WHERE state = 'deleted' AND received_at <= $1`,
    [cutoff],
  );
  for (const { userId } of rows) {
    await withUserLocked(db, userId, (tx) =>
      tx.query(
        `UPDATE measurements SET state = 'purged', snapshot_ref = NULL,
           record = json_build_object('id', id, 'updatedAt', record->'updatedAt', 'deleted', true)
         WHERE user_id = $1 AND state = 'deleted' AND received_at <= $2`,
        [userId, cutoff],
      ),
    );
  }
}
