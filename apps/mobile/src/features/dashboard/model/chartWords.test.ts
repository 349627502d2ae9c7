import { expect, test } from "vitest";
import { classesSummary, dailySummary, formatShare } from "./chartWords";

test("a screen reader gets each busy day's figure and the number of empty days", () => {
  const days = [
    { day: "2026-01-14", count: 2, cubicFeet: 120 },
    { day: "2026-01-15", count: 0, cubicFeet: 0 },
    { day: "2026-01-16", count: 1, cubicFeet: 0.00463 },
  ];

  expect(dailySummary(days, "cubicFeet")).toBe(
    "Cubic feet per day. Jan 14: 120.00 cu ft; Jan 16: 0.0046 cu ft; none on 1 other day.",
  );
});

test("a screen reader gets each class's count and share", () => {
  const classes = [
    { freightClass: "92.5", count: 1 },
    { freightClass: "100", count: 3 },
  ];

  expect(classesSummary(classes, 4)).toBe(
    "Class distribution. Class 92.5: 1 measurement, 25%; Class 100: 3 measurements, 75%.",
  );
});

test.each([
  [1, "<1%"],
  [999, ">99%"],
  [1000, "100%"],
])("%d in 1,000 reads as %s", (count, share) => {
  expect(formatShare(count, 1000)).toBe(share);
});
