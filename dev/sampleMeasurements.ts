import {
  bundledClassTable,
  rateFreight,
  type HandlingUnit,
  type Measurement,
} from "@cubeslip/freight";
import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

const DAY_MS = 86_400_000;
const UNIT_MIX: HandlingUnit[] = [
  "pallet",
  "pallet",
  "pallet",
  "pallet",
  "carton",
  "carton",
  "crate",
  "other",
];
const NOTES = [
  "",
  "",
  "",
  "",
  "Do not stack",
  "Shrink wrap torn on one corner",
  "Door 4, liftgate at delivery",
];

/** Believable measurements, oldest first, over the `days` up to `untilMs`. One seed gives one set. */
export function sampleMeasurements(
  count: number,
  { seed = 1, days = 730, untilMs = Date.now() } = {},
): Measurement[] {
  const generator = xoroshiro128plus(seed);
  const between = (least: number, most: number) =>
    unsafeUniformIntDistribution(least, most, generator);
  const oneOf = <Item>(items: Item[]) => items[between(0, items.length - 1)] as Item;
  const hex = (digits: number) =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, "0");
  const stepMs = Math.floor((days * DAY_MS) / count);

  function sizesOf(unit: HandlingUnit) {
    if (unit === "pallet")
      return { lengthIn: between(48, 51), widthIn: between(40, 43), heightIn: between(20, 84) };
    if (unit === "carton")
      return { lengthIn: between(16, 30), widthIn: between(8, 16), heightIn: between(6, 24) };
    return { lengthIn: between(48, 100), widthIn: between(24, 48), heightIn: between(24, 72) };
  }

  return Array.from({ length: count }, (_, index) => {
    const handlingUnit = oneOf(UNIT_MIX);
    const sizes = sizesOf(handlingUnit);
    const cubicFeet = (sizes.lengthIn * sizes.widthIn * sizes.heightIn) / 1728;
    const densityPcf = 2 ** (between(15, 50) / 10);
    return measurementOf({
      ...sizes,
      id: `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(6)}${hex(6)}`,
      reference: `${between(100, 999)}-${between(100_000, 999_999)}`,
      handlingUnit,
      pieces: oneOf([1, 1, 1, 1, 2, 4]),
      weightLbPerPiece: Math.ceil(cubicFeet * densityPcf),
      notes: oneOf(NOTES),
      createdAt: new Date(
        untilMs - (count - 1 - index) * stepMs - between(0, stepMs),
      ).toISOString(),
    });
  });
}

/** A valid measurement: a 48 × 40 × 48 in pallet of 500 lb, made now, but for the fields given. */
export function measurementOf(fields: Partial<Measurement> = {}): Measurement {
  const load = {
    lengthIn: 48,
    widthIn: 40,
    heightIn: 48,
    pieces: 1,
    weightLbPerPiece: 500,
    ...fields,
  };
  const createdAt = fields.createdAt ?? new Date().toISOString();
  return {
    id: fields.id ?? crypto.randomUUID(),
    reference: "",
    handlingUnit: "pallet",
    enteredLengthUnit: "in",
    enteredWeightUnit: "lb",
    classStandardVersion: bundledClassTable.version,
    captureMethod: "manual",
    scanConfidence: null,
    snapshotRef: null,
    scan: null,
    notes: "",
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...rateFreight(load, bundledClassTable),
    ...load,
  };
}
