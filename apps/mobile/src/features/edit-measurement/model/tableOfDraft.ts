import type { ClassTable } from "@cubeslip/freight";
import type { ClassTables } from "@/entities/class-table/model/classTables";
import { tableOfRecord } from "@/entities/class-table/model/tableOfRecord";
import type { Draft } from "@/entities/draft/model/draft";

export function tableOfDraft({ editOf }: Draft, tables: ClassTables): ClassTable {
  return editOf ? tableOfRecord(editOf, tables) : tables.newest;
}
