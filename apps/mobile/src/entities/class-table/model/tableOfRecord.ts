import type { ClassTable, Measurement } from "@cubeslip/freight";
import type { ClassTables } from "./classTables";

/** The table that rated a record. Sync brings every table ahead of its records. */
export function tableOfRecord(
  { classStandardVersion }: Pick<Measurement, "classStandardVersion">,
  { byVersion }: ClassTables,
): ClassTable {
  const table = byVersion.get(classStandardVersion);
  if (!table) throw new Error(`Class table ${classStandardVersion} is not on this phone.`);
  return table;
}
