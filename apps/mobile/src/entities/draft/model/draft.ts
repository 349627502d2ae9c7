import {
  SIDES,
  storedQuantity,
  type DecimalMark,
  type HandlingUnit,
  type LengthUnit,
  type Measurement,
  type ScanEvidence,
  type Side,
  type Sizes,
  type TypedQuantity,
  type UserDefaults,
  type WeightUnit,
} from "@cubeslip/freight";

/** The scan that a draft's sizes came from. */
export interface DraftScan {
  /** The sides that nobody has typed over. */
  sides: Side[];
  confidence: number | null;
  evidence: ScanEvidence | null;
  /** What would make another scan better. */
  advice: string | null;
}

/** All that the form holds, as it was typed. */
export interface DraftFields extends Record<Side, TypedQuantity> {
  weight: TypedQuantity;
  lengthUnit: LengthUnit;
  weightUnit: WeightUnit;
  handlingUnit: HandlingUnit;
  pieces: string;
  reference: string;
  notes: string;
  snapshotRef: string | null;
  scan: DraftScan | null;
}

export interface Draft {
  /** The id of the record that it is saved as, so that saving twice cannot make two. */
  id: string;
  /** What an edit keeps of its record. Null for a new measurement. */
  editOf: Pick<Measurement, "createdAt" | "classStandardVersion"> | null;
  initialFields: DraftFields;
  fields: DraftFields;
}

export function newDraft(id: string, defaults: UserDefaults): Draft {
  return draftKeeping(id, {
    reference: "",
    lengthUnit: defaults.defaultLengthUnit,
    weightUnit: defaults.defaultWeightUnit,
    handlingUnit: defaults.defaultHandlingUnit,
  });
}

type KeptFields = Pick<DraftFields, "reference" | "lengthUnit" | "weightUnit" | "handlingUnit">;

/** A draft that is empty but for what the units of one shipment have in common. */
export function draftKeeping(id: string, kept: KeptFields): Draft {
  const { reference, lengthUnit, weightUnit, handlingUnit } = kept;
  const noSize = { text: "", unit: lengthUnit, exact: null };
  const fields = {
    length: noSize,
    width: noSize,
    height: noSize,
    weight: { text: "", unit: weightUnit, exact: null },
    lengthUnit,
    weightUnit,
    handlingUnit,
    pieces: "1",
    reference,
    notes: "",
    snapshotRef: null,
    scan: null,
  };
  return { id, editOf: null, initialFields: fields, fields };
}

export function draftToEdit(measurement: Measurement, mark: DecimalMark): Draft {
  const { id, createdAt, classStandardVersion, enteredLengthUnit, enteredWeightUnit } = measurement;
  const fields = {
    ...sizeFields(measurement, enteredLengthUnit, mark),
    weight: storedQuantity(measurement.weightLbPerPiece, enteredWeightUnit, mark),
    lengthUnit: enteredLengthUnit,
    weightUnit: enteredWeightUnit,
    handlingUnit: measurement.handlingUnit,
    pieces: String(measurement.pieces),
    reference: measurement.reference,
    notes: measurement.notes,
    snapshotRef: measurement.snapshotRef,
    scan: savedScan(measurement),
  };
  return { id, editOf: { createdAt, classStandardVersion }, initialFields: fields, fields };
}

export function sizeFields(sizes: Sizes, unit: LengthUnit, mark: DecimalMark) {
  return {
    length: storedQuantity(sizes.lengthIn, unit, mark),
    width: storedQuantity(sizes.widthIn, unit, mark),
    height: storedQuantity(sizes.heightIn, unit, mark),
  };
}

function savedScan({ captureMethod, scanConfidence, scan = null }: Measurement): DraftScan | null {
  if (captureMethod === "manual") return null;
  const sides = SIDES.filter((side) => scan === null || scan.marginIn[side] !== null);
  return { sides, confidence: scanConfidence, evidence: scan, advice: null };
}

/** Whether anything was typed, scanned or chosen. A look at other units is no work to lose. */
export function isTouched({ fields, initialFields }: Draft): boolean {
  const workIn = ({ lengthUnit, weightUnit, ...work }: DraftFields) => JSON.stringify(work);
  return workIn(fields) !== workIn(initialFields);
}
