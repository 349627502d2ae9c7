import type { Pool, PoolClient } from "pg";

/** The pool, or one transaction on it. */
export type Queryable = Pick<Pool, "query">;

export async function inTransaction<T>(pool: Pool, work: (tx: Queryable) => Promise<T>) {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    const result = await work(client);
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    await rollBack(client);
    throw error;
  }
}

/** A transaction during which this user's pushes, uploads and deletion wait. */
export function withUserLocked<T>(pool: Pool, userId: string, work: (tx: Queryable) => Promise<T>) {
  return inTransaction(pool, async (tx) => {
    await tx.query("SELECT FROM users WHERE id = $1 FOR UPDATE", [userId]);
    return work(tx);
  });
}

// A connection that may still be in its transaction is closed: a later write on it would be lost.
function rollBack(client: PoolClient): Promise<void> {
  return client.query("ROLLBACK").then(
    () => client.release(),
    (error: Error) => client.release(error),
  );
}
