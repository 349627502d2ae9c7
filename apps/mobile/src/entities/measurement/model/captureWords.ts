import type { Measurement, ScanEvidence } from "@cubeslip/freight";

export const METHOD_NAMES: Record<Measurement["captureMethod"], string> = {
  ar: "Camera scan",
  manual: "Manual entry",
};

export const SCALE_NAMES: Record<ScanEvidence["scale"], string> = {
  pallet: "Pallet",
  sheet: "Paper sheet",
  edge: "Known edge",
  phoneHeight: "Phone height",
};

/** Rounded down, so that a scan just under the limit never reads as reaching it. */
export function formatConfidence(confidence: number): `${number}%` {
  // In floating point, 0.58 × 100 is a hair under 58.
  return `${Math.floor(Math.round(confidence * 1e9) / 1e7)}%`;
}
