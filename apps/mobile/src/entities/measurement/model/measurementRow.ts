import { searchKey, type Measurement, type ScanEvidence } from "@cubeslip/freight";
import type { SqlValue } from "@/shared/device";
import type { Transaction } from "@/shared/storage";

export type SyncState = "pending" | "synced" | "error";

/** A measurement as this phone holds it. Its user is the one whose database it is in. */
export interface StoredMeasurement extends Measurement {
  syncState: SyncState;
  /** Why the last try to send it failed. */
  syncError: string | null;
}

export interface MeasurementRow extends Omit<StoredMeasurement, "deleted" | "scan"> {
  deleted: 0 | 1;
  scanJson: string | null;
}

/** The fields that SQLite holds just as they are. */
const PLAIN_FIELDS = [
  "id",
  "reference",
  "handlingUnit",
  "pieces",
  "lengthIn",
  "widthIn",
  "heightIn",
  "enteredLengthUnit",
  "weightLbPerPiece",
  "enteredWeightUnit",
  "totalWeightLb",
  "cubicFeet",
  "densityPcf",
  "freightClass",
  "classStandardVersion",
  "captureMethod",
  "scanConfidence",
  "snapshotRef",
  "notes",
  "createdAt",
  "updatedAt",
] as const;

/** Select these to get a `MeasurementRow`. */
export const ROW_COLUMNS = `${PLAIN_FIELDS.join()}, deleted, scanJson, syncState, syncError`;

export function fromRow({ deleted, scanJson, ...fields }: MeasurementRow): StoredMeasurement {
  const scan = scanJson === null ? null : (JSON.parse(scanJson) as ScanEvidence);
  return { ...fields, deleted: deleted === 1, scan };
}

const WRITTEN_COLUMNS = [
  ...PLAIN_FIELDS,
  "deleted",
  "scanJson",
  "referenceKey",
  "notesKey",
  "syncState",
];
const ROW_PLACEHOLDERS = `(${WRITTEN_COLUMNS.map(() => "?").join()})`;

/** Writes up to 1,000 measurements over any that have their ids. */
export async function putMeasurements(
  tx: Transaction,
  measurements: Measurement[],
  syncState: SyncState,
): Promise<void> {
  if (measurements.length === 0) return;
  const values = measurements.flatMap((measurement): SqlValue[] => [
    ...PLAIN_FIELDS.map((field) => measurement[field]),
    Number(measurement.deleted),
    measurement.scan ? JSON.stringify(measurement.scan) : null,
    searchKey(measurement.reference),
    searchKey(measurement.notes),
    syncState,
  ]);
  const rows = measurements.map(() => ROW_PLACEHOLDERS).join();
  await tx.run(`REPLACE INTO measurements (${WRITTEN_COLUMNS.join()}) VALUES ${rows}`, values);
}
