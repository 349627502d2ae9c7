import { toStored } from "./units.ts";

/** The standard pallets, the most common first. */
export const PALLET_FOOTPRINTS = [
  { id: "48x40", label: "48 × 40", lengthIn: 48, widthIn: 40 },
  { id: "48x48", label: "48 × 48", lengthIn: 48, widthIn: 48 },
  { id: "42x42", label: "42 × 42", lengthIn: 42, widthIn: 42 },
  { id: "eur", label: "EUR", lengthIn: toStored(120, "cm"), widthIn: toStored(80, "cm") },
] as const;

/** One of the standard pallets. */
export type PalletFootprint = (typeof PALLET_FOOTPRINTS)[number];
