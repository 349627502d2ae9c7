import { searchKey, type Measurement, type ScanEvidence } from "@cubeslip/freight";
import type { SqlValue } from "@/shared/device";
import type { Transaction } from "@/shared/storage";

export type SyncState = "pending" | "synced" | "error";

/** A measurement as this phone holds it. Its user is the one whose database it is in. */
export interface StoredMeasurement extends Measurement {
  syncState: SyncState;
  /** The server's reason for refusing it, or its snapshot, at the last try. */
  syncError: string | null;
}

export interface MeasurementRow extends Omit<StoredMeasurement, "editedAt" | "deleted" | "scan"> {
  editedAt: string | null;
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
export const ROW_COLUMNS = `${PLAIN_FIELDS.join()}, editedAt, deleted, scanJson, syncState, syncError`;

/** Field by field: without a JIT, a rest or a spread of a row takes ten times as long. */
export function measurementIn(row: MeasurementRow): Measurement {
  return {
    id: row.id,
    reference: row.reference,
    handlingUnit: row.handlingUnit,
    pieces: row.pieces,
    lengthIn: row.lengthIn,
    widthIn: row.widthIn,
    heightIn: row.heightIn,
    enteredLengthUnit: row.enteredLengthUnit,
    weightLbPerPiece: row.weightLbPerPiece,
    enteredWeightUnit: row.enteredWeightUnit,
    totalWeightLb: row.totalWeightLb,
    cubicFeet: row.cubicFeet,
    densityPcf: row.densityPcf,
    freightClass: row.freightClass,
    classStandardVersion: row.classStandardVersion,
    captureMethod: row.captureMethod,
    scanConfidence: row.scanConfidence,
    snapshotRef: row.snapshotRef,
    notes: row.notes,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    editedAt: row.editedAt ?? undefined,
    deleted: row.deleted === 1,
    scan: row.scanJson === null ? null : (JSON.parse(row.scanJson) as ScanEvidence),
  };
}

export function fromRow(row: MeasurementRow): StoredMeasurement {
  return Object.assign(measurementIn(row), { syncState: row.syncState, syncError: row.syncError });
}

const WRITTEN_COLUMNS = [
  ...PLAIN_FIELDS,
  "editedAt",
  "deleted",
  "scanJson",
  "referenceKey",
  "notesKey",
  "syncState",
];
const INSERTED_COLUMNS = [...WRITTEN_COLUMNS, "snapshotTransfer"];
const ROW_PLACEHOLDERS = `(${INSERTED_COLUMNS.map(() => "?").join()})`;

// A pulled record must not cancel an upload that is still owed, nor fetch its snapshot again when
// it is only this phone's own edit coming back.
const KEEPS_ITS_TRANSFER = `
  excluded.snapshotTransfer = 'download' AND excluded.snapshotRef = snapshotRef AND NOT deleted
  AND (snapshotTransfer = 'upload' OR excluded.updatedAt = updatedAt)`;

const STORED = `(${WRITTEN_COLUMNS.join()})`;
const INCOMING = `(${WRITTEN_COLUMNS.map((column) => `excluded.${column}`).join()})`;

// A pushed record can be pulled back unchanged, and the last condition spares writing it again.
const UNLESS_STORED_IS_NEWER = `
  ON CONFLICT (id) DO UPDATE SET ${STORED} = ${INCOMING},
    snapshotTransfer = iif(${KEEPS_ITS_TRANSFER}, snapshotTransfer, excluded.snapshotTransfer),
    syncError = NULL, failures = 0, retryAtMs = 0
  WHERE excluded.updatedAt >= updatedAt AND ${STORED} IS NOT ${INCOMING}`;

/**
 * Writes up to 1,000 measurements: "pending" ones from this phone, or "synced" ones from the
 * server. The higher `updatedAt` wins, and the one being written wins a tie.
 */
export async function putMeasurements(
  tx: Transaction,
  measurements: Measurement[],
  syncState: SyncState,
): Promise<void> {
  if (measurements.length === 0) return;
  const snapshotTransfer = syncState === "synced" ? "download" : "upload";
  // A loop, since without a JIT flatMap over a page takes twice as long.
  const values: SqlValue[] = [];
  for (const measurement of measurements) {
    for (const field of PLAIN_FIELDS) values.push(measurement[field]);
    values.push(
      measurement.editedAt ?? null,
      Number(measurement.deleted),
      measurement.scan ? JSON.stringify(measurement.scan) : null,
      searchKey(measurement.reference),
      searchKey(measurement.notes),
      syncState,
      measurement.snapshotRef === null || measurement.deleted ? null : snapshotTransfer,
    );
  }
  const rows = measurements.map(() => ROW_PLACEHOLDERS).join();
  await tx.run(
    `INSERT INTO measurements (${INSERTED_COLUMNS.join()}) VALUES ${rows} ${UNLESS_STORED_IS_NEWER}`,
    values,
  );
}
