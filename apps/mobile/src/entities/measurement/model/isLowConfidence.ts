import type { Measurement } from "@cubeslip/freight";
import { CONFIDENT } from "@cubeslip/scan-geometry";

export function isLowConfidence({ scanConfidence }: Pick<Measurement, "scanConfidence">): boolean {
  return scanConfidence !== null && scanConfidence < CONFIDENT;
}
