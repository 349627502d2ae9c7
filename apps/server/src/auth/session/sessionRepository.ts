import type { Queryable } from "../../database/transaction.ts";
import type { Caller } from "./tokens.ts";

/** Gives nothing if the user has just been deleted. */
export async function insertSession(
  db: Queryable,
  session: { userId: string; tokenHash: string; expiresAt: Date },
) {
  const { rows } = await db.query<Caller>(
    `INSERT INTO sessions (user_id, token_hash, expires_at)
     SELECT id, $2, $3 FROM users WHERE id = $1 FOR KEY SHARE
     RETURNING user_id AS "userId", id AS "sessionId"`,
    [session.userId, session.tokenHash, session.expiresAt],
  );
  return rows[0];
}

/** Moves a live session on to its next token. With the previous token, that is the same move. */
export async function rotateSession(
  db: Queryable,
  rotation: { tokenHash: string; nextTokenHash: string; now: Date; expiresAt: Date },
) {
  const { rows } = await db.query<Caller>(
    `UPDATE sessions SET previous_token_hash = $1, token_hash = $2, expires_at = $4
     WHERE $1 IN (token_hash, previous_token_hash) AND expires_at > $3
     RETURNING user_id AS "userId", id AS "sessionId"`,
    [rotation.tokenHash, rotation.nextTokenHash, rotation.now, rotation.expiresAt],
  );
  return rows[0];
}

export async function sessionExists(db: Queryable, sessionId: string): Promise<boolean> {
  const { rowCount } = await db.query("SELECT FROM sessions WHERE id = $1", [sessionId]);
  return rowCount === 1;
}

export async function deleteSession(db: Queryable, tokenHash: string): Promise<void> {
  await db.query("DELETE FROM sessions WHERE $1 IN (token_hash, previous_token_hash)", [tokenHash]);
}
