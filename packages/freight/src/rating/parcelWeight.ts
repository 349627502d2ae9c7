import type { Sizes } from "../units.ts";
import type { Load } from "./rateFreight.ts";

/** The cubic inches that parcel carriers bill as one pound. */
export const PARCEL_DIVISORS = [139, 166] as const;
export type ParcelDivisor = (typeof PARCEL_DIVISORS)[number];

/** A parcel's weights in whole pounds, and whether its size or its weight sets the bill. */
export type ParcelWeights = {
  dimensionalLbPerPiece: number;
  billableLbPerPiece: number;
  totalBillableLb: number;
  billedBy: "size" | "weight";
};

/** One piece's dimensional weight: each side up to a whole inch, the result up to a whole pound. */
export function dimensionalWeightLb(
  { lengthIn, widthIn, heightIn }: Sizes,
  divisor: number,
): number {
  return Math.ceil((Math.ceil(lengthIn) * Math.ceil(widthIn) * Math.ceil(heightIn)) / divisor);
}

/** Dimensional and billable weight. Each piece is billed at the greater of its two weights. */
export function parcelWeights(load: Load, divisor: number): ParcelWeights {
  const dimensionalLbPerPiece = dimensionalWeightLb(load, divisor);
  const actualLbPerPiece = Math.ceil(load.weightLbPerPiece);
  const billableLbPerPiece = Math.max(dimensionalLbPerPiece, actualLbPerPiece);
  return {
    dimensionalLbPerPiece,
    billableLbPerPiece,
    totalBillableLb: billableLbPerPiece * load.pieces,
    billedBy: dimensionalLbPerPiece > actualLbPerPiece ? "size" : "weight",
  };
}
