import {
  searchKey,
  SHIPMENT_LOOKUP_MS,
  shipmentAround,
  shipmentTotals,
  type ShipmentTotals,
} from "@cubeslip/freight";
import { readClassTables } from "@/entities/class-table/model/classTables";
import { tableOfRecord } from "@/entities/class-table/model/tableOfRecord";
import { findMeasurement } from "@/entities/measurement/model/measurementEdits";
import {
  fromRow,
  ROW_COLUMNS,
  type MeasurementRow,
  type StoredMeasurement,
} from "@/entities/measurement/model/measurementRow";
import { dayOf, type DayRange } from "@/shared/lib/days";
import { useStoredQuery, type Reader } from "@/shared/storage";

/** The measurements made under one reference within a few days. It is worked out, never stored. */
export interface Shipment {
  reference: string;
  days: DayRange;
  /** Oldest first. */
  units: StoredMeasurement[];
  totals: ShipmentTotals;
}

/** Null when the measurement has no reference, or when every unit has been deleted. */
export async function readShipment(db: Reader, measurementId: string): Promise<Shipment | null> {
  const measurement = await findMeasurement(db, measurementId);
  const units = measurement ? await unitsAround(db, measurement) : [];
  const [first] = units;
  const last = units.at(-1);
  if (!first || !last) return null;
  return {
    reference: first.reference,
    days: { from: dayOf(first.createdAt), to: dayOf(last.createdAt) },
    units,
    totals: shipmentTotals(units, tableOfRecord(last, await readClassTables(db))),
  };
}

export function useShipment(measurementId: string) {
  return useStoredQuery(["measurements", "shipment", measurementId], (db) =>
    readShipment(db, measurementId),
  );
}

async function unitsAround(db: Reader, unit: StoredMeasurement): Promise<StoredMeasurement[]> {
  const referenceKey = searchKey(unit.reference);
  if (referenceKey === "") return [];

  const shifted = (ms: number) => new Date(Date.parse(unit.createdAt) + ms).toISOString();
  const rows = await db.all<MeasurementRow>(
    `SELECT ${ROW_COLUMNS} FROM measurements INDEXED BY measurementsByTime
     WHERE deleted = 0 AND referenceKey = ? AND createdAt BETWEEN ? AND ?`,
    [referenceKey, shifted(-SHIPMENT_LOOKUP_MS), shifted(SHIPMENT_LOOKUP_MS)],
  );
  const units = shipmentAround(unit, rows.map(fromRow));
  if (!unit.deleted) return units;

  // An open shipment outlives the unit that it was opened from.
  const survivor = units.find(({ deleted }) => !deleted);
  return survivor ? unitsAround(db, survivor) : [];
}
