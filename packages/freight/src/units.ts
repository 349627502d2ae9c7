import { Big } from "big.js";
import { withoutFloatNoise } from "./floatNoise.ts";

/** The kinds of handling unit, in the order that screens list them. */
export const HANDLING_UNITS = ["pallet", "crate", "carton", "other"] as const;
export type HandlingUnit = (typeof HANDLING_UNITS)[number];

/** The units that sizes are typed and shown in. They are stored in inches. */
export const LENGTH_UNITS = ["in", "cm"] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** The units that weights are typed and shown in. They are stored in pounds. */
export const WEIGHT_UNITS = ["lb", "kg"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** Any unit that a field can be set to. */
export type Unit = LengthUnit | WeightUnit;

/** The three sides, in the order that the trade writes them. */
export const SIDES = ["length", "width", "height"] as const;
export type Side = (typeof SIDES)[number];

/** The sizes of one piece. */
export type Sizes = { lengthIn: number; widthIn: number; heightIn: number };

/** The divisor that turns L × W × H into cubic feet. */
export const CUBIC_INCHES_PER_CUBIC_FOOT = 1728;

export const INCHES_PER_FOOT = 12;
export const STORED_PER_UNIT = { in: Big(1), cm: Big("0.3937"), lb: Big(1), kg: Big("2.20462") };
const TRUE_CM_PER_INCH = Big("2.54");

export type Measure = "size" | "weight";

export function measureOf(unit: Unit): Measure {
  return unit === "in" || unit === "cm" ? "size" : "weight";
}

/** An amount in `unit` as the inches or pounds that are stored. */
export function toStored(amount: number, unit: Unit): number {
  return STORED_PER_UNIT[unit].times(amount).toNumber();
}

/** Stored inches or pounds as an amount in `unit`, not rounded. */
export function fromStored(stored: number, unit: Unit): number {
  return withoutFloatNoise(stored / STORED_PER_UNIT[unit].toNumber()).toNumber();
}

/**
 * The least stored length that counts as `inches`. The factor 0.3937 is a hair short, so
 * 2.54 cm is stored as 0.999998 in and must still count as an inch.
 */
export function leastCountingAs(inches: number): number {
  return toStored(TRUE_CM_PER_INCH.times(inches).toNumber(), "cm");
}
