import type { Measurement } from "@cubeslip/freight";
import { fileName } from "@/entities/exported-file/model/fileName";
import { inParts } from "@/entities/exported-file/model/inParts";
import type { FileMaker } from "@/entities/exported-file/model/makeFiles";
import { counted } from "@/shared/lib/counts";
import { sheetRowOf } from "./measurementSheet";
import { ROWS_PER_WORKBOOK, workbookOf, XLSX_MIME_TYPE } from "./workbook";

/** A spreadsheet of just these measurements, in their order. */
export function spreadsheetOf(measurements: Measurement[], nameWords: string[]): FileMaker {
  return (run) =>
    inParts(run, measurements, ROWS_PER_WORKBOOK, ({ items, number }) => {
      const name = fileName(nameWords, "xlsx", number);
      const file = { name, mimeType: XLSX_MIME_TYPE, contents: counted(items.length, "row") };
      return run.keep(file, workbookOf(items.map(sheetRowOf)));
    });
}
