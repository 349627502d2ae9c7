import type { Queryable } from "../database/transaction.ts";

const EXPIRING_TABLES = [
  "email_codes",
  "provider_visits",
  "return_codes",
  "sessions",
  "sign_in_counters",
];

export async function deleteExpiredSignInRows(db: Queryable, now: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    // Skipping rows in use means that this can deadlock with no sign-in and no other clean-up.
    await db.query(
      `DELETE FROM ${table}
       WHERE ctid IN (SELECT ctid FROM ${table} WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
      [now],
    );
  }
}
