import type { Queryable } from "../database/transaction.ts";
import type { SyncedRecord } from "./syncSchemas.ts";

/**
 * Stores each record that is newer than the stored one, and gives the user's last change number
 * before and after, or nothing if the user is gone. Taking numbers from the user's row locks it
 * until commit, so a pull can never see a number while a lower one is still to come.
 */
export async function storeNewerRecords(
  db: Queryable,
  userId: string,
  records: SyncedRecord[],
  now: Date,
) {
  const { rows } = await db.query<{ epoch: string; before: number; after: number }>({
    name: "store newer records",
    text: `
      WITH counter AS (
        UPDATE users SET last_change_number = last_change_number + $2 WHERE id = $1
        RETURNING last_change_number - $2 AS last_used
      ), written AS (
        INSERT INTO measurements AS stored
          (user_id, id, change_number, updated_at, received_at, state, snapshot_ref, record)
        SELECT $1, id, last_used + place, updated_at, $3, state, snapshot_ref, record::json
        FROM counter,
          unnest($4::uuid[], $5::timestamptz[], $6::text[], $7::text[], string_to_array($8, E'\\n'))
          WITH ORDINALITY AS pushed (id, updated_at, state, snapshot_ref, record, place)
        ON CONFLICT (user_id, id) DO UPDATE SET
          change_number = excluded.change_number, updated_at = excluded.updated_at,
          received_at = excluded.received_at, state = excluded.state,
          snapshot_ref = excluded.snapshot_ref, record = excluded.record
        WHERE excluded.updated_at > stored.updated_at
      )
      SELECT epoch, last_used::float8 AS before, (last_used + $2)::float8 AS after
      FROM counter, sync_epoch`,
    values: [
      userId,
      records.length,
      now,
      records.map((record) => record.id),
      records.map((record) => record.updatedAt),
      records.map(stateOf),
      records.map((record) => ("snapshotRef" in record ? record.snapshotRef : null)),
      // One record a line: in an array, every quote would have to be escaped and unescaped.
      records.map((record) => JSON.stringify(record)).join("\n"),
    ],
  });
  return rows[0];
}

function stateOf(record: SyncedRecord): "live" | "deleted" | "purged" {
  if (!record.deleted) return "live";
  return "createdAt" in record ? "deleted" : "purged";
}
