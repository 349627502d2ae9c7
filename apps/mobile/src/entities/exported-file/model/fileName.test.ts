import { expect, test } from "vitest";
import { fileName } from "./fileName";

test.each([
  ["123-456789", "Cubeslip_123-456789.pdf"],
  ["../../a/b\\c", "Cubeslip_a-b-c.pdf"],
  ['PO #7: 50% <b>"x"?*|\n', "Cubeslip_PO-7-50-b-x.pdf"],
  ["Müller 貨物", "Cubeslip_Müller-貨物.pdf"],
  ["📦 ❤️ \u202E", "Cubeslip.pdf"],
])("the reference %j gives the file name %s", (reference, name) => {
  expect(fileName([reference], "pdf")).toBe(name);
});
