import type { ClassTable } from "@cubeslip/freight";
import type { ClassTables } from "@/entities/class-table/model/classTables";
import type { Draft } from "@/entities/draft/model/draft";

/** An edit keeps the table that rated its record. Sync brings every table ahead of its records. */
export function tableOfDraft({ editOf }: Draft, { newest, byVersion }: ClassTables): ClassTable {
  if (!editOf) return newest;
  const table = byVersion.get(editOf.classStandardVersion);
  if (!table) throw new Error(`Class table ${editOf.classStandardVersion} is not on this phone.`);
  return table;
}
