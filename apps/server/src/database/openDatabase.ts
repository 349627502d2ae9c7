import { fileURLToPath } from "node:url";
import { bundledClassTable } from "@cubeslip/freight";
import { runner } from "node-pg-migrate";
import { Pool } from "pg";
import { insertClassTable } from "../class-table/classTableRepository.ts";
import { blameSetting } from "../runProgram.ts";
import type { DatabaseSettings } from "../settings.ts";
import { SECOND_MS } from "../time.ts";

const MIGRATIONS_DIR = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Connects and migrates. Processes that start together take turns under an advisory lock. */
export async function openDatabase(settings: DatabaseSettings): Promise<Pool> {
  const pool = await connect(settings).catch(blameSetting("DATABASE_URL"));
  // On a connection of its own, which has no time limit.
  await runner({
    databaseUrl: settings.DATABASE_URL,
    dir: MIGRATIONS_DIR,
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    log: () => {},
  });
  await insertClassTable(pool, bundledClassTable);
  return pool;
}

async function connect(settings: DatabaseSettings): Promise<Pool> {
  const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * SECOND_MS;
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_CONNECTIONS,
    connectionTimeoutMillis: timeoutMs,
    // A database that falls silent, as in a failover, would hold every connection for good.
    query_timeout: timeoutMs,
  });
  // A lost connection already fails its query and is replaced. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  await pool.query("SELECT 1");
  return pool;
}
