import type { UserDefaults } from "@cubeslip/freight";
import { onlyRow } from "../database/onlyRow.ts";
import type { Queryable } from "../database/transaction.ts";

// Change numbers are read as float8, which is exact to 2^53; pg would hand a bigint over as text.

export async function findSyncState(db: Queryable, userId: string) {
  const { rows } = await db.query<{
    epoch: string;
    lastChangeNumber: number;
    defaults: UserDefaults;
  }>(
    `SELECT epoch, last_change_number::float8 AS "lastChangeNumber", defaults
     FROM users, sync_epoch WHERE id = $1`,
    [userId],
  );
  return rows[0];
}

/** The records after a change number, as the text of a JSON array. */
export async function readPage(db: Queryable, userId: string, after: number, limit: number) {
  const { rows } = await db.query<{ recordsJson: string; size: number; lastChangeNumber: number }>(
    `SELECT concat('[', string_agg(record::text, ','), ']') AS "recordsJson",
            count(*)::int AS size,
            coalesce(max(change_number), $2)::float8 AS "lastChangeNumber"
     FROM measurements_after($1, $2, $3)`,
    [userId, after, limit],
  );
  return onlyRow(rows);
}

export async function countRecordsAfter(db: Queryable, userId: string, after: number) {
  const { rows } = await db.query<{ count: number }>(
    "SELECT count(*)::int FROM measurements WHERE user_id = $1 AND change_number > $2",
    [userId, after],
  );
  return onlyRow(rows).count;
}

export async function replaceEpoch(db: Queryable): Promise<void> {
  await db.query("UPDATE sync_epoch SET epoch = gen_random_uuid()");
}
