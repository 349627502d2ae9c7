import type { Queryable } from "../../database/transaction.ts";
import type { ProviderName } from "./signInProvider.ts";

export interface SealedGrant {
  provider: ProviderName;
  sealedGrant: string;
}

export async function findLinkedUserId(db: Queryable, provider: ProviderName, subject: string) {
  const { rows } = await db.query<{ userId: string }>(
    `SELECT user_id AS "userId" FROM identities WHERE provider = $1 AND subject = $2`,
    [provider, subject],
  );
  return rows[0]?.userId;
}

export async function saveIdentity(
  db: Queryable,
  identity: { provider: ProviderName; subject: string; userId: string; sealedGrant?: string },
): Promise<void> {
  await db.query(
    `INSERT INTO identities (provider, subject, user_id, sealed_grant) VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject)
     DO UPDATE SET sealed_grant = coalesce($4, identities.sealed_grant)`,
    [identity.provider, identity.subject, identity.userId, identity.sealedGrant],
  );
}

export async function listGrants(db: Queryable, userId: string): Promise<SealedGrant[]> {
  const { rows } = await db.query<SealedGrant>(
    `SELECT provider, sealed_grant AS "sealedGrant" FROM identities
     WHERE user_id = $1 AND sealed_grant IS NOT NULL`,
    [userId],
  );
  return rows;
}
