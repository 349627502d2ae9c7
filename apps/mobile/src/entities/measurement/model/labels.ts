import type { HandlingUnit } from "@cubeslip/freight";

export const HANDLING_UNIT_LABELS: Record<HandlingUnit, string> = {
  pallet: "Pallet",
  crate: "Crate",
  carton: "Carton",
  other: "Other",
};

export const CLASS_LABEL = "Density-based class";
export const COMMODITY_NOTE = "Commodity-specific items may classify differently.";
export const LOW_CONFIDENCE_WARNING = "Low confidence – verify or re-scan";
