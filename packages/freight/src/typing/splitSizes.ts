import type { Side } from "../units.ts";
import { termsOf } from "./parseAmount.ts";
import { plainCharacters } from "./plainCharacters.ts";
import { unitNamed, WRITTEN_UNITS } from "./writtenUnits.ts";

const MAX_PASTED_LENGTH = 130;
const TIMES = /[x×✕✖*]|by/;

// Even an oversize load is seldom wider.
const WIDEST_LOAD_FT = 16;

// The letter that may name a side before or after its size: L48, L: 48, 48"L, 48 (L).
const sideLabel = (letter: string) =>
  new RegExp(`^${letter} ?[:=]?|\\(${letter}\\)|(?<![a-z])${letter}(?![a-z])`);
const SIDE_LABELS = ["l", "w", "h"].map(sideLabel);

/** The three fields' texts in a paste such as "48 x 40 x 52 in"; null if it is not three sizes. */
export function splitSizes(text: string): Record<Side, string> | null {
  if (text.length > MAX_PASTED_LENGTH) return null;
  const parts = plainCharacters(text).split(TIMES);
  if (parts.length !== 3 || !parts.every((part) => /\d/.test(part))) return null;

  const sizes = SIDE_LABELS.map((label, index) =>
    (parts[index] ?? "").trim().replace(label, "").trim(),
  );
  const unitName = sharedUnitName(sizes);
  const [length = "", width = "", height = ""] = sizes.map((size) =>
    unitName && !unitNameOf(size) ? `${size} ${unitName}` : size,
  );
  return { length, width, height };
}

/** The unit of the sizes that name none: the first one written, but 48 x 40 x 6 ft is a pallet. */
function sharedUnitName(sizes: string[]): string | undefined {
  const written = sizes.map(unitNameOf).find((name) => name && unitNamed(name));
  if (!written || unitNamed(written) !== WRITTEN_UNITS.ft) return written;
  const bare = sizes.filter((size) => !unitNameOf(size));
  const isTooWide = (size: string) => parseFloat(size) > WIDEST_LOAD_FT;
  // One large number may be the length in feet, but not once that is given, as in 8' x 40 x 12.
  const areInches = unitNameOf(sizes[0] ?? "") ? bare.some(isTooWide) : bare.every(isTooWide);
  return areInches ? "in" : written;
}

function unitNameOf(size: string): string | undefined {
  return termsOf(size)[0]?.unitName;
}
