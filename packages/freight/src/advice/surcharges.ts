import thresholds from "../data/surcharges.json";
import { withoutFloatNoise } from "../floatNoise.ts";
import type { ClassTable } from "../rating/classTable.ts";
import { rateFreight, type Load, type Rating } from "../rating/rateFreight.ts";
import { sumLoads } from "../shipment/shipmentTotals.ts";
import { INCHES_PER_FOOT, leastCountingAs, type HandlingUnit } from "../units.ts";

/** A charge that carriers may add, with the sentence that every screen shows for it. */
export type SurchargeNote = {
  kind: "overLength" | "cubicCapacity";
  title: string;
  message: string;
};

const { overLength, cubicCapacity, nonStackable } = thresholds;

/** The height at which some carriers rate freight that cannot be stacked. */
export const NON_STACKABLE_HEIGHT_IN = nonStackable.ratedHeightIn;

const OVER_LENGTH_FROM_IN = leastCountingAs(overLength.fromFeet * INCHES_PER_FOOT);

const OVER_LENGTH_NOTE: SurchargeNote = {
  kind: "overLength",
  title: "Over-length",
  message: `Freight ${overLength.fromFeet} ft or longer often carries a surcharge. Carriers differ.`,
};

const CUBIC_CAPACITY_NOTE: SurchargeNote = {
  kind: "cubicCapacity",
  title: "Cubic capacity",
  message:
    `A shipment of ${cubicCapacity.fromCubicFeet} cu ft or more under ` +
    `${cubicCapacity.underPcf} pcf often carries a minimum charge. Carriers differ.`,
};

/** The surcharges that one record, or a whole shipment, may attract. Usually none. */
export function surchargeNotes(loads: readonly Load[]): SurchargeNote[] {
  const notes = [];
  if (loads.some(isOverLength)) notes.push(OVER_LENGTH_NOTE);
  if (isLargeAndLight(loads)) notes.push(CUBIC_CAPACITY_NOTE);
  return notes;
}

/** The rating at `NON_STACKABLE_HEIGHT_IN`; null unless it is a pallet or crate lower than that. */
export function nonStackableRating(
  load: Load & { handlingUnit: HandlingUnit },
  table: ClassTable,
): Rating | null {
  const takesFloorSpace = load.handlingUnit === "pallet" || load.handlingUnit === "crate";
  if (!takesFloorSpace || load.heightIn >= leastCountingAs(NON_STACKABLE_HEIGHT_IN)) return null;
  return rateFreight({ ...load, heightIn: NON_STACKABLE_HEIGHT_IN }, table);
}

function isOverLength({ lengthIn, widthIn }: Load): boolean {
  return Math.max(lengthIn, widthIn) >= OVER_LENGTH_FROM_IN;
}

function isLargeAndLight(loads: readonly Load[]): boolean {
  const { cubicFeet, densityPcf } = sumLoads(loads);
  const shownCube = withoutFloatNoise(cubicFeet).round(2);
  return shownCube.gte(cubicCapacity.fromCubicFeet) && densityPcf < cubicCapacity.underPcf;
}
