import * as fc from "fast-check";
import { expect, test } from "vitest";
import { digitsOfCode } from "./typedCode";

test.each([
  "012345",
  " 012345\n",
  "012 345",
  "012-345",
  "0 1 2 3 4 5",
  "\u200e012\u00a0345",
  "０１２３４５",
  "012345 is your Cubeslip sign-in code",
  "Your Cubeslip sign-in code is 012345. Enter it in the app within 10 minutes.",
  "Jan 7, 2027 at 9:41: your code is 012 345",
])("%j reads as the code 012345", (text) => {
  expect(digitsOfCode(text)).toBe("012345");
});

test("typed digits stay as they are, so a longer number is never cut down to a code", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,12}$/), (digits) => digitsOfCode(digits) === digits),
  );
});

test("a code is found among any words", () => {
  const words = fc.lorem();
  fc.assert(
    fc.property(words, fc.stringMatching(/^\d{6}$/), words, (before, code, after) => {
      expect(digitsOfCode(`10 ${before} ${code} ${after} 2027`)).toBe(code);
    }),
  );
});
