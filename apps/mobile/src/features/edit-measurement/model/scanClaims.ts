import type { Measurement, Side } from "@cubeslip/freight";
import type { DraftScan } from "@/entities/draft/model/draft";

type ScanClaims = Pick<Measurement, "captureMethod" | "scanConfidence" | "scan">;

/**
 * What a record may honestly say of its scan. While any size is still the scan's, it keeps the
 * scan's confidence and box, and the margins of those sizes. With none left it is a manual entry.
 */
export function scanClaims(scan: DraftScan | null): ScanClaims {
  if (scan === null || scan.sides.length === 0) {
    return { captureMethod: "manual", scanConfidence: null, scan: null };
  }
  const { sides, confidence, evidence } = scan;
  const marginOf = (side: Side) =>
    evidence && sides.includes(side) ? evidence.marginIn[side] : null;
  const marginIn = {
    length: marginOf("length"),
    width: marginOf("width"),
    height: marginOf("height"),
  };
  return {
    captureMethod: "ar",
    scanConfidence: confidence,
    scan: evidence && { ...evidence, marginIn },
  };
}
