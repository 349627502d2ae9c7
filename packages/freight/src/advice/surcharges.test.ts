import { expect, test } from "vitest";
import { bundledClassTable } from "../rating/classTable.ts";
import { piece } from "../testing/loads.ts";
import { toStored } from "../units.ts";
import { nonStackableRating, surchargeNotes } from "./surcharges.ts";

const cm = (amount) => toStored(amount, "cm");
const times = (pieces, load) => ({ ...load, pieces });

test.each([
  ["a standard pallet", [], [piece(48, 40, 48, 500)]],
  ["a length just under 8 ft", [], [piece(95.99, 40, 30, 380)]],
  ["a height of 8 ft", [], [piece(48, 40, 96, 500)]],
  ["a length of 8 ft", ["overLength"], [piece(96, 40, 30, 380)]],
  ["a width of 243.84 cm", ["overLength"], [piece(40, cm(243.84), 30, 380)]],
  ["750 cu ft at 5.99 pcf", ["cubicCapacity"], Array(10).fill(piece(48, 45, 60, 449))],
  [
    "750 cu ft typed in cm",
    ["cubicCapacity"],
    [times(10, piece(cm(121.92), cm(114.3), cm(152.4), 400))],
  ],
  ["750 cu ft at 6 pcf", [], [times(10, piece(48, 45, 60, 450))]],
  ["749 cu ft at 4 pcf", [], [times(749, piece(12, 12, 12, 4))]],
])("%s gets the notes %j", (_freight, kinds, loads) => {
  expect(surchargeNotes(loads).map((note) => note.kind)).toEqual(kinds);
});

const ratedNonStackable = (handlingUnit, heightIn) =>
  nonStackableRating({ ...piece(48, 40, heightIn, 500), handlingUnit }, bundledClassTable);

test.each(["pallet", "crate"])(
  "a 48 × 40 in %s of 500 lb rated 96 in high is class 175",
  (kind) => {
    expect(ratedNonStackable(kind, 48)).toMatchObject({ densityPcf: 4.69, freightClass: "175" });
  },
);

test.each([
  ["carton", 48],
  ["pallet", cm(243.84)],
  ["pallet", 100],
])("a %s that is %d in high has no non-stackable rating", (kind, heightIn) => {
  expect(ratedNonStackable(kind, heightIn)).toBeNull();
});
