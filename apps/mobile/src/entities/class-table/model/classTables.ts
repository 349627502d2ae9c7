import { bundledClassTable, type ClassTable } from "@cubeslip/freight";
import { useStoredQuery, type Database, type Reader } from "@/shared/storage";

export interface ClassTables {
  /** Rates new measurements. */
  newest: ClassTable;
  /** A saved measurement keeps the version that rated it. */
  byVersion: Map<string, ClassTable>;
}

/** The bundled table and all that sync has brought. */
export async function readClassTables(db: Reader): Promise<ClassTables> {
  const rows = await db.all<{ json: string }>("SELECT json FROM classTables");
  const tables = [bundledClassTable, ...rows.map((row) => JSON.parse(row.json) as ClassTable)];
  return {
    newest: tables.reduce((newest, table) => (table.version > newest.version ? table : newest)),
    byVersion: new Map(tables.map((table) => [table.version, table])),
  };
}

export function addClassTable(db: Database, table: ClassTable): Promise<unknown> {
  return db.write(["classTables"], (tx) =>
    tx.run("REPLACE INTO classTables (version, json) VALUES (?, ?)", [
      table.version,
      JSON.stringify(table),
    ]),
  );
}

export function useClassTables() {
  return useStoredQuery(["classTables"], readClassTables);
}
