import type { Pool } from "pg";

/** The pool, or one transaction on it. */
export type Queryable = Pick<Pool, "query">;

export async function inTransaction<T>(pool: Pool, work: (tx: Queryable) => Promise<T>) {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    const result = await work(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK");
    throw error;
  } finally {
    client.release();
  }
}

/** A transaction during which this user's pushes, uploads and deletion wait. */
export function withUserLocked<T>(pool: Pool, userId: string, work: (tx: Queryable) => Promise<T>) {
  return inTransaction(pool, async (tx) => {
    await tx.query("SELECT FROM users WHERE id = $1 FOR UPDATE", [userId]);
    return work(tx);
  });
}
