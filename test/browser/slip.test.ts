import { bundledClassTable, toStored } from "@cubeslip/freight";
import { afterAll, expect, test } from "vitest";
import { slipContent } from "@/features/measurement-slip/model/slipContent";
import { slipHtml } from "@/features/measurement-slip/model/slipHtml";
import { launchChromium } from "../../dev/chromium.ts";
import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { SCANNED } from "../support/scannedFields.ts";

const FULLEST = {
  ...SCANNED,
  reference: "W".repeat(40),
  pieces: 999,
  enteredLengthUnit: "cm",
  enteredWeightUnit: "kg",
  lengthIn: toStored(1234.56, "cm"),
  widthIn: toStored(234.56, "cm"),
  heightIn: toStored(123.45, "cm"),
  weightLbPerPiece: toStored(22_222.2, "kg"),
};

const SLIPS = [
  { measurement: measurementOf(), jpeg: null },
  ...["a\n".repeat(250), `a\nb\nc\n${"W".repeat(494)}`].map((notes) => ({
    measurement: measurementOf({ ...FULLEST, notes }),
    jpeg: Uint8Array.of(0xff, 0xd8, 0xff),
  })),
].map((subject) => slipContent({ ...subject, table: bundledClassTable, place: null }));

const browser = await launchChromium();
afterAll(() => browser.close());
const page = await browser.newPage();
await page.setContent(slipHtml(SLIPS));

test.each([
  ["Android", 816, 1056],
  ["iOS", 765, 990],
])("each slip takes one page of the size that %s lays out", async (_, width, height) => {
  const pdf = await page.pdf({ width, height });

  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(SLIPS.length);
});

test("formulas, markup, an emoji and a control character in the notes stay text", async () => {
  const notes = "=1+1 +A1 @x <b>bold</b> &amp; {{style}} 📦 \u0007";
  const measurement = measurementOf({ notes });
  const slip = await browser.newPage();

  await slip.setContent(
    slipHtml([slipContent({ measurement, table: bundledClassTable, jpeg: null, place: null })]),
  );

  expect(await slip.locator(".notes").textContent()).toBe(notes);
});

test("nothing is cut off the fullest slip", async () => {
  const hiddenPx = await page
    .locator("section")
    .evaluateAll((slips) => slips.map((slip) => slip.scrollHeight - slip.clientHeight));

  expect(hiddenPx).toEqual([0, 0, 0]);
});
