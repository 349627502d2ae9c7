import * as fc from "fast-check";
import { expect, test } from "vitest";
import { piece } from "../testing/loads.ts";
import { toStored } from "../units.ts";
import { bundledClassTable } from "./classTable.ts";
import { pooledDensityPcf } from "./density.ts";
import { rateFreight } from "./rateFreight.ts";

const rate = (load) => rateFreight(load, bundledClassTable);

test.each([
  [48, 40, 48, 500, 9.38, "100"],
  [48, 40, 60, 1000, 15, "70"],
  [48, 40, 48, 444, 8.33, "100"],
  [40, 40, 72, 533, 8, "100"],
  [48, 40, 46, 511, 10, "92.5"],
  [2, 2, 2, 0.1, 21.6, "70"],
  [600, 600, 600, 0.1, 0, "400"],
  [1, 1, 1, 50_000, 86_400_000, "50"],
])("%d × %d × %d in at %d lb is %d pcf, class %s", (l, w, h, pounds, densityPcf, freightClass) => {
  expect(rate(piece(l, w, h, pounds))).toMatchObject({ densityPcf, freightClass });
});

test("pieces multiply cube and weight, and leave the density alone", () => {
  expect(rate({ ...piece(48, 40, 40, 1200), pieces: 2 })).toEqual({
    cubicFeet: 800 / 9,
    totalWeightLb: 2400,
    densityPcf: 27,
    freightClass: "65",
  });
});

test("a cubic metre of 100 kg is 6.24 pcf, class 125", () => {
  const metre = toStored(100, "cm");

  expect(rate(piece(metre, metre, metre, toStored(100, "kg")))).toMatchObject({
    densityPcf: 6.24,
    freightClass: "125",
  });
});

test("three pieces of 0.1 lb weigh exactly 0.3 lb", () => {
  expect(rate({ ...piece(2, 2, 2, 0.1), pieces: 3 }).totalWeightLb).toBe(0.3);
});

test("the density agrees with whole-number arithmetic for any sizes and weight", () => {
  const sideTenths = fc.bigInt(10n, 6000n);

  fc.assert(
    fc.property(sideTenths, sideTenths, sideTenths, fc.bigInt(1n, 500_000n), (l, w, h, weight) => {
      const cube = l * w * h;
      const hundredths = (2n * weight * 1728n * 10_000n + cube) / (2n * cube);
      const load = piece(...[l, w, h, weight].map((tenths) => Number(tenths) / 10));

      expect(rate(load).densityPcf).toBe(Number(hundredths) / 100);
    }),
  );
});

test("every density that ends in half a hundredth rounds up", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), (hundredths) => {
      const fortyCubicFeet = piece(48, 40, 36, (4 * hundredths + 2) / 10);

      expect(rate(fortyCubicFeet).densityPcf).toBe((hundredths + 1) / 100);
    }),
  );
});

test("the pooled density of one record is that record's density, also on a tie", () => {
  const { totalWeightLb, cubicFeet } = rate(piece(48, 40, 48, 444));

  expect(pooledDensityPcf(totalWeightLb, cubicFeet)).toBe(8.33);
});

test("the pooled density of nothing is 0", () => {
  expect(pooledDensityPcf(0, 0)).toBe(0);
});
