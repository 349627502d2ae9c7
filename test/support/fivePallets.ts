import { measurementOf } from "../../dev/sampleMeasurements.ts";

/** One shipment, a minute between pallets: 331.91 cu ft and 2,825 lb, so 8.51 pcf pooled. */
export function fivePallets(firstAt = new Date(2026, 5, 10, 9)) {
  return [
    [48, 40, 52, 610],
    [48, 40, 36, 900],
    [48, 48, 70, 420],
    [50, 42, 61, 515],
    [96, 40, 30, 380],
  ].map(([lengthIn, widthIn, heightIn, weightLbPerPiece], index) =>
    measurementOf({
      reference: "123-456789",
      lengthIn,
      widthIn,
      heightIn,
      weightLbPerPiece,
      createdAt: new Date(firstAt.getTime() + index * 60_000).toISOString(),
    }),
  );
}
