import {
  formatCube,
  formatDensity,
  formatSizes,
  formatWeight,
  type Measurement,
} from "@cubeslip/freight";
import { fileName } from "@/entities/exported-file/model/fileName";
import type { FileMaker } from "@/entities/exported-file/model/makeFiles";
import { COMMODITY_NOTE } from "@/entities/measurement/model/labels";
import type { Shipment } from "@/entities/shipment/model/readShipment";
import { counted } from "@/shared/lib/counts";

/** Android hands shared text over through a small buffer, so a longer list goes as a file. */
export const MOST_LINES_IN_A_MESSAGE = 500;

/** A line a unit, then the totals, in the inches and pounds that carriers ask for. */
export function billOfLadingText({ reference, units, totals }: Shipment): string {
  const weight = formatWeight(totals.totalWeightLb, "lb");
  return [
    `Reference / PRO: ${reference}`,
    ...units.map((unit, index) => `${index + 1}. ${unitLine(unit)}`),
    `Total: ${counted(totals.pieces, "piece")}, ${weight}, ${formatCube(totals.cubicFeet)}`,
    `Pooled density: ${formatDensity(totals.densityPcf)}`,
    `Classes are density-based. ${COMMODITY_NOTE}`,
  ].join("\n");
}

export function billOfLadingFile(shipment: Shipment): FileMaker {
  const file = {
    name: fileName(["bill of lading", shipment.reference], "txt"),
    mimeType: "text/plain",
    contents: counted(shipment.units.length, "line"),
  };
  return (run) => run.keep(file, new TextEncoder().encode(billOfLadingText(shipment)));
}

function unitLine(unit: Measurement): string {
  const { pieces, handlingUnit } = unit;
  // Carriers' forms often take only ASCII.
  const sizes = formatSizes(unit, "in").replace(/×/g, "x");
  const weight = formatWeight(unit.totalWeightLb, "lb");
  return [
    counted(pieces, handlingUnit === "other" ? "piece" : handlingUnit),
    pieces === 1 ? `${sizes}, ${weight}` : `${sizes} each, ${weight} in all`,
    formatDensity(unit.densityPcf),
    `class ${unit.freightClass}`,
  ].join(", ");
}
