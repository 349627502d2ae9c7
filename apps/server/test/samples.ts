import { hash, randomBytes, randomUUID } from "node:crypto";
import { bundledClassTable, rateFreight, type Measurement } from "@cubeslip/freight";

export function anEmail(): string {
  return `${randomUUID()}@cubeslip.test`;
}

export function aPallet(
  changes: Partial<Measurement> = {},
  table = bundledClassTable,
): Measurement {
  const load = { lengthIn: 48, widthIn: 40, heightIn: 48, pieces: 1, weightLbPerPiece: 500 };
  return {
    id: randomUUID(),
    reference: "PRO 1042",
    handlingUnit: "pallet",
    ...load,
    ...rateFreight(load, table),
    enteredLengthUnit: "in",
    enteredWeightUnit: "lb",
    classStandardVersion: table.version,
    captureMethod: "manual",
    scanConfidence: null,
    snapshotRef: null,
    notes: "",
    createdAt: "2026-03-02T09:00:00.000Z",
    updatedAt: "2026-03-02T09:00:00.000Z",
    deleted: false,
    ...changes,
  };
}

export function pallets(count: number): Measurement[] {
  return Array.from({ length: count }, () => aPallet());
}

/** The record as a phone would save it next: changed, and stamped a millisecond later. */
export function edited(record: Measurement, changes: Partial<Measurement>): Measurement {
  const updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
  return { ...record, updatedAt, ...changes };
}

/** Random bytes between a JPEG's start and end markers, with their hash. */
export function aSnapshot(sizeBytes = 2000) {
  const jpeg = Buffer.concat([
    Buffer.from("ffd8ffe0", "hex"),
    randomBytes(sizeBytes - 6),
    Buffer.from("ffd9", "hex"),
  ]);
  return { jpeg, snapshotRef: hash("sha256", jpeg) };
}
