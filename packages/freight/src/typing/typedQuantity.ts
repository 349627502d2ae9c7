import { isWithinLimits } from "../limits.ts";
import { shownAmount } from "../text/format.ts";
import type { Unit } from "../units.ts";
import { parseAmount } from "./parseAmount.ts";
import { writeNumber, type DecimalMark } from "./parseNumber.ts";
import { plainCharacters } from "./plainCharacters.ts";
import { rangeMessage } from "./rangeMessage.ts";
import { readQuantity, type FieldReading } from "./readQuantity.ts";

/**
 * What a form keeps for a size or weight: the text, the unit that the field had then, and the
 * exact inches or pounds (null if it is no amount). Switching units leaves it as it is.
 */
export type TypedQuantity = { text: string; unit: Unit; exact: number | null };

/** Inches or pounds as text for a field in `unit`, which `readQuantity` reads back. */
export function editableText(stored: number, unit: Unit, mark: DecimalMark): string {
  return writeNumber(shownAmount(stored, unit), mark);
}

/** The quantity after someone typed `text` into a field set to `unit`. */
export function typeQuantity(text: string, unit: Unit, mark: DecimalMark): TypedQuantity {
  const parsed = parseAmount(plainCharacters(text), unit, mark);
  return { text, unit, exact: parsed.ok ? parsed.amount.toNumber() : null };
}

/** The quantity for saved or scanned inches or pounds, which stay exact until typed over. */
export function storedQuantity(stored: number, unit: Unit, mark: DecimalMark): TypedQuantity {
  return { text: editableText(stored, unit, mark), unit, exact: stored };
}

/** The text that a field now set to `unit` shows. */
export function quantityText(quantity: TypedQuantity, unit: Unit, mark: DecimalMark): string {
  const { text, exact } = quantity;
  return unit === quantity.unit || exact === null ? text : editableText(exact, unit, mark);
}

/** The value or error of a field now set to `unit`. */
export function quantityReading(
  quantity: TypedQuantity,
  unit: Unit,
  mark: DecimalMark,
): FieldReading {
  const { text, exact } = quantity;
  if (exact !== null && isWithinLimits(exact, unit)) return { status: "value", value: exact };
  if (unit === quantity.unit || exact === null) return readQuantity(text, unit, mark);
  return { status: "error", message: rangeMessage(unit, mark) };
}
