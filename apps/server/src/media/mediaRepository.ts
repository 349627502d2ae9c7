import type { Queryable } from "../database/transaction.ts";

/** Holds off the account's deletion and clean-up until commit. Pushes and other uploads go on. */
export async function holdUser(tx: Queryable, userId: string): Promise<boolean> {
  const { rowCount } = await tx.query("SELECT FROM users WHERE id = $1 FOR KEY SHARE", [userId]);
  return rowCount === 1;
}

export async function findLiveSnapshotRef(db: Queryable, userId: string, measurementId: string) {
  const { rows } = await db.query<{ snapshotRef: string | null }>(
    `SELECT snapshot_ref AS "snapshotRef" FROM measurements
     WHERE user_id = $1 AND id = $2 AND state = 'live'`,
    [userId, measurementId],
  );
  return rows[0]?.snapshotRef;
}

export async function listUsersWithReleasedSnapshots(db: Queryable, cutoff: Date) {
  const { rows } = await db.query<{ userId: string }>(
    `SELECT DISTINCT user_id AS "userId" FROM released_snapshots WHERE released_at <= $1`,
    [cutoff],
  );
  return rows.map(({ userId }) => userId);
}

/** Forgets the images released before `cutoff`, and returns those that no record names now. */
export async function takeReleasedSnapshots(tx: Queryable, userId: string, cutoff: Date) {
  const { rows } = await tx.query<{ snapshotRef: string }>(
    `WITH due AS (
       DELETE FROM released_snapshots WHERE user_id = $1 AND released_at <= $2
       RETURNING snapshot_ref
     )
     SELECT snapshot_ref AS "snapshotRef" FROM due
     EXCEPT SELECT snapshot_ref FROM measurements WHERE user_id = $1`,
    [userId, cutoff],
  );
  return rows.map(({ snapshotRef }) => snapshotRef);
}
