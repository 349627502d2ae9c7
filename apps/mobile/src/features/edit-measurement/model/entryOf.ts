import { readPieces, type DecimalMark } from "@cubeslip/freight";
import type { DraftFields } from "@/entities/draft/model/draft";
import { loadIn, readFields } from "./readFields";
import { scanClaims } from "./scanClaims";

/** The part of a record that the form decides. Null while a field is missing or wrong. */
export function entryOf(fields: DraftFields, mark: DecimalMark) {
  const readings = readFields(fields, mark);
  const { reference, notes } = readings;
  const load = loadIn(readings);
  if (!load || reference.status !== "value" || notes.status !== "value") return null;
  return {
    ...load,
    ...scanClaims(fields.scan),
    reference: reference.value,
    notes: notes.value,
    handlingUnit: fields.handlingUnit,
    enteredLengthUnit: fields.lengthUnit,
    enteredWeightUnit: fields.weightUnit,
    snapshotRef: fields.snapshotRef,
  };
}

/** Needs only sizes and weight: advice that came and went would move the field being typed in. */
export function entryToAdviseOn(fields: DraftFields, mark: DecimalMark) {
  const pieces = readPieces(fields.pieces).status === "value" ? fields.pieces : "1";
  return entryOf({ ...fields, pieces, reference: "", notes: "" }, mark);
}
