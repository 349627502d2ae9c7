import { isWithinLimits, MAX_PIECES, MIN_PIECES } from "../limits.ts";
import type { Unit } from "../units.ts";
import { parseAmount } from "./parseAmount.ts";
import type { DecimalMark } from "./parseNumber.ts";
import { plainCharacters } from "./plainCharacters.ts";
import { rangeMessage } from "./rangeMessage.ts";
import { leavesUnitInDoubt } from "./splitSizes.ts";
import { unitNameEndings } from "./writtenUnits.ts";

/** What a field holds. "partial" is half-typed: show its message only once the field is left. */
export type FieldReading =
  | { status: "empty" }
  | { status: "partial"; message: string }
  | { status: "value"; value: number }
  | { status: "error"; message: string };

// One of these finishes any half-typed decimal, group of thousands or fraction.
const NUMBER_ENDINGS = ["6", "64", "2", "4", "/64", "1/2"];

/** Reads a size field as inches, or a weight field as pounds, and checks its range. */
export function readQuantity(text: string, unit: Unit, mark: DecimalMark): FieldReading {
  const plain = plainCharacters(text);
  if (plain === "") return { status: "empty" };
  if (leavesUnitInDoubt(plain)) return { status: "error", message: "Give each size its unit." };

  const reading = readFinished(plain, unit, mark);
  if (reading.status === "value") return reading;

  const canBeFinished = endingsFor(plain).some(
    (ending) => readFinished(plain + ending, unit, mark).status === "value",
  );
  return canBeFinished ? { ...reading, status: "partial" } : reading;
}

/** Reads a piece count. */
export function readPieces(text: string): FieldReading {
  const plain = plainCharacters(text);
  if (plain === "") return { status: "empty" };

  // A spreadsheet may give 2.00, but 1.000 could be a thousand.
  const value = Number(/^(\d+)(?:[.,]0{0,2})? ?(?:pcs?\.?|pieces?)?$/.exec(plain)?.[1]);
  return value >= MIN_PIECES && value <= MAX_PIECES
    ? { status: "value", value }
    : { status: "error", message: `Enter a whole number from ${MIN_PIECES} to ${MAX_PIECES}.` };
}

function readFinished(plain: string, unit: Unit, mark: DecimalMark) {
  const parsed = parseAmount(plain, unit, mark);
  if (!parsed.ok) return { status: "error", message: parsed.message } as const;

  const value = parsed.amount.toNumber();
  return isWithinLimits(value, unit)
    ? ({ status: "value", value } as const)
    : ({ status: "error", message: rangeMessage(unit, mark) } as const);
}

function endingsFor(plain: string): string[] {
  // A bare zero is far more often a wrong entry than the start of a right one.
  if (/^0+$/.test(plain)) return [];
  // An ambiguous 1,200 looks finished, so it is questioned at once.
  if (/[.,]\d{3}$/.test(plain)) return [];
  const lastWord = plain.split(/[^a-z]/).pop();
  return lastWord ? unitNameEndings(lastWord) : NUMBER_ENDINGS;
}
