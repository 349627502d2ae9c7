import { z } from "zod";
import { PARCEL_DIVISORS } from "../rating/parcelWeight.ts";
import { HANDLING_UNITS, LENGTH_UNITS, WEIGHT_UNITS } from "../units.ts";
import { timeSchema } from "./time.ts";

/** The settings that follow a user from phone to phone. */
export const userDefaultsSchema = z.object({
  defaultLengthUnit: z.enum(LENGTH_UNITS),
  defaultWeightUnit: z.enum(WEIGHT_UNITS),
  defaultHandlingUnit: z.enum(HANDLING_UNITS),
  parcelDivisor: z.literal(PARCEL_DIVISORS),
  updatedAt: timeSchema("The time of the last change"),
});

/** A user's default units, handling unit and parcel divisor. */
export type UserDefaults = z.infer<typeof userDefaultsSchema>;

/** A new user's defaults, stamped at the epoch so that any real choice wins over them. */
export const INITIAL_DEFAULTS: UserDefaults = {
  defaultLengthUnit: "in",
  defaultWeightUnit: "lb",
  defaultHandlingUnit: "pallet",
  parcelDivisor: 139,
  updatedAt: new Date(0).toISOString(),
};
