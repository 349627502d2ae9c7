import type { Queryable } from "../../database/transaction.ts";
import type { ProviderName } from "./signInProvider.ts";

/** What the app asked for when it sent a person to a provider. */
export interface Visit {
  provider: ProviderName;
  codeChallenge: string;
  returnTo: string;
}

interface ReturnCode {
  userId: string;
  codeChallenge: string;
}

export async function insertVisit(db: Queryable, stateHash: string, visit: Visit, expiresAt: Date) {
  await db.query(
    `INSERT INTO provider_visits (state_hash, provider, code_challenge, return_to, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [stateHash, visit.provider, visit.codeChallenge, visit.returnTo, expiresAt],
  );
}

export async function takeVisit(db: Queryable, stateHash: string, now: Date) {
  const { rows } = await db.query<Visit>(
    `DELETE FROM provider_visits WHERE state_hash = $1 AND expires_at > $2
     RETURNING provider, code_challenge AS "codeChallenge", return_to AS "returnTo"`,
    [stateHash, now],
  );
  return rows[0];
}

export async function insertReturnCode(
  db: Queryable,
  codeHash: string,
  { userId, codeChallenge }: ReturnCode,
  expiresAt: Date,
) {
  await db.query(
    `INSERT INTO return_codes (code_hash, user_id, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [codeHash, userId, codeChallenge, expiresAt],
  );
}

export async function takeReturnCode(db: Queryable, codeHash: string, now: Date) {
  const { rows } = await db.query<ReturnCode>(
    `DELETE FROM return_codes WHERE code_hash = $1 AND expires_at > $2
     RETURNING user_id AS "userId", code_challenge AS "codeChallenge"`,
    [codeHash, now],
  );
  return rows[0];
}
