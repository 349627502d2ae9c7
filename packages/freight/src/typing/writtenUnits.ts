import { Big } from "big.js";
import { INCHES_PER_FOOT, STORED_PER_UNIT, type Measure } from "../units.ts";

/** A unit that people write after an amount, whatever the field is set to. */
export type WrittenUnit = { measure: Measure; storedPerUnit: Big; names: string[] };

const { cm, kg } = STORED_PER_UNIT;

export const WRITTEN_UNITS = {
  in: unit("size", Big(1), '" in ins inch inches'),
  ft: unit("size", Big(INCHES_PER_FOOT), "' ft foot feet"),
  mm: unit("size", cm.div(10), "mm millimeter millimeters millimetre millimetres"),
  cm: unit("size", cm, "cm cms centimeter centimeters centimetre centimetres"),
  m: unit("size", cm.times(100), "m meter meters metre metres"),
  oz: unit("weight", Big(1).div(16), "oz ounce ounces"),
  lb: unit("weight", Big(1), "# lb lbs pound pounds"),
  g: unit("weight", kg.div(1000), "g gram grams"),
  kg: unit("weight", kg, "kg kgs kilo kilos kilogram kilograms"),
};

const ALL_UNITS = Object.values(WRITTEN_UNITS);

/** No valid side is a thousand of these. */
export const NEVER_IN_THOUSANDS = [WRITTEN_UNITS.in, WRITTEN_UNITS.ft, WRITTEN_UNITS.m];

/** The unit that may follow another, as in 4 ft 2 in. */
export const SMALLER_UNIT = new Map([
  [WRITTEN_UNITS.ft, WRITTEN_UNITS.in],
  [WRITTEN_UNITS.m, WRITTEN_UNITS.cm],
  [WRITTEN_UNITS.lb, WRITTEN_UNITS.oz],
  [WRITTEN_UNITS.kg, WRITTEN_UNITS.g],
]);

export function unitNamed(name: string): WrittenUnit | undefined {
  return ALL_UNITS.find(({ names }) => names.includes(name));
}

/** The letters that would make `start` a unit's name: "m" for "c". */
export function unitNameEndings(start: string): string[] {
  return ALL_UNITS.flatMap(({ names }) => names)
    .filter((name) => name.startsWith(start))
    .map((name) => name.slice(start.length));
}

function unit(measure: Measure, storedPerUnit: Big, names: string): WrittenUnit {
  return { measure, storedPerUnit, names: names.split(" ") };
}
