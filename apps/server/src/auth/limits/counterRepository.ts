import { onlyRow } from "../../database/onlyRow.ts";
import type { Queryable } from "../../database/transaction.ts";

/** Counts one use. A counter that is new or has expired starts again and lasts to `expiresAt`. */
export async function raiseCounter(db: Queryable, key: string, now: Date, expiresAt: Date) {
  const { rows } = await db.query<{ uses: number; expiresAt: Date }>(
    `INSERT INTO sign_in_counters AS counter VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       uses = CASE WHEN counter.expires_at > $2 THEN counter.uses + 1 ELSE 1 END,
       expires_at =
         CASE WHEN counter.expires_at > $2 AND counter.uses > 0 THEN counter.expires_at ELSE $3 END
     RETURNING uses, expires_at AS "expiresAt"`,
    [key, now, expiresAt],
  );
  return onlyRow(rows);
}

export async function lowerCounter(db: Queryable, key: string): Promise<void> {
  await db.query("UPDATE sign_in_counters SET uses = uses - 1 WHERE key = $1 AND uses > 0", [key]);
}
