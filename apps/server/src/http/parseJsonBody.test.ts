import * as fc from "fast-check";
import { expect, test } from "vitest";
import { parseJsonBody } from "./parseJsonBody.ts";

const parse = (text, encoding) => parseJsonBody(Buffer.from(text, encoding));
const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);
const zeros = (count) => JSON.stringify(Array(count).fill(0));
const punctuation = fc.string({
  unit: fc.constantFrom(...'[{,"\\]}'),
  maxLength: 500,
  size: "max",
});

test("JSON may be nested 32 levels deep", () => {
  expect(parse(nested(32))).toEqual(JSON.parse(nested(32)));
});

test("deeper JSON is refused before it is parsed", () => {
  expect(() => parse("[".repeat(33))).toThrow("at most 32 levels");
});

test("JSON may hold 100,000 values", () => {
  expect(parse(zeros(100_000))).toHaveLength(100_000);
});

test("one value more is refused", () => {
  expect(() => parse(zeros(100_001))).toThrow("at most 100000 values");
});

test("brackets inside text never count as nesting", () => {
  fc.assert(
    fc.property(punctuation, (text) => {
      const notes = [text, "[".repeat(40)];
      expect(parse(JSON.stringify(notes))).toEqual(notes);
    }),
  );
});

test("no text hides the nesting that follows it", () => {
  fc.assert(
    fc.property(punctuation, (text) => {
      expect(() => parse(`[${JSON.stringify(text)},${nested(32)}]`)).toThrow("at most 32 levels");
    }),
  );
});

test("a byte order mark is ignored", () => {
  expect(parse('\ufeff["café"]')).toEqual(["café"]);
});

test("text in Latin-1 is refused, not stored with its accents lost", () => {
  expect(() => parse('["café"]', "latin1")).toThrow("UTF-8");
});
