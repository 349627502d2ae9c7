import { expect, test } from "vitest";
import { PALLET_SCAN, scannedDraft } from "../../../../../../test/support/drafts.ts";
import { typeSize, withPhoto } from "./fieldEdits";
import { scanClaims } from "./scanClaims";

const { fields: scanned } = scannedDraft();

test("a size typed over drops its margin, and the rest of the scan stands", () => {
  const { scan } = typeSize(scanned, "height", "50", ".");

  expect(scanClaims(scan)).toEqual({
    captureMethod: "ar",
    scanConfidence: 0.5,
    scan: { ...PALLET_SCAN.evidence, marginIn: { length: 1, width: 1.5, height: null } },
  });
});

test("a scan with every size typed over is a manual entry", () => {
  const { scan } = typeSize(scanned, "length", "48x40x50", ".");

  expect(scanClaims(scan)).toEqual({ captureMethod: "manual", scanConfidence: null, scan: null });
});

test("the measured box is not drawn over another photo", () => {
  const { scan } = withPhoto(scanned, "b".repeat(64));

  expect(scanClaims(scan).scan).toEqual({ ...PALLET_SCAN.evidence, outline: null });
});
