import { bundledClassTable, classDoubt, roomToBreaks } from "@cubeslip/freight";
import { expect, test } from "vitest";
import { doubtSentence, stepsSentence } from "./breakAdvice";

const pallet = { lengthIn: 48, widthIn: 40, heightIn: 48, pieces: 1, weightLbPerPiece: 500 };

function adviceOn(load, towards, units = { lengthUnit: "in", weightUnit: "lb" }) {
  const steps = roomToBreaks(load, bundledClassTable, units)[towards];
  return stepsSentence(towards, steps, units)?.replace(/\s/g, " ");
}

test("two ways to one cheaper class name it once", () => {
  expect(adviceOn(pallet, "cheaper")).toBe("3 in lower, or 34 lb more: class 92.5");
});

test("what tips a load into the dearer class is given in the user's units", () => {
  expect(adviceOn(pallet, "dearer", { lengthUnit: "cm", weightUnit: "kg" })).toBe(
    "22 cm taller, or 34 kg less: class 125",
  );
});

test("two ways that lead to different classes each name their own", () => {
  const carton = { lengthIn: 6, widthIn: 6, heightIn: 6, pieces: 1, weightLbPerPiece: 1 };

  expect(adviceOn(carton, "cheaper")).toBe("2 in lower: class 85, or 1 lb more: class 70");
});

test("the cheapest class has no advice towards a cheaper one", () => {
  expect(adviceOn({ ...pallet, weightLbPerPiece: 3000 }, "cheaper")).toBeUndefined();
});

test("a scan in doubt names the side to check, with its margin", () => {
  const marginIn = { length: 1, width: 2.5, height: 1 };
  const doubt = classDoubt({ ...pallet, weightLbPerPiece: 430 }, marginIn, bundledClassTable);

  expect(doubtSentence(doubt, "in")).toContain("Check the width (± 2.5 in)");
});
