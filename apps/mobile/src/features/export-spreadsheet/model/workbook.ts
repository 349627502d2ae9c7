// SheetJS's module build. Its main one also loads half a megabyte of code pages for old formats.
import { utils, writeXLSX, type AOA2SheetOpts, type RowInfo } from "xlsx/xlsx.mjs";
import type { Bytes } from "@/shared/device";
import type { Cell } from "./cells";
import { HEADINGS, type SheetRow } from "./measurementSheet";

export const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** SheetJS writes a workbook in one call, which holds it all in memory and blocks the screen. */
export const ROWS_PER_WORKBOOK = 10_000;

/** Otherwise each cell is a property, and Hermes limits those. SheetJS's types omit the option. */
const DENSE: AOA2SheetOpts & { dense: true } = { dense: true };

// Widths are counted in digits.
const FILTER_BUTTON_WIDTH = 3;
const LETTER_WIDTH = 1.2;
const WIDEST_COLUMN = 60;
/** Spreadsheets round an unformatted number to this many characters. */
const WIDEST_PLAIN_NUMBER = 11;

const LINE_HEIGHT_PT = 16;
const TALLEST_ROW_LINES = 10;

/** An XLSX file of one sheet: the headings as a filter row, then `rows`. */
export function workbookOf(rows: SheetRow[]): Bytes {
  const sheet = utils.aoa_to_sheet([HEADINGS, ...rows], DENSE);
  const lastCell = { r: rows.length, c: HEADINGS.length - 1 };
  sheet["!autofilter"] = { ref: utils.encode_range({ r: 0, c: 0 }, lastCell) };
  sheet["!cols"] = HEADINGS.map((heading, column) => ({
    wch: Math.max(heading.length + FILTER_BUTTON_WIDTH, fittedWidth(rows, column)),
  }));
  sheet["!rows"] = [{}, ...rows.map(fittedHeight)];

  const book = utils.book_new();
  utils.book_append_sheet(book, sheet, "Measurements");
  // Shared strings are for Numbers on iOS. On a phone, a "buffer" is a plain Uint8Array.
  return writeXLSX(book, { type: "buffer", bookSST: true, compression: true });
}

/** The last column holds the notes. In a low row, LibreOffice shows only their last line. */
function fittedHeight(row: SheetRow): RowInfo {
  const lineCount = String(row.at(-1)?.v ?? "").split("\n").length;
  return lineCount > 1 ? { hpt: Math.min(lineCount, TALLEST_ROW_LINES) * LINE_HEIGHT_PT } : {};
}

function fittedWidth(rows: SheetRow[], column: number): number {
  let widest = 0;
  for (const row of rows) widest = Math.max(widest, widthOf(row[column]));
  return Math.min(Math.ceil(widest) + 1, WIDEST_COLUMN);
}

function widthOf(cell: Cell | undefined): number {
  if (!cell) return 0;
  if (cell.t === "s") return cell.v.length * LETTER_WIDTH;
  if (cell.z) return Math.max(cell.z.length, cell.v.toFixed(2).length);
  return Math.min(String(cell.v).length, WIDEST_PLAIN_NUMBER);
}
