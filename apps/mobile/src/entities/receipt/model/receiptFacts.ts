import {
  formatLength,
  formatMargin,
  formatWeight,
  type Measurement,
  type Side,
} from "@cubeslip/freight";
import {
  formatConfidence,
  METHOD_NAMES,
  SCALE_NAMES,
} from "@/entities/measurement/model/captureWords";
import { HANDLING_UNIT_LABELS } from "@/entities/measurement/model/labels";

/** All that was recorded of a measurement but its reference and notes, as labelled lines. */
export function receiptFacts(measurement: Measurement, formatTime: (instant: string) => string) {
  const { scan, scanConfidence, createdAt, updatedAt, editedAt = updatedAt } = measurement;
  const facts = {
    "Handling unit": HANDLING_UNIT_LABELS[measurement.handlingUnit],
    Pieces: String(measurement.pieces),
    Length: sideWords(measurement, "length"),
    Width: sideWords(measurement, "width"),
    Height: sideWords(measurement, "height"),
    "Weight per piece": formatWeight(measurement.weightLbPerPiece, measurement.enteredWeightUnit),
    Method: METHOD_NAMES[measurement.captureMethod],
    "Scale taken from": scan && SCALE_NAMES[scan.scale],
    Confidence: scanConfidence !== null && formatConfidence(scanConfidence),
    Measured: formatTime(createdAt),
    "Last edited": editedAt === createdAt ? "Never" : formatTime(editedAt),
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
