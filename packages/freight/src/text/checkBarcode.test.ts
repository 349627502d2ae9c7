import { expect, test } from "vitest";
import { checkBarcode } from "./checkBarcode.ts";

test("a PRO barcode keeps its zeros and loses its line ending", () => {
  expect(checkBarcode("001-2345678\r\n")).toEqual({ ok: true, reference: "001-2345678" });
});

test("a barcode of 40 characters fits", () => {
  expect(checkBarcode("7".repeat(40)).ok).toBe(true);
});

test.each([
  [" ", "empty"],
  ["7".repeat(41), "too long"],
  ["420\u001d9400", "odd characters"],
  ["12\ufffd34", "odd characters"],
])("the barcode %j is refused with the words '%s'", (text, cause) => {
  expect(checkBarcode(text)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});
