// Units, limits and standard pallets
export {
  CUBIC_INCHES_PER_CUBIC_FOOT,
  fromStored,
  HANDLING_UNITS,
  LENGTH_UNITS,
  SIDES,
  toStored,
  WEIGHT_UNITS,
} from "./units.ts";
export type { HandlingUnit, LengthUnit, Side, Sizes, Unit, WeightUnit } from "./units.ts";
export * from "./limits.ts";
export * from "./palletFootprints.ts";

// Cube, density, class and parcel weight
export * from "./rating/classTable.ts";
export { pooledDensityPcf } from "./rating/density.ts";
export * from "./rating/parcelWeight.ts";
export * from "./rating/rateFreight.ts";

// What the phone and the server exchange, and its validator
export * from "./record/checkMeasurement.ts";
export * from "./record/measurement.ts";
export * from "./record/scanEvidence.ts";
export * from "./record/userDefaults.ts";

// Reading what people type and paste
export type { DecimalMark } from "./typing/parseNumber.ts";
export * from "./typing/readQuantity.ts";
export * from "./typing/splitSizes.ts";
export * from "./typing/typedQuantity.ts";

// Showing figures, and handling references and notes
export * from "./text/calculationSteps.ts";
export * from "./text/checkBarcode.ts";
export { cleanText } from "./text/cleanText.ts";
export {
  densityFigure,
  formatCube,
  formatDensity,
  formatLength,
  formatMargin,
  formatSizes,
  formatWeight,
  quantityFigure,
} from "./text/format.ts";
export * from "./text/searchKey.ts";

// Advice on one record, and shipments of several
export * from "./advice/classDoubt.ts";
export * from "./advice/roomToBreaks.ts";
export * from "./advice/surcharges.ts";
export * from "./shipment/shipmentAround.ts";
export { shipmentTotals, type ShipmentTotals } from "./shipment/shipmentTotals.ts";
