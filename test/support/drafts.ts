import { randomUUID } from "node:crypto";
import { INITIAL_DEFAULTS, typeQuantity } from "@cubeslip/freight";
import { withScan } from "@/entities/draft/model/capturedScan";
import { newDraft } from "@/entities/draft/model/draft";

const corner = { x: 1, y: 1 };
const quad = { left: corner, near: corner, right: corner, far: corner };

export const PALLET_SCAN = {
  lengthIn: 48,
  widthIn: 40,
  heightIn: 48,
  confidence: 0.5,
  evidence: {
    scale: "pallet",
    marginIn: { length: 1, width: 1.5, height: 2 },
    outline: { widthPx: 1200, heightPx: 1600, floor: quad, top: quad },
  },
  snapshotRef: "a".repeat(64),
  advice: null,
} as const;

export const emptyDraft = () => newDraft(randomUUID(), INITIAL_DEFAULTS);

/** `PALLET_SCAN` with a weight of 500 lb: ready to save. */
export function scannedDraft() {
  const draft = emptyDraft();
  const weight = typeQuantity("500", "lb", ".");
  return { ...draft, fields: withScan({ ...draft.fields, weight }, PALLET_SCAN, ".") };
}
