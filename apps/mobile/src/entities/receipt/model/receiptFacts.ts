import {
  formatLength,
  formatMargin,
  formatWeight,
  type Measurement,
  type ScanEvidence,
  type Side,
} from "@cubeslip/freight";
import { HANDLING_UNIT_LABELS } from "@/entities/measurement/model/labels";

export const METHOD_LABELS = { ar: "Camera scan", manual: "Manual entry" };

const SCALE_LABELS: Record<ScanEvidence["scale"], string> = {
  pallet: "Pallet",
  sheet: "Paper sheet",
  edge: "Known edge",
  phoneHeight: "Phone height",
};

/** All that was recorded of a measurement but its reference and notes, as labelled lines. */
export function receiptFacts(measurement: Measurement, formatTime: (instant: string) => string) {
  const { scan, scanConfidence, createdAt, updatedAt } = measurement;
  const facts = {
    "Handling unit": HANDLING_UNIT_LABELS[measurement.handlingUnit],
    Pieces: String(measurement.pieces),
    Length: sideWords(measurement, "length"),
    Width: sideWords(measurement, "width"),
    Height: sideWords(measurement, "height"),
    "Weight per piece": formatWeight(measurement.weightLbPerPiece, measurement.enteredWeightUnit),
    Method: METHOD_LABELS[measurement.captureMethod],
    "Scale taken from": scan && SCALE_LABELS[scan.scale],
    Confidence: scanConfidence !== null && formatConfidence(scanConfidence),
    Measured: formatTime(createdAt),
    "Last edited": updatedAt === createdAt ? "Never" : formatTime(updatedAt),
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? { label, value } : []));
}

function sideWords(measurement: Measurement, side: Side): string {
  const { scan, enteredLengthUnit: unit } = measurement;
  const size = formatLength(measurement[`${side}In`], unit);
  if (!scan) return size;
  const marginIn = scan.marginIn[side];
  return marginIn === null ? `${size} (typed)` : `${size} ${formatMargin(marginIn, unit)}`;
}

/** Rounded down, so that a scan just under the limit never reads as reaching it. */
function formatConfidence(confidence: number): string {
  return `${Math.floor(Math.round(confidence * 1e6) / 1e4)}%`;
}
