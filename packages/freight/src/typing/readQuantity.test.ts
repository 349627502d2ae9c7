import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { isWithinLimits } from "../limits.ts";
import { readPieces, readQuantity } from "./readQuantity.ts";

const UNITS = ["in", "cm", "lb", "kg"];
const valueOf = (value) => ({ status: "value", value });
const errorOf = (cause) => ({ status: "error", message: expect.stringContaining(cause) });

describe.each([".", ","])("on a phone whose decimal mark is '%s'", (mark) => {
  const read = (text, unit) => readQuantity(text, unit, mark);

  describe.each([
    [48.5, "in", ["48 1/2", "48-1/2", "48½", "48 ½", "48-½", "48 1⁄2", '48.5"', " 48.5 in "]],
    [48.5, "in", ["48,5", "48.5 IN.", "48.5\u00a0inches", "４８．５", "\u200e48.5″", "٤٨٫٥"]],
    [50, "in", [`4'2"`, "4 ft 2 in", "4’2”", "4′ 2″", `4'-2"`, "4'2", "4'2''", "4 ft., 2 in."]],
    [50.5, "in", [`4' 2 1/2"`, "4 feet 2½ inches"]],
    [48, "in", ["48.", "48,", "048", "4 ft"]],
    [48.125, "in", ["48.125", "48⅛"]],
    [47.244, "in", ["120 cm", "1200mm", "1.2 m", "1,2 m", "1 m 20 cm", "１２０㎝"]],
    [47.244, "cm", ["120", "47.244 in"]],
    [12.5, "lb", ["12,5", "12.5", "12 lb 8 oz", "200 oz"]],
    [1200, "lb", ["1200", "1 200", "1\u202f200", "1’200", "1200#", "1200 lbs."]],
    [1200.5, "lb", ["1.200,5", "1,200.5", "1 200,5"]],
    [1.10231, "lb", ["0.5 kg", ",5 kg", "0,500 kg", "500 g", "½ kilo"]],
  ])("%d is stored when a field in %s holds", (stored, unit, texts) => {
    test.each(texts)("%s", (text) => {
      expect(read(text, unit)).toEqual(valueOf(stored));
    });
  });

  test.each([
    ["48abc", "in", "“abc” is not a unit"],
    ["1e3", "lb", "“e” is not a unit"],
    ["48 kg", "in", "not a unit of size"],
    ["48 in", "lb", "not a unit of weight"],
    ["-5", "in", "negative"],
    ["−5", "in", "negative"],
    ["4..8", "in", "not a number"],
    ["48²", "in", "not a number"],
    ["1,20,0", "lb", "not a number"],
    ["tall", "in", "not a number"],
    ["481/2", "in", "fraction"],
    ["40/48", "in", "fraction"],
    ["48 in 40 in", "in", "just one size"],
    ["1 m 5", "cm", "just one size"],
    ["4 ft 20 in", "in", "too much"],
    ["9".repeat(100), "lb", "too long"],
    ["0", "in", "1 to 600 in"],
    ["0", "cm", "to 1"],
    ["601", "in", "1 to 600 in"],
    ["0.09", "lb", "lb"],
  ])("%s in a field in %s is an error that names the cause", (text, unit, cause) => {
    expect(read(text, unit)).toEqual(errorOf(cause));
  });

  test.each([
    ["48 15/16 inches", "in"],
    ["48-1/2", "in"],
    ["4 ft 2 in", "in"],
    ["120.5 cm", "cm"],
    ["1 200 lbs", "lb"],
    [".5", "kg"],
  ])("no error shows on the way to typing %s", (text, unit) => {
    const statuses = [...text].map((_, index) => read(text.slice(0, index + 1), unit).status);

    expect(statuses).not.toContain("error");
  });

  test("a half-typed fraction keeps a message for when the field is left", () => {
    expect(read("48 1/", "in")).toEqual({
      status: "partial",
      message: "Write a fraction like 48 1/2.",
    });
  });

  test("spaces alone are an empty field", () => {
    expect(read(" \u00a0", "in")).toEqual({ status: "empty" });
  });

  test.each(UNITS)("both limits that the range message shows in %s are valid", (unit) => {
    const limits = read("99999", unit).message.match(/\d[\d.,]*/g);

    expect(limits.map((limit) => read(limit, unit).status)).toEqual(["value", "value"]);
  });

  test("no text crashes the reader or gives a value past the limits", () => {
    const pieces = fc.constantFrom(..."0123456789.,/- '\"½x", "ft", "cm", "kg", "000");
    const texts = fc.oneof(
      fc.string({ unit: pieces, maxLength: 7 }),
      fc.string({ unit: "binary" }),
    );

    fc.assert(
      fc.property(texts, fc.constantFrom(...UNITS), (text, unit) => {
        const reading = read(text, unit);
        return reading.status !== "value" || isWithinLimits(reading.value, unit);
      }),
      { numRuns: 2000 },
    );
  });
});

test.each(["1,200", "1,200 lbs"])("%s is 1200 lb where the decimal mark is a full stop", (text) => {
  expect(readQuantity(text, "lb", ".")).toEqual(valueOf(1200));
});

test.each(["1,200", "1.200", "1,200 lbs"])(
  "%s is ambiguous where the decimal mark is a comma",
  (text) => {
    expect(readQuantity(text, "lb", ",")).toEqual(errorOf("could mean 1200 or 1,2"));
  },
);

test("48,125 in is a decimal where the decimal mark is a comma", () => {
  expect(readQuantity("48,125", "in", ",")).toEqual(valueOf(48.125));
});

test.each([
  ["cm", "Enter 2.54 to 1,524 cm."],
  ["lb", "Enter 0.1 to 50,000 lb."],
  ["kg", "Enter 0.05 to 22,679 kg."],
])("a field in %s gives its range in that unit", (unit, message) => {
  expect(readQuantity("0", unit, ".")).toEqual({ status: "error", message });
});

test.each(["12", " 12 ", "012", "１２", "12.", "12.00", "12 pcs"])("%s is 12 pieces", (text) => {
  expect(readPieces(text)).toEqual(valueOf(12));
});

test.each(["0", "1000", "1,000", "1.5", "-1", "1e2", "two"])("%s is no piece count", (text) => {
  expect(readPieces(text)).toEqual(errorOf("1 to 999"));
});
