import {
  cleanText,
  cubicFeetOf,
  MAX_NOTES_LENGTH,
  MAX_REFERENCE_LENGTH,
  quantityReading,
  readPieces,
  type DecimalMark,
  type Load,
} from "@cubeslip/freight";
import type { DraftFields } from "@/entities/draft/model/draft";

/** In the form's order. */
export const FIELD_NAMES = [
  "length",
  "width",
  "height",
  "weight",
  "reference",
  "pieces",
  "notes",
] as const;

export type FieldName = (typeof FIELD_NAMES)[number];

/** The value or the error of each field that is typed into. */
export function readFields(fields: DraftFields, mark: DecimalMark) {
  return {
    length: quantityReading(fields.length, fields.lengthUnit, mark),
    width: quantityReading(fields.width, fields.lengthUnit, mark),
    height: quantityReading(fields.height, fields.lengthUnit, mark),
    weight: quantityReading(fields.weight, fields.weightUnit, mark),
    reference: readText(fields.reference, MAX_REFERENCE_LENGTH),
    pieces: readPieces(fields.pieces),
    notes: readText(fields.notes, MAX_NOTES_LENGTH),
  };
}

export type Readings = ReturnType<typeof readFields>;

// An input's own length limit would cut a paste short without a word.
function readText(text: string, maxLength: number) {
  const value = cleanText(text).trim();
  if (value.length <= maxLength) return { status: "value", value } as const;
  const message = `Use at most ${maxLength} characters. This has ${value.length}.`;
  return { status: "error", message } as const;
}

export function cubicFeetIn(readings: Readings): number | null {
  const bulk = bulkIn(readings);
  return bulk && cubicFeetOf(bulk, bulk.pieces);
}

export function loadIn(readings: Readings): Load | null {
  const bulk = bulkIn(readings);
  const { weight } = readings;
  return bulk && weight.status === "value" ? { ...bulk, weightLbPerPiece: weight.value } : null;
}

function bulkIn({ length, width, height, pieces }: Readings) {
  const hasSizes =
    length.status === "value" && width.status === "value" && height.status === "value";
  return hasSizes && pieces.status === "value"
    ? { lengthIn: length.value, widthIn: width.value, heightIn: height.value, pieces: pieces.value }
    : null;
}
