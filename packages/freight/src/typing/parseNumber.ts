import { Big } from "big.js";

/** The decimal mark of the phone's region. */
export type DecimalMark = "." | ",";

/** What a text stands for, or why it stands for nothing. */
export type Parsed = { ok: true; amount: Big } | { ok: false; message: string };

export const NOT_A_NUMBER: Parsed = { ok: false, message: "This is not a number." };

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const DECIMAL_OR_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Groups of three under one separator, then perhaps decimals after the other mark.
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const DENOMINATORS = [2, 3, 4, 5, 6, 8, 10, 16, 32, 64];

/** Reads a number without a unit. `mayBeThousands` is false for units in which no load reaches 1,000. */
export function parseNumber(text: string, mark: DecimalMark, mayBeThousands: boolean): Parsed {
  if (text.includes("/")) return parseFraction(text);
  if (DECIMAL_OR_THOUSANDS.test(text)) return parseDecimalOrThousands(text, mark, mayBeThousands);
  if (DECIMAL.test(text)) return { ok: true, amount: Big(text.replace(",", ".")) };

  const [, whole, , decimals = ""] = GROUPED.exec(text) ?? [];
  return whole ? { ok: true, amount: Big(`${digitsOf(whole)}.${decimals}`) } : NOT_A_NUMBER;
}

/** Writes a number so that `parseNumber` reads it back: 1,234 with a decimal comma gains a zero. */
export function writeNumber(amount: Big, mark: DecimalMark): string {
  const text = amount.toFixed().replace(".", mark);
  return mark === "," && DECIMAL_OR_THOUSANDS.test(text) ? `${text}0` : text;
}

function parseDecimalOrThousands(text: string, mark: DecimalMark, mayBeThousands: boolean): Parsed {
  const thousands = Big(digitsOf(text));
  const decimal = Big(text.replace(",", "."));
  if (mark === ".") return { ok: true, amount: text.includes(",") ? thousands : decimal };
  if (!mayBeThousands) return { ok: true, amount: decimal };
  // Where the comma is the decimal mark, American paperwork still writes 1,200 for thousands.
  const choices = `${writeNumber(thousands, mark)} or ${writeNumber(decimal, mark)}`;
  return { ok: false, message: `${text} could mean ${choices}. Type one of those.` };
}

function parseFraction(text: string): Parsed {
  const [, whole = "0", top, bottom] = FRACTION.exec(text) ?? [];
  const numerator = Number(top);
  const denominator = Number(bottom);
  return numerator < denominator && DENOMINATORS.includes(denominator)
    ? { ok: true, amount: Big(numerator).div(denominator).plus(whole) }
    : { ok: false, message: "Write a fraction like 48 1/2." };
}

function digitsOf(text: string): string {
  return text.replace(/\D/g, "");
}
