import type { DraftScan } from "@/entities/draft/model/draft";
import { isLowConfidence } from "@/entities/measurement/model/isLowConfidence";
import { LOW_CONFIDENCE_WARNING } from "@/entities/measurement/model/labels";
import { Banner } from "@/shared/ui";
import { scanAgain } from "../model/scanAgain";
import { scanClaims } from "../model/scanClaims";

export function LowConfidenceWarning({ scan }: { scan: DraftScan }) {
  if (!isLowConfidence(scanClaims(scan))) return null;
  return (
    <Banner
      tone="warning"
      title={LOW_CONFIDENCE_WARNING}
      message={scan.advice ?? "Check the sizes with a tape, and type them in."}
      action={{ label: "Re-scan", onPress: scanAgain }}
    />
  );
}
