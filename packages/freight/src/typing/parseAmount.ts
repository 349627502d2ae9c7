import { measureOf, type Unit } from "../units.ts";
import { NOT_A_NUMBER, parseNumber, type DecimalMark, type Parsed } from "./parseNumber.ts";
import {
  NEVER_IN_THOUSANDS,
  SMALLER_UNIT,
  unitNamed,
  WRITTEN_UNITS,
  type WrittenUnit,
} from "./writtenUnits.ts";

const MAX_AMOUNT_LENGTH = 40;

// A number and the unit after it, which may end in a full stop or lead on to more: 4'-2".
const TERM = /([^a-z'"#]*)(?:([a-z]+)\.?|(['"#])|$)(?:[ ,-]+(?=\d))?/g;

type Term = { number: string; unitName: string | undefined };

/** Splits plain text such as "4 ft 2 in" into numbers, each with its unit's name if it has one. */
export function termsOf(text: string): Term[] {
  return [...text.matchAll(TERM)]
    .filter(([whole]) => whole !== "")
    .map(([, number = "", word, sign]) => ({ number: number.trim(), unitName: word ?? sign }));
}

/** Reads plain text as inches or pounds, whatever its range. A written unit beats the field's. */
export function parseAmount(text: string, fieldUnit: Unit, mark: DecimalMark): Parsed {
  const measure = measureOf(fieldUnit);
  if (text.length > MAX_AMOUNT_LENGTH) return fault(`This is too long for a ${measure}.`);
  if (text.startsWith("-")) return fault(`A ${measure} cannot be negative.`);

  const [first, second, third] = termsOf(text);
  if (!first?.number) return NOT_A_NUMBER;

  const unit = unitNamed(first.unitName ?? fieldUnit);
  if (unit?.measure !== measure) return fault(`“${first.unitName}” is not a unit of ${measure}.`);

  const main = parseInUnit(first.number, unit, mark);
  if (!second || !main.ok) return main;

  const smaller = unitOfRemainder(second, unit);
  if (third || !smaller) return fault(`Type just one ${measure}.`);

  const remainder = parseInUnit(second.number, smaller, mark);
  if (!remainder.ok) return remainder;
  return remainder.amount.lt(unit.storedPerUnit)
    ? { ok: true, amount: main.amount.plus(remainder.amount) }
    : fault(`${second.number} is too much to follow ${first.number} ${first.unitName}.`);
}

function unitOfRemainder({ unitName }: Term, mainUnit: WrittenUnit): WrittenUnit | undefined {
  const smaller = SMALLER_UNIT.get(mainUnit);
  // 4'2 can only mean inches, but 1 m 5 could be 105 or 150 cm.
  const isMeant = unitName ? unitNamed(unitName) === smaller : mainUnit === WRITTEN_UNITS.ft;
  return isMeant ? smaller : undefined;
}

function parseInUnit(number: string, unit: WrittenUnit, mark: DecimalMark): Parsed {
  const parsed = parseNumber(number, mark, !NEVER_IN_THOUSANDS.includes(unit));
  return parsed.ok ? { ok: true, amount: parsed.amount.times(unit.storedPerUnit) } : parsed;
}

function fault(message: string): Parsed {
  return { ok: false, message };
}
