import type { Measurement } from "@cubeslip/freight";
import { METHOD_NAMES } from "@/entities/measurement/model/captureWords";
import { HANDLING_UNIT_LABELS } from "@/entities/measurement/model/labels";
import { cubeCell, labelCell, localTimeCell, numberCell, typedTextCell, type Cell } from "./cells";

/** A blank cell is undefined. */
export type SheetRow = (Cell | undefined)[];

const COLUMNS: Record<string, (measurement: Measurement) => Cell | undefined> = {
  Date: ({ createdAt }) => localTimeCell(createdAt),
  Reference: ({ reference }) => typedTextCell(reference),
  "Handling unit": ({ handlingUnit }) => labelCell(HANDLING_UNIT_LABELS[handlingUnit]),
  Pieces: ({ pieces }) => numberCell(pieces),
  "Length (in)": ({ lengthIn }) => numberCell(lengthIn),
  "Width (in)": ({ widthIn }) => numberCell(widthIn),
  "Height (in)": ({ heightIn }) => numberCell(heightIn),
  "Total weight (lb)": ({ totalWeightLb }) => numberCell(totalWeightLb),
  "Cu ft": ({ cubicFeet }) => cubeCell(cubicFeet),
  "Density (pcf)": ({ densityPcf }) => numberCell(densityPcf, "0.00"),
  // A number, so that the filter row lists 85, 92.5, 100.
  Class: ({ freightClass }) => numberCell(Number(freightClass)),
  Method: ({ captureMethod }) => labelCell(METHOD_NAMES[captureMethod]),
  Notes: ({ notes }) => typedTextCell(notes),
};

const CELL_MAKERS = Object.values(COLUMNS);

export const HEADINGS = Object.keys(COLUMNS);

export function sheetRowOf(measurement: Measurement): SheetRow {
  return CELL_MAKERS.map((cellOf) => cellOf(measurement));
}
