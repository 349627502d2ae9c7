import type { Side } from "../units.ts";
import { termsOf } from "./parseAmount.ts";
import { plainCharacters } from "./plainCharacters.ts";

const MAX_PASTED_LENGTH = 130;
const TIMES = /[x×✕✖*]|by/;

// The letter that may name a side before or after its size: L48, L: 48, 48"L, 48 (L).
const sideLabel = (letter: string) =>
  new RegExp(`^${letter} ?[:=]?|\\(${letter}\\)|(?<![a-z])${letter}(?![a-z])`);
const SIDE_LABELS = ["l", "w", "h"].map(sideLabel);

/** The three fields' texts in a paste such as "48 x 40 x 52 in"; null if it is not three sizes. */
export function splitSizes(text: string): Record<Side, string> | null {
  if (text.length > MAX_PASTED_LENGTH) return null;
  const parts = plainCharacters(text).split(TIMES);
  if (parts.length !== 3 || !parts.every((part) => /\d/.test(part))) return null;

  const [length = "", width = "", height = ""] = SIDE_LABELS.map((label, index) =>
    parts[index]?.trim().replace(label, "").trim(),
  );
  const [lastTerm, extraTerm] = termsOf(height);
  const onlyLastHasUnit = termsOf(length + width).every(({ unitName }) => !unitName);
  const sharedUnit = onlyLastHasUnit && !extraTerm ? lastTerm?.unitName : undefined;
  return sharedUnit
    ? { length: `${length} ${sharedUnit}`, width: `${width} ${sharedUnit}`, height }
    : { length, width, height };
}
