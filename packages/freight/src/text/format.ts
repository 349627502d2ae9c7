import { Big } from "big.js";
import { isWithinLimits } from "../limits.ts";
import { withoutFloatNoise } from "../floatNoise.ts";
import {
  fromStored,
  toStored,
  type LengthUnit,
  type Sizes,
  type Unit,
  type WeightUnit,
} from "../units.ts";

// Sixteenths of an inch, ounces and grams are shown in full; all else at two decimals.
const FINEST_STEPS_PER_UNIT = { in: 16, cm: 100, lb: 16, kg: 1000 };

/** Stored inches or pounds as the amount that people see in `unit`. */
export function shownAmount(stored: number, unit: Unit): Big {
  const amount = Big(fromStored(stored, unit));
  if (Number.isInteger(amount.times(FINEST_STEPS_PER_UNIT[unit]).toNumber())) return amount;

  const rounded = amount.round(2);
  const roundsPastLimit =
    isWithinLimits(stored, unit) && !isWithinLimits(toStored(rounded.toNumber(), unit), unit);
  return roundsPastLimit ? amount.round(2, Big.roundDown) : rounded;
}

export function groupThousands(figure: string): string {
  return figure.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** Inches or pounds as a figure in `unit`, without the unit: "1,200". */
export function quantityFigure(stored: number, unit: Unit): string {
  return groupThousands(shownAmount(stored, unit).toFixed());
}

/** "48.5 in" */
export function formatLength(inches: number, unit: LengthUnit): string {
  return `${quantityFigure(inches, unit)} ${unit}`;
}

/** "1,200 lb". No valid weight shows as 0. */
export function formatWeight(pounds: number, unit: WeightUnit): string {
  return `${quantityFigure(pounds, unit)} ${unit}`;
}

/** "48 × 40 × 48 in" */
export function formatSizes({ lengthIn, widthIn, heightIn }: Sizes, unit: LengthUnit): string {
  const figures = [lengthIn, widthIn, heightIn].map((inches) => quantityFigure(inches, unit));
  return `${figures.join(" × ")} ${unit}`;
}

/** "± 1.3 in", rounded up so that it never claims more than the scan did. */
export function formatMargin(inches: number, unit: LengthUnit): string {
  return `± ${Big(fromStored(inches, unit)).round(1, Big.roundUp).toFixed()} ${unit}`;
}

/** "53.33 cu ft". A cube under 0.1 gets two significant digits, so none shows as zero. */
export function formatCube(cubicFeet: number): string {
  const cube = withoutFloatNoise(cubicFeet);
  const figure = cubicFeet < 0.1 ? cube.prec(2).toFixed() : groupThousands(cube.toFixed(2));
  return `${figure} cu ft`;
}

/** "27.00" */
export function densityFigure(densityPcf: number): string {
  return groupThousands(Big(densityPcf).toFixed(2));
}

/** "27.00 pcf" */
export function formatDensity(densityPcf: number): string {
  return `${densityFigure(densityPcf)} pcf`;
}
