import { typeQuantity } from "@cubeslip/freight";
import { expect, test } from "vitest";
import { emptyDraft, scannedDraft } from "../../../../../../test/support/drafts.ts";
import { readFields } from "./readFields";
import { whatIsMissing } from "./whatIsMissing";

const { fields: empty } = emptyDraft();

test.each([
  ["a complete form", null, {}],
  ["an empty form", "Enter the sizes and weight", empty],
  ["a fresh scan", "Enter the weight", { weight: empty.weight }],
  ["a footprint", "Enter the height and weight", { height: empty.height, weight: empty.weight }],
  ["a height of 0", "Check the height", { ...empty, height: typeQuantity("0", "in", ".") }],
  ["a 41-character reference", "Check the reference", { reference: "7".repeat(41) }],
  ["a 40-character reference between spaces", null, { reference: ` ${"7".repeat(40)} ` }],
])("%s asks for %j", (_, missing, fields) => {
  expect(whatIsMissing(readFields({ ...scannedDraft().fields, ...fields }, "."))).toBe(missing);
});
