import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { read, utils } from "xlsx";

export function bytesOf({ uri }) {
  return readFileSync(fileURLToPath(uri));
}

export function sheetIn(bytes) {
  return read(bytes, { cellNF: true, cellStyles: true }).Sheets.Measurements;
}

/** Each row of an XLSX file by its headings, in the text that a spreadsheet shows. */
export function shownRows(bytes) {
  return utils.sheet_to_json(sheetIn(bytes), { raw: false });
}
