import type { Measurement } from "@cubeslip/freight";

const NO_CONTENT = {
  reference: "",
  handlingUnit: "other",
  pieces: 0,
  lengthIn: 0,
  widthIn: 0,
  heightIn: 0,
  enteredLengthUnit: "in",
  weightLbPerPiece: 0,
  enteredWeightUnit: "lb",
  totalWeightLb: 0,
  cubicFeet: 0,
  densityPcf: 0,
  freightClass: "",
  classStandardVersion: "",
  captureMethod: "manual",
  scanConfidence: null,
  snapshotRef: null,
  scan: null,
  notes: "",
  createdAt: "",
} as const;

/** What a purge leaves of a tombstone: an empty row that still beats every older edit. */
export function purged({ id, updatedAt }: Pick<Measurement, "id" | "updatedAt">): Measurement {
  return { ...NO_CONTENT, id, updatedAt, deleted: true };
}

/** `isPurged` as a condition in SQL. */
export const IS_PURGED = `createdAt = '${NO_CONTENT.createdAt}'`;

export function isPurged(measurement: Pick<Measurement, "createdAt">): boolean {
  return measurement.createdAt === NO_CONTENT.createdAt;
}
