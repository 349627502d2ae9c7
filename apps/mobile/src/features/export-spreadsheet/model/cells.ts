/** A SheetJS cell: its type, its value and its number format. */
export type Cell = { t: "s"; v: string; z?: string } | { t: "n"; v: number; z?: string };

const DAY_MS = 86_400_000;
/** Spreadsheets count days from here. */
const DAY_ZERO_MS = Date.UTC(1899, 11, 30);

// XLSX reads "_x0041_" as "A", and XML forbids the other two. SheetJS escapes none of them.
const LEFT_UNESCAPED = /_(?=x[\da-f])|[\uFFFE\uFFFF]/gi;

/** What a person typed. The format "@" keeps it text even after the cell is edited. */
export function typedTextCell(text: string): Cell | undefined {
  if (text === "") return undefined;
  return { t: "s", v: text.replace(LEFT_UNESCAPED, escapeCharacter), z: "@" };
}

function escapeCharacter(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;
}

export function labelCell(label: string): Cell {
  return { t: "s", v: label };
}

export function numberCell(value: number, format?: string): Cell {
  return { t: "n", v: value, z: format };
}

/** Not rounded, so that a column adds up, and with the decimals that a tiny parcel needs. */
export function cubeCell(cubicFeet: number): Cell {
  return numberCell(cubicFeet, cubicFeet < 0.1 ? "0.00###" : "0.00");
}

/**
 * The time that the phone's clock showed, since a date cell has no zone. SheetJS's own conversion
 * starts from the zone's offset in 1899, which puts some zones seconds out and so on the wrong day.
 */
export function localTimeCell(instant: string): Cell {
  const time = new Date(instant);
  // A spreadsheet would round 23:59:59.9 into the next day.
  const clockMs = time.getTime() - time.getUTCMilliseconds() - time.getTimezoneOffset() * 60_000;
  return numberCell((clockMs - DAY_ZERO_MS) / DAY_MS, "yyyy-mm-dd hh:mm");
}
