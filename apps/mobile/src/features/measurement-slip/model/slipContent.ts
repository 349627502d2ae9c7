import {
  calculationSteps,
  formatDensity,
  type ClassTable,
  type Measurement,
} from "@cubeslip/freight";
import { fromByteArray } from "base64-js";
import { format } from "date-fns/format";
import { isLowConfidence } from "@/entities/measurement/model/isLowConfidence";
import {
  CLASS_LABEL,
  COMMODITY_NOTE,
  LOW_CONFIDENCE_WARNING,
} from "@/entities/measurement/model/labels";
import { receiptFacts } from "@/entities/receipt/model/receiptFacts";
import { outlinePaths } from "@/entities/snapshot/model/outlinePaths";
import type { Bytes } from "@/shared/device";
import { formatInstant } from "@/shared/lib/days";

const MOST_NOTE_LINES = 4;

interface Subject {
  measurement: Measurement;
  table: ClassTable;
  /** Null when there is no snapshot, or when it has not reached this phone. */
  jpeg: Bytes | null;
  /** Within a shipment: "Line 2 of 5". */
  place: string | null;
}

export type SlipContent = ReturnType<typeof slipContent>;

/** All that one slip says. */
export function slipContent({ measurement, table, jpeg, place }: Subject) {
  const { reference, freightClass, scan, snapshotRef } = measurement;
  return {
    place,
    reference: reference.trim(),
    warning: isLowConfidence(measurement) ? LOW_CONFIDENCE_WARNING : "",
    classLabel: CLASS_LABEL,
    freightClass,
    density: formatDensity(measurement.densityPcf),
    // iOS does not load local files while it prints.
    photoBase64: jpeg && fromByteArray(jpeg),
    whyNoPhoto: !jpeg && (snapshotRef === null ? "None taken" : "Not on this phone yet"),
    box: scan?.outline && outlinePaths(scan.outline),
    facts: receiptFacts(measurement, formatWithZone),
    steps: calculationSteps(measurement, table),
    tableVersion: table.version,
    notes: fitNotes(measurement.notes),
    isScan: Boolean(scan),
    commodityNote: COMMODITY_NOTE,
  };
}

/** "Jan 7, 2027, 2:05 PM UTC-06:00": a slip is read in other zones. */
function formatWithZone(instant: string): string {
  return `${formatInstant(instant)} UTC${format(instant, "xxx")}`;
}

/** Many lines are run together with ¶ between them, so that every word stays on the page. */
function fitNotes(notes: string): string {
  const lines = notes.trim().split(/\s*[\n\r\v\f\u2028\u2029]\s*/);
  return lines.join(lines.length > MOST_NOTE_LINES ? " ¶ " : "\n");
}
