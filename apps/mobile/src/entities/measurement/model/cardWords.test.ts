import { toStored } from "@cubeslip/freight";
import { afterEach, expect, test, vi } from "vitest";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { cardWords } from "./cardWords";

afterEach(() => vi.unstubAllEnvs());

const wordsFor = (fields) => cardWords(measurementOf(fields), "2026-01-15");

test("a card shows sizes and weight in the units that they were entered in", () => {
  const words = wordsFor({
    lengthIn: toStored(120, "cm"),
    widthIn: toStored(80, "cm"),
    heightIn: toStored(150, "cm"),
    enteredLengthUnit: "cm",
    weightLbPerPiece: toStored(300, "kg"),
    enteredWeightUnit: "kg",
  });

  expect(words).toMatchObject({ sizes: "120 × 80 × 150 cm", load: "Pallet · 300 kg" });
});

test.each([
  ["crate", "3 crates · 500 lb each"],
  ["other", "3 pieces · 500 lb each"],
])("a card of several pieces of kind %s reads %s", (handlingUnit, load) => {
  expect(wordsFor({ handlingUnit, pieces: 3 }).load).toBe(load);
});

test("a card saved at 23:30 in Chicago is still of today there", () => {
  vi.stubEnv("TZ", "America/Chicago");

  expect(wordsFor({ createdAt: "2026-01-16T05:30:00.000Z" }).time).toBe("Today, 11:30 PM");
});
