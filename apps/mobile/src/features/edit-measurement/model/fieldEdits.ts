import {
  MAX_PIECES,
  MIN_PIECES,
  readPieces,
  SIDES,
  splitSizes,
  storedQuantity,
  typeQuantity,
  type DecimalMark,
  type PalletFootprint,
  type Side,
  type TypedQuantity,
} from "@cubeslip/freight";
import type { DraftFields } from "@/entities/draft/model/draft";

export function typeSize(
  fields: DraftFields,
  side: Side,
  text: string,
  mark: DecimalMark,
): DraftFields {
  const typed = withSize(fields, side, typeQuantity(text, fields.lengthUnit, mark));
  // Key by key, "48x40x5" may be on its way to "48x40x52". It is spread once the field is left.
  const isOneKey = Math.abs(text.length - fields[side].text.length) === 1;
  return isOneKey ? typed : spreadSizes(typed, side, mark);
}

/** If one side's field holds three sizes, puts each in its own. */
export function spreadSizes(fields: DraftFields, from: Side, mark: DecimalMark): DraftFields {
  const { text, unit } = fields[from];
  const texts = splitSizes(text);
  if (!texts) return fields;
  return SIDES.reduce(
    (spread, side) => withSize(spread, side, typeQuantity(texts[side], unit, mark)),
    fields,
  );
}

export function withFootprint(
  fields: DraftFields,
  { lengthIn, widthIn }: PalletFootprint,
  mark: DecimalMark,
): DraftFields {
  const sizeOf = (inches: number) => storedQuantity(inches, fields.lengthUnit, mark);
  return withSize(withSize(fields, "length", sizeOf(lengthIn)), "width", sizeOf(widthIn));
}

function withSize(fields: DraftFields, side: Side, size: TypedQuantity): DraftFields {
  const { scan } = fields;
  return {
    ...fields,
    [side]: size,
    scan: scan && { ...scan, sides: scan.sides.filter((scanned) => scanned !== side) },
  };
}

/** A count that cannot be read steps to the least. */
export function stepPieces(fields: DraftFields, step: 1 | -1): DraftFields {
  const reading = readPieces(fields.pieces);
  const count = reading.status === "value" ? reading.value + step : MIN_PIECES;
  return { ...fields, pieces: String(Math.min(Math.max(count, MIN_PIECES), MAX_PIECES)) };
}

/** The measured box fits only the picture that it was marked on, so it goes with that picture. */
export function withPhoto(fields: DraftFields, snapshotRef: string | null): DraftFields {
  const { scan } = fields;
  return {
    ...fields,
    snapshotRef,
    scan: scan?.evidence ? { ...scan, evidence: { ...scan.evidence, outline: null } } : scan,
  };
}
