import { Big } from "big.js";

// A double holds 15 digits; sums and quotients spoil the last few.
const TRUSTED_DIGITS = 12;

/** The decimal that a floating-point result stands for: 120 for 119.99999999999999. */
export function withoutFloatNoise(result: number): Big {
  return Big(result).prec(TRUSTED_DIGITS);
}
