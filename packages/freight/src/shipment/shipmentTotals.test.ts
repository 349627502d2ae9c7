import { expect, test } from "vitest";
import { bundledClassTable } from "../rating/classTable.ts";
import { rateFreight } from "../rating/rateFreight.ts";
import { piece } from "../testing/loads.ts";
import { shipmentTotals } from "./shipmentTotals.ts";

const fivePallets = [
  piece(48, 40, 52, 610),
  piece(48, 40, 36, 900),
  piece(48, 48, 70, 420),
  piece(50, 42, 61, 515),
  piece(96, 40, 30, 380),
];

test("each of five pallets has its own density and class", () => {
  const ratings = fivePallets.map((pallet) => rateFreight(pallet, bundledClassTable));

  expect(ratings.map(({ densityPcf, freightClass }) => [densityPcf, freightClass])).toEqual([
    [10.56, "92.5"],
    [22.5, "65"],
    [4.5, "175"],
    [6.95, "125"],
    [5.7, "175"],
  ]);
});

test("five pallets pool to total weight over total cube, not to the mean of their densities", () => {
  expect(shipmentTotals(fivePallets, bundledClassTable)).toEqual({
    pieces: 5,
    cubicFeet: expect.closeTo(331.91, 2),
    totalWeightLb: 2825,
    densityPcf: 8.51,
    freightClass: "100",
  });
});

test("a shipment of one record rates as that record does, also on a tie", () => {
  const load = { ...piece(40, 40, 72, 533), pieces: 7 };

  expect(shipmentTotals([load], bundledClassTable)).toEqual({
    ...rateFreight(load, bundledClassTable),
    pieces: 7,
  });
});

test("like units a hair under a class break stay under it when pooled", () => {
  const unit = piece(78.3463, 67.12585, 568.1091, 25926.432832982);

  expect(shipmentTotals([unit, unit, unit, unit], bundledClassTable).freightClass).toBe("85");
});
