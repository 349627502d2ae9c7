import { Big } from "big.js";
import { CUBIC_INCHES_PER_CUBIC_FOOT, type Sizes } from "../units.ts";
import { bandOf, type ClassTable } from "./classTable.ts";
import { pieceDensityPcf } from "./density.ts";

/** Identical pieces to rate. A Measurement is one. */
export type Load = Sizes & { pieces: number; weightLbPerPiece: number };

/** What follows from sizes and weight. Only the density is rounded. */
export type Rating = {
  cubicFeet: number;
  totalWeightLb: number;
  densityPcf: number;
  freightClass: string;
};

/** The cube of all the pieces, which is known before their weight is. */
export function cubicFeetOf({ lengthIn, widthIn, heightIn }: Sizes, pieces: number): number {
  return (lengthIn * widthIn * heightIn * pieces) / CUBIC_INCHES_PER_CUBIC_FOOT;
}

/** Rates valid sizes and weight. The class is that of the density rounded half-up to 2 decimals. */
export function rateFreight(load: Load, table: ClassTable): Rating {
  const { pieces, weightLbPerPiece } = load;
  const densityPcf = pieceDensityPcf(load, weightLbPerPiece);
  return {
    cubicFeet: cubicFeetOf(load, pieces),
    totalWeightLb: Big(weightLbPerPiece).times(pieces).toNumber(),
    densityPcf,
    freightClass: bandOf(densityPcf, table).freightClass,
  };
}
