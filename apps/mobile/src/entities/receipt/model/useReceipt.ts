import type { ClassTable } from "@cubeslip/freight";
import { readClassTables } from "@/entities/class-table/model/classTables";
import { tableOfRecord } from "@/entities/class-table/model/tableOfRecord";
import { findMeasurement } from "@/entities/measurement/model/measurementEdits";
import type { StoredMeasurement } from "@/entities/measurement/model/measurementRow";
import { useStoredQuery } from "@/shared/storage";

/** A measurement with the table that rated it. */
export interface Receipt {
  measurement: StoredMeasurement;
  table: ClassTable;
}

/** The data is null for a measurement that is deleted or unknown. */
export function useReceipt(id: string) {
  return useStoredQuery<Receipt | null>(["measurements", "receipt", id], async (db) => {
    const measurement = await findMeasurement(db, id);
    if (!measurement || measurement.deleted) return null;
    return { measurement, table: tableOfRecord(measurement, await readClassTables(db)) };
  });
}
