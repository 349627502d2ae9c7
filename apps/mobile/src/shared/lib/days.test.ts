import * as fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { chosenRange } from "./dayChoice";
import {
  dayOf,
  daysIn,
  formatDayRange,
  formatInstant,
  formatRelativeDay,
  instantsOf,
  lastDays,
} from "./days";

afterEach(() => vi.unstubAllEnvs());

// Santiago skips a midnight each year, Havana has one twice, and Lord Howe shifts by half an hour.
const ZONES = [
  "America/Chicago",
  "Europe/Berlin",
  "America/Santiago",
  "America/Havana",
  "Australia/Lord_Howe",
];

test.each([
  ["America/Chicago", "2026-01-16T05:30:00.000Z", "Jan 15, 2026, 11:30 PM"],
  ["Europe/Berlin", "2026-01-14T23:30:00.000Z", "Jan 15, 2026, 12:30 AM"],
])("in %s, %s reads as %s", (zone, instant, words) => {
  vi.stubEnv("TZ", zone);

  expect(formatInstant(instant)).toBe(words);
});

test.each([
  ["America/Chicago", "2026-03-08", "2026-03-08T06:00:00.000Z", "2026-03-09T05:00:00.000Z"],
  ["Europe/Berlin", "2026-10-25", "2026-10-24T22:00:00.000Z", "2026-10-25T23:00:00.000Z"],
  ["America/Santiago", "2026-09-06", "2026-09-06T04:00:00.000Z", "2026-09-07T03:00:00.000Z"],
  ["America/Havana", "2026-11-01", "2026-11-01T04:00:00.000Z", "2026-11-02T05:00:00.000Z"],
])("in %s the clocks change on %s, and that day is whole", (zone, day, start, end) => {
  vi.stubEnv("TZ", zone);

  expect(instantsOf({ from: day, to: day })).toEqual({ start, end });
});

test.each(ZONES)("in %s no day of a year is doubled or dropped", (zone) => {
  vi.stubEnv("TZ", zone);
  const calendar = Array.from({ length: 365 }, (_, index) =>
    new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10),
  );

  expect(daysIn(lastDays(365, "2026-12-31"))).toEqual(calendar);
});

test.each(["2026-09-06", "2026-09-12"])(
  "the week up to %s, with a skipped midnight at one end, has seven days",
  (today) => {
    vi.stubEnv("TZ", "America/Santiago");

    expect(daysIn(lastDays(7, today))).toHaveLength(7);
  },
);

test.each(ZONES)("in %s every moment lies within its own day", (zone) => {
  vi.stubEnv("TZ", zone);
  const moments = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2030, 0) });

  fc.assert(
    fc.property(moments, (ms) => {
      const { start, end } = instantsOf(lastDays(1, dayOf(ms)));
      return Date.parse(start) <= ms && ms < Date.parse(end);
    }),
  );
});

test.each([
  ["today", "2027-01-03", "2027-01-03", "2027-01-03"],
  ["last7Days", "2027-01-03", "2026-12-28", "2027-01-03"],
  ["last30Days", "2027-01-03", "2026-12-05", "2027-01-03"],
  ["lastMonth", "2027-01-03", "2026-12-01", "2026-12-31"],
  ["lastMonth", "2028-03-31", "2028-02-01", "2028-02-29"],
])("the preset %s on %s runs from %s to %s", (preset, today, from, to) => {
  expect(chosenRange(preset, today)).toEqual({ from, to });
});

test.each([
  ["2027-01-03", "Today"],
  ["2027-01-02", "Yesterday"],
  ["2027-01-01", "Jan 1"],
  ["2026-12-31", "Dec 31, 2026"],
])("on Jan 3, 2027, the day %s is called %s", (day, words) => {
  expect(formatRelativeDay(day, "2027-01-03")).toBe(words);
});

test.each([
  ["2027-01-03", "Jan 3, 2027"],
  ["2027-01-01", "Jan 1 – Jan 3, 2027"],
  ["2026-12-28", "Dec 28, 2026 – Jan 3, 2027"],
])("a range from %s reads %s", (from, words) => {
  expect(formatDayRange({ from, to: "2027-01-03" })).toBe(words);
});
