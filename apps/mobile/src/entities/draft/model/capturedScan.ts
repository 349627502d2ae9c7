import { SIDES, type DecimalMark, type ScanEvidence, type Sizes } from "@cubeslip/freight";
import { sizeFields, type DraftFields } from "./draft";

export interface CapturedScan extends Sizes {
  confidence: number;
  evidence: ScanEvidence;
  snapshotRef: string | null;
  advice: string | null;
}

/** A scan replaces the sizes and the picture, and leaves all else as it was typed. */
export function withScan(fields: DraftFields, scan: CapturedScan, mark: DecimalMark): DraftFields {
  const { confidence, evidence, snapshotRef, advice } = scan;
  return {
    ...fields,
    ...sizeFields(scan, fields.lengthUnit, mark),
    snapshotRef,
    scan: { sides: [...SIDES], confidence, evidence, advice },
  };
}
