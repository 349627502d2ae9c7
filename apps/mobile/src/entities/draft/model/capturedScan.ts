import {
  SIDES,
  type DecimalMark,
  type HandlingUnit,
  type ScanEvidence,
  type Sizes,
} from "@cubeslip/freight";
import { sizeFields, type DraftFields } from "./draft";

/** A half EUR pallet, the smallest in common use, is 31.5 in long. */
const SHORTEST_PALLET_IN = 31;

export interface CapturedScan extends Sizes {
  confidence: number;
  evidence: ScanEvidence;
  snapshotRef: string | null;
  advice: string | null;
}

/** A scan replaces the sizes and the picture, and leaves all that was typed. */
export function withScan(fields: DraftFields, scan: CapturedScan, mark: DecimalMark): DraftFields {
  const { confidence, evidence, snapshotRef, advice } = scan;
  // By a re-scan the person has seen the form, and its handling unit is their choice.
  const isRescan = fields.scan !== null;
  return {
    ...fields,
    ...sizeFields(scan, fields.lengthUnit, mark),
    handlingUnit: isRescan ? fields.handlingUnit : handlingUnitOf(scan, fields.handlingUnit),
    snapshotRef,
    scan: { sides: [...SIDES], confidence, evidence, advice },
  };
}

/** The usual unit, unless the scan plainly shows another. */
function handlingUnitOf({ evidence, lengthIn }: CapturedScan, usual: HandlingUnit): HandlingUnit {
  if (evidence.scale === "pallet") return usual === "carton" ? "pallet" : usual;
  return usual === "pallet" && lengthIn < SHORTEST_PALLET_IN ? "carton" : usual;
}
