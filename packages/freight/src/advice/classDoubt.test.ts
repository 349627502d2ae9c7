import { expect, test } from "vitest";
import { bundledClassTable } from "../rating/classTable.ts";
import { piece } from "../testing/loads.ts";
import { classDoubt } from "./classDoubt.ts";

const doubtAt = (pounds, margins) =>
  classDoubt(piece(48, 40, 48, pounds), margins, bundledClassTable);

test("a typed 48 × 40 × 48 in at 430 lb is one inch of height from class 125", () => {
  expect(doubtAt(430, null)).toEqual({
    freightClass: "125",
    side: "height",
    marginIn: 1,
    cause: "typedHeight",
  });
});

test("a typed load with more than an inch to spare raises no doubt", () => {
  expect(doubtAt(440, null)).toBeNull();
});

test("a scan whose margins stay inside the band raises no doubt", () => {
  expect(doubtAt(430, { length: 0, width: 0, height: 0.3 })).toBeNull();
});

test("margins count together, and the side that moves the cube most is named", () => {
  expect(doubtAt(450, { length: 1.1, width: 1, height: 1.1 })).toEqual({
    freightClass: "125",
    side: "width",
    marginIn: 1,
    cause: "scanMargin",
  });
});

test("a height typed over a scan is allowed the same inch as a manual entry", () => {
  expect(doubtAt(430, { length: 0.1, width: 0.1, height: null })).toMatchObject({
    side: "height",
    cause: "typedHeight",
  });
});
