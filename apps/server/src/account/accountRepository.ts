import { INITIAL_DEFAULTS, type UserDefaults } from "@cubeslip/freight";
import { onlyRow } from "../database/onlyRow.ts";
import type { Queryable } from "../database/transaction.ts";
import type { User } from "./accountSchemas.ts";

/** The id of the email's account. */
export async function findOrCreateUser(db: Queryable, email: string, now: Date): Promise<string> {
  // The update changes nothing. Without it, an existing row would not be returned.
  const { rows } = await db.query<{ id: string }>(
    `INSERT INTO users (email, created_at, defaults) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
     RETURNING id`,
    [email, now, INITIAL_DEFAULTS],
  );
  return onlyRow(rows).id;
}

export async function findUser(db: Queryable, id: string): Promise<User | undefined> {
  const { rows } = await db.query<{ email: string; createdAt: Date; defaults: UserDefaults }>(
    `SELECT email, created_at AS "createdAt", defaults FROM users WHERE id = $1`,
    [id],
  );
  const [row] = rows;
  return row && { id, email: row.email, createdAt: row.createdAt.toISOString(), ...row.defaults };
}

/** Keeps and returns whichever defaults have the higher `updatedAt`; the stored ones win a tie. */
export async function keepNewerDefaults(db: Queryable, userId: string, defaults: UserDefaults) {
  const { rows } = await db.query<{ defaults: UserDefaults }>(
    `UPDATE users
     SET defaults = CASE WHEN $3 > (defaults->>'updatedAt')::timestamptz THEN $2 ELSE defaults END
     WHERE id = $1 RETURNING defaults`,
    [userId, defaults, defaults.updatedAt],
  );
  return rows[0]?.defaults;
}

/** Waits for running pushes and uploads, which hold the user's row, then deletes by cascade. */
export async function deleteUserRows(db: Queryable, userId: string, now: Date): Promise<void> {
  await db.query(
    `WITH gone AS (DELETE FROM users WHERE id = $1 RETURNING id, email),
          codes AS (DELETE FROM email_codes WHERE email IN (SELECT email FROM gone))
     INSERT INTO deleted_users (id, deleted_at) SELECT id, $2 FROM gone`,
    [userId, now],
  );
}

export async function isUserDeleted(db: Queryable, userId: string): Promise<boolean> {
  const { rowCount } = await db.query("SELECT FROM deleted_users WHERE id = $1", [userId]);
  return rowCount === 1;
}

export async function listDeletedUsersWithFiles(db: Queryable): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>("SELECT id FROM deleted_users WHERE has_files");
  return rows.map(({ id }) => id);
}

export async function markFilesRemoved(db: Queryable, userId: string): Promise<void> {
  await db.query("UPDATE deleted_users SET has_files = false WHERE id = $1", [userId]);
}
