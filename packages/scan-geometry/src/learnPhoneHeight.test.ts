import { expect, test } from "vitest";
import { learnPhoneHeight } from "./learnPhoneHeight.ts";

const scanAt = (heightIn) => ({ heightIn, marginIn: 2, confidence: 0.9, scaleKind: "pallet" });
const habit = [58, 60, 59].map(scanAt);

test("two scans leave the default height, unlearnt", () => {
  expect(learnPhoneHeight(habit.slice(1))).toEqual({
    kind: "phoneHeight",
    heightIn: 55,
    learnt: false,
  });
});

test("three confident scans teach their middle height", () => {
  expect(learnPhoneHeight(habit)).toMatchObject({ heightIn: 59, learnt: true });
});

test.each([
  ["on a bench", scanAt(24)],
  ["from a step", scanAt(85)],
  ["scaled by the height itself", { ...scanAt(50), scaleKind: "phoneHeight" }],
  ["of low confidence", { ...scanAt(50), confidence: 0.59 }],
  ["that says little of the height", { ...scanAt(50), marginIn: 9 }],
])("a scan %s teaches nothing", (_, scan) => {
  expect(learnPhoneHeight([...habit, scan])).toEqual(learnPhoneHeight(habit));
});

test("a phone that changes hands learns the new height", () => {
  const scans = [...Array(30).fill(scanAt(62)), ...Array(10).fill(scanAt(50))];

  expect(learnPhoneHeight(scans).heightIn).toBe(50);
});

test("a phone shared by a tall and a short person learns a wide spread", () => {
  expect(learnPhoneHeight([48, 62, 49, 63].map(scanAt)).spreadIn).toBeGreaterThan(7);
});
