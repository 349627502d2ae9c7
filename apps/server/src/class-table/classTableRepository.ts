import type { ClassTable } from "@cubeslip/freight";
import type { Queryable } from "../database/transaction.ts";

/** Every published version, oldest first. */
export async function listClassTables(db: Queryable): Promise<ClassTable[]> {
  const { rows } = await db.query<ClassTable>(
    "SELECT version, bands FROM class_tables ORDER BY version",
  );
  return rows;
}

/** Whether the version was new. A published version is never changed. */
export async function insertClassTable(db: Queryable, { version, bands }: ClassTable) {
  const { rowCount } = await db.query(
    "INSERT INTO class_tables (version, bands) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [version, JSON.stringify(bands)],
  );
  return rowCount === 1;
}
