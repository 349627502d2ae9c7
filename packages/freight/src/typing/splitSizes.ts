import type { Side } from "../units.ts";
import { termsOf } from "./parseAmount.ts";
import { plainCharacters } from "./plainCharacters.ts";
import { unitNamed, WRITTEN_UNITS } from "./writtenUnits.ts";

const MAX_PASTED_LENGTH = 130;
const TIMES = /[x×✕✖*]|by/;

// Even an oversize load is seldom wider or higher.
const WIDEST_LOAD_FT = 16;

// The letter that may name a side before or after its size: L48, L: 48, 48"L, 48 (L).
const sideLabel = (letter: string) =>
  new RegExp(`^${letter} ?[:=]?|\\(${letter}\\)|(?<![a-z])${letter}(?![a-z])`);
const SIDE_LABELS = ["l", "w", "h"].map(sideLabel);

/** The three fields' texts in a paste such as "48 x 40 x 52 in"; null unless all three are clear. */
export function splitSizes(text: string): Record<Side, string> | null {
  const sizes = sizesIn(text);
  if (!sizes) return null;
  const [unitName, otherUnitName] = possibleUnitNames(sizes);
  if (otherUnitName) return null;

  const [length = "", width = "", height = ""] = sizes.map((size) =>
    unitName && !unitNameOf(size) ? `${size} ${unitName}` : size,
  );
  return { length, width, height };
}

/** Whether this is three sizes, of which one could be in either of two units: 8' x 12 x 12. */
export function leavesUnitInDoubt(text: string): boolean {
  const sizes = sizesIn(text);
  return sizes !== null && possibleUnitNames(sizes).length > 1;
}

function sizesIn(text: string): string[] | null {
  if (text.length > MAX_PASTED_LENGTH) return null;
  const parts = plainCharacters(text).split(TIMES);
  if (parts.length !== 3 || !parts.every((part) => /\d/.test(part))) return null;
  return SIDE_LABELS.map((label, index) => (parts[index] ?? "").trim().replace(label, "").trim());
}

/** The units that could be meant for the sizes that name none, going by the others. */
function possibleUnitNames(sizes: string[]): string[] {
  const names = sizes.map(unitNameOf);
  if (!names.includes("")) return [];

  const nameByUnit = new Map(names.filter(unitNamed).map((name) => [unitNamed(name), name]));
  if (!nameByUnit.has(WRITTEN_UNITS.ft)) return [...nameByUnit.values()];

  // Beside feet, inches often go unnamed: 48 x 40 x 6 ft is a pallet.
  const isTooManyFeet = (size: string) => !unitNameOf(size) && parseFloat(size) > WIDEST_LOAD_FT;
  if (sizes.slice(1).some(isTooManyFeet)) return ["in"];
  const isNamedOnlyAtTheEnd = !names[0] && !names[1];
  return isNamedOnlyAtTheEnd ? ["ft"] : ["ft", "in"];
}

function unitNameOf(size: string): string {
  return termsOf(size)[0]?.unitName ?? "";
}
