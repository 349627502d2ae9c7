import { bundledClassTable, shipmentTotals } from "@cubeslip/freight";
import { expect, test } from "vitest";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { fivePallets } from "../../../../../../test/support/fivePallets.ts";
import { billOfLadingText } from "./billOfLading";

function linesOf(units) {
  const totals = shipmentTotals(units, bundledClassTable);
  return billOfLadingText({ reference: "123-456789", units, totals }).split("\n");
}

test("a bill of lading gives each unit with its own class, then the totals", () => {
  expect(linesOf(fivePallets())).toEqual([
    "Reference / PRO: 123-456789",
    "1. 1 pallet, 48 x 40 x 52 in, 610 lb, 10.56 pcf, class 92.5",
    "2. 1 pallet, 48 x 40 x 36 in, 900 lb, 22.50 pcf, class 65",
    "3. 1 pallet, 48 x 48 x 70 in, 420 lb, 4.50 pcf, class 175",
    "4. 1 pallet, 50 x 42 x 61 in, 515 lb, 6.95 pcf, class 125",
    "5. 1 pallet, 96 x 40 x 30 in, 380 lb, 5.70 pcf, class 175",
    "Total: 5 pieces, 2,825 lb, 331.91 cu ft",
    "Pooled density: 8.51 pcf",
    "Classes are density-based. Commodity-specific items may classify differently.",
  ]);
});

test("a line of several pieces gives the size of each and the weight of all", () => {
  const [, line] = linesOf([measurementOf({ pieces: 2, heightIn: 40, weightLbPerPiece: 1200 })]);

  expect(line).toBe("1. 2 pallets, 48 x 40 x 40 in each, 2,400 lb in all, 27.00 pcf, class 65");
});
