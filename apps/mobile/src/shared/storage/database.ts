import { Mutex } from "async-mutex";
import type { SqliteConnection, SqlValue } from "@/shared/device";
import { MIGRATIONS } from "./migrations";

/** What a write touched. Screens reload what they show of it, and "unsent" wakes the sync. */
export type Topic =
  "measurements" | "snapshots" | "classTables" | "exportJobs" | "unsent" | `preference:${string}`;

export interface Reader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  run(sql: string, params?: SqlValue[]): Promise<{ changes: number }>;
}

export interface Database extends Reader {
  /** Runs `work` as one transaction. Inside it use `tx`: a call on the database would wait forever. */
  write<Result>(topics: Topic[], work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` for each topic of each committed write, until the returned function is called. */
  onWrite(listener: (topic: Topic) => void): () => void;
  close(): Promise<void>;
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  // FULL, so that a saved record survives a flat battery as well as a crash.
  await connection.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  // By default a large restore would checkpoint after nearly every page that it pulls.
  await connection.exec("PRAGMA wal_autocheckpoint = 8000");
  await migrate(connection);

  // Reads queue too: on a shared connection they would see a transaction's uncommitted rows.
  const queue = new Mutex();
  const listeners = new Set<(topic: Topic) => void>();
  const tx: Transaction = {
    all: (sql, params = []) => connection.all(sql, params),
    run: (sql, params = []) => connection.run(sql, params),
  };

  return {
    all: (sql, params) => queue.runExclusive(() => tx.all(sql, params)),
    async write(topics, work) {
      const result = await queue.runExclusive(() => inTransaction(connection, () => work(tx)));
      for (const topic of topics) listeners.forEach((listener) => listener(topic));
      return result;
    },
    onWrite(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => queue.runExclusive(() => connection.close()),
  };
}

async function migrate(connection: SqliteConnection): Promise<void> {
  const [stored] = await connection.all<{ user_version: number }>("PRAGMA user_version", []);
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (stored && index < stored.user_version) continue;
    await inTransaction(connection, () =>
      connection.exec(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

async function inTransaction<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.exec("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one to report.
    await connection.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
