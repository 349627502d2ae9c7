import { expect, test } from "vitest";
import { emptyDraft, PALLET_SCAN, scannedDraft } from "../../../../../../test/support/drafts.ts";
import { withScan } from "./capturedScan";

const scanOf = (scale, lengthIn) => ({
  ...PALLET_SCAN,
  lengthIn,
  widthIn: 14,
  evidence: { ...PALLET_SCAN.evidence, scale },
});

test.each([
  ["sheet", 18, "carton", "pallet"],
  ["pallet", 48, "pallet", "carton"],
  ["edge", 48, "pallet", "pallet"],
  ["pallet", 24, "pallet", "pallet"],
  ["pallet", 48, "crate", "crate"],
  ["sheet", 18, "crate", "crate"],
])(
  "a scan by %s, %d in long, is a %s when the usual unit is a %s",
  (scale, lengthIn, unit, usual) => {
    const fields = { ...emptyDraft().fields, handlingUnit: usual };

    expect(withScan(fields, scanOf(scale, lengthIn), ".").handlingUnit).toBe(unit);
  },
);

test("a re-scan leaves the handling unit as it was chosen", () => {
  const fields = { ...scannedDraft().fields, handlingUnit: "carton" };

  expect(withScan(fields, PALLET_SCAN, ".").handlingUnit).toBe("carton");
});
