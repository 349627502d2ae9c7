import type { Queryable } from "../../database/transaction.ts";

export async function replaceCode(db: Queryable, email: string, codeHash: string, expiresAt: Date) {
  await db.query(
    `INSERT INTO email_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
    [email, codeHash, expiresAt],
  );
}

/** Whether the email has a live code with a try left. One statement, so parallel tries all count. */
export async function spendTry(db: Queryable, email: string, maxTries: number, now: Date) {
  const { rowCount } = await db.query(
    "UPDATE email_codes SET tries = tries + 1 WHERE email = $1 AND tries < $2 AND expires_at > $3",
    [email, maxTries, now],
  );
  return rowCount === 1;
}

/** Whether this is the email's code. If so, it is used up. */
export async function takeCode(db: Queryable, email: string, codeHash: string) {
  const { rowCount } = await db.query(
    "DELETE FROM email_codes WHERE email = $1 AND code_hash = $2",
    [email, codeHash],
  );
  return rowCount === 1;
}
