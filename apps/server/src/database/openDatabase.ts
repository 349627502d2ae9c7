import { fileURLToPath } from "node:url";
import { bundledClassTable } from "@cubeslip/freight";
import { runner } from "node-pg-migrate";
import { Pool } from "pg";
import { insertClassTable } from "../class-table/classTableRepository.ts";
import { blameSetting } from "../runProgram.ts";
import { SECOND_MS } from "../time.ts";

const MIGRATIONS_DIR = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Connects and migrates. Processes that start together take turns under an advisory lock. */
export async function openDatabase(url: string): Promise<Pool> {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: 15 * SECOND_MS });
  // A lost connection already fails its query and is replaced. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const client = await pool.connect().catch(blameSetting("DATABASE_URL"));
  await runner({
    dbClient: client,
    dir: MIGRATIONS_DIR,
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    log: () => {},
  }).finally(() => client.release());
  await insertClassTable(pool, bundledClassTable);
  return pool;
}
