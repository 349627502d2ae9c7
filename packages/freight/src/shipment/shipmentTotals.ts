import { Big } from "big.js";
import { bandOf, type ClassTable } from "../rating/classTable.ts";
import { exactCubicInches, exactDensityPcf } from "../rating/density.ts";
import type { Load, Rating } from "../rating/rateFreight.ts";
import { CUBIC_INCHES_PER_CUBIC_FOOT } from "../units.ts";

/** A shipment's sums. Its density is pooled (total weight ÷ total cube), and its class follows. */
export type ShipmentTotals = Rating & { pieces: number };

/** Adds up a shipment and rates it as one load. */
export function shipmentTotals(loads: readonly Load[], table: ClassTable): ShipmentTotals {
  const sums = sumLoads(loads);
  return { ...sums, freightClass: bandOf(sums.densityPcf, table).freightClass };
}

export function sumLoads(loads: readonly Load[]): Omit<ShipmentTotals, "freightClass"> {
  let pieces = 0;
  let cubicInches = Big(0);
  let weightLb = Big(0);
  for (const load of loads) {
    pieces += load.pieces;
    cubicInches = cubicInches.plus(exactCubicInches(load).times(load.pieces));
    weightLb = weightLb.plus(Big(load.weightLbPerPiece).times(load.pieces));
  }
  return {
    pieces,
    cubicFeet: cubicInches.toNumber() / CUBIC_INCHES_PER_CUBIC_FOOT,
    totalWeightLb: weightLb.toNumber(),
    densityPcf: exactDensityPcf(weightLb, cubicInches),
  };
}
