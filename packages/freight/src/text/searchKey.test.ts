import { expect, test } from "vitest";
import { searchKey } from "./searchKey.ts";

test.each([
  ["123456789", "123-456789"],
  ["123 456789", "123–456789"],
  ["po 12.7", "PO#12/7"],
  ["MÜLLER", "Müller"],
  ["Mu\u0308ller", "Müller"],
  ["muller", "Müller"],
  ["STRASSE", "Straße"],
  ["ΟΔΟΣ1", "οδος 1"],
  ["İZMİR", "izmir"],
  ["o’hare", "O'Hare"],
  ["ＡＢ１２", "ab\u200b12"],
])("%s and %s compare as the same", (typed, saved) => {
  expect(searchKey(typed)).toBe(searchKey(saved));
});

test.each(["50%", "a_b", "0012345678", "화물", "📦"])("%s keeps every character", (text) => {
  expect(searchKey(text)).toBe(text);
});
