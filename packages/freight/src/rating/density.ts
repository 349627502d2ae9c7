import { Big } from "big.js";
import { withoutFloatNoise } from "../floatNoise.ts";
import { CUBIC_INCHES_PER_CUBIC_FOOT, type Sizes } from "../units.ts";

// A constructor of its own, whose divisions stop at two decimals and round half-up.
const TwoDecimals = Big();
TwoDecimals.DP = 2;
TwoDecimals.RM = Big.roundHalfUp;

// Floating point errs by under 0.00001 of a hundredth, even on the densest valid piece.
const NEAR_TIE_HUNDREDTHS = 0.001;

export function exactCubicInches({ lengthIn, widthIn, heightIn }: Sizes): Big {
  return Big(lengthIn).times(widthIn).times(heightIn);
}

/** Rounded half-up to 2 decimals; 0 when there is no cube. */
export function exactDensityPcf(weightLb: Big, cubicInches: Big): number {
  if (cubicInches.eq(0)) return 0;
  return TwoDecimals(weightLb).times(CUBIC_INCHES_PER_CUBIC_FOOT).div(cubicInches).toNumber();
}

/** A piece's density. Decimal division is slow, so it only settles ties such as 7.995. */
export function pieceDensityPcf(sizes: Sizes, weightLb: number): number {
  const cubicInches = sizes.lengthIn * sizes.widthIn * sizes.heightIn;
  const hundredths = (100 * weightLb * CUBIC_INCHES_PER_CUBIC_FOOT) / cubicInches;
  const isNearTie = Math.abs((hundredths % 1) - 0.5) < NEAR_TIE_HUNDREDTHS;
  return isNearTie
    ? exactDensityPcf(Big(weightLb), exactCubicInches(sizes))
    : Math.round(hundredths) / 100;
}

/** Total weight ÷ total cube, rounded like any density; 0 when there is no cube. */
export function pooledDensityPcf(totalWeightLb: number, cubicFeet: number): number {
  const cubicInches = withoutFloatNoise(cubicFeet * CUBIC_INCHES_PER_CUBIC_FOOT);
  return exactDensityPcf(withoutFloatNoise(totalWeightLb), cubicInches);
}
