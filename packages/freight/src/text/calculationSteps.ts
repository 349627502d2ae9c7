import { Big } from "big.js";
import { bandOf, type ClassBand, type ClassTable } from "../rating/classTable.ts";
import { exactCubicInches } from "../rating/density.ts";
import { rateFreight, type Load } from "../rating/rateFreight.ts";
import type { Measurement } from "../record/measurement.ts";
import { CUBIC_INCHES_PER_CUBIC_FOOT, STORED_PER_UNIT, type Unit } from "../units.ts";
import { formatCube, formatDensity, groupThousands, shownAmount } from "./format.ts";

/** One line of the working: "Cubic feet", "92,160 cu in ÷ 1,728", "53.33 cu ft". */
export type CalculationStep = { label: string; working: string; result: string };

type EnteredLoad = Load & Pick<Measurement, "enteredLengthUnit" | "enteredWeightUnit">;

// Enough for any amount in grams or hundredths of a centimetre, once converted.
const MOST_DECIMALS = 8;

/** How a load gets its class, in figures that give the same results on a calculator. */
export function calculationSteps(load: EnteredLoad, table: ClassTable): CalculationStep[] {
  const { cubicFeet, totalWeightLb, densityPcf, freightClass } = rateFreight(load, table);
  const sides = [load.lengthIn, load.widthIn, load.heightIn];
  const pieces = load.pieces === 1 ? "1 piece" : `${load.pieces} pieces`;
  const cubicInches = exactCubicInches(load).times(load.pieces);
  const volume = `${figure(cubicInches)} cu in`;
  const weight = `${figure(totalWeightLb)} lb`;
  return [
    ...(load.enteredLengthUnit === "cm" ? conversion("Inches", sides, "cm", "in") : []),
    ...(load.enteredWeightUnit === "kg"
      ? conversion("Pounds", [load.weightLbPerPiece], "kg", "lb")
      : []),
    { label: "Volume", working: `${product(sides)} in × ${pieces}`, result: volume },
    {
      label: "Cubic feet",
      working: `${volume} ÷ ${figure(CUBIC_INCHES_PER_CUBIC_FOOT)}`,
      result: formatCube(cubicFeet),
    },
    {
      label: "Total weight",
      working: `${figure(load.weightLbPerPiece)} lb × ${pieces}`,
      result: weight,
    },
    {
      label: "Density",
      working: `${weight} ÷ ${cubeToDivideBy(cubicInches, totalWeightLb, densityPcf)} cu ft`,
      result: formatDensity(densityPcf),
    },
    {
      label: "Class",
      working: `${formatDensity(densityPcf)} is ${bandWords(bandOf(densityPcf, table))}`,
      result: `Class ${freightClass}`,
    },
  ];
}

/** There is no step when the amounts were typed in the stored unit and are only shown in `from`. */
function conversion(label: string, stored: number[], from: Unit, to: Unit): CalculationStep[] {
  const factor = STORED_PER_UNIT[from];
  if (!stored.every((amount) => shownAmount(amount, from).times(factor).eq(amount))) return [];
  const entered = stored.map((amount) => shownAmount(amount, from));
  const working = `${product(entered)} ${from}, at ${figure(factor)} ${to} per ${from}`;
  return [{ label, working, result: `${product(stored)} ${to}` }];
}

/** The cube, to as many decimals as it takes for the division to give the density. */
function cubeToDivideBy(cubicInches: Big, weightLb: number, densityPcf: number): string {
  const cubicFeet = cubicInches.div(CUBIC_INCHES_PER_CUBIC_FOOT);
  const givesDensity = (cube: Big) => cube.gt(0) && Big(weightLb).div(cube).round(2).eq(densityPcf);
  let decimals = 4;
  while (decimals < Big.DP && !givesDensity(cubicFeet.round(decimals, Big.roundDown))) decimals++;
  return figure(cubicFeet, decimals);
}

/** Cut short, never rounded up: 533 ÷ 66.6667 would give 7.99 where the density is 8.00. */
function figure(amount: number | Big, decimals = MOST_DECIMALS): string {
  const cut = Big(amount).round(decimals, Big.roundDown);
  return groupThousands(cut.eq(amount) ? cut.toFixed() : `${cut.toFixed(decimals)}…`);
}

function product(amounts: (number | Big)[]): string {
  return amounts.map((amount) => figure(amount)).join(" × ");
}

function bandWords({ minPcf, maxPcf }: ClassBand): string {
  if (maxPcf === null) return `${minPcf} or more`;
  return minPcf === 0 ? `under ${maxPcf}` : `at least ${minPcf} and under ${maxPcf}`;
}
