import { MAX_REFERENCE_LENGTH } from "../limits.ts";

/** The reference in a barcode, or why it cannot be one. */
export type BarcodeCheck = { ok: true; reference: string } | { ok: false; message: string };

const PRINTABLE_ASCII = /^[ -~]+$/;

/** Takes a scanned barcode as a reference, unless it is empty, too long or holds odd characters. */
export function checkBarcode(text: string): BarcodeCheck {
  const reference = text.trim();
  if (reference === "") return unusable("is empty");
  if (reference.length > MAX_REFERENCE_LENGTH) {
    return unusable(`is too long: a reference holds ${MAX_REFERENCE_LENGTH} characters`);
  }
  if (!PRINTABLE_ASCII.test(reference)) return unusable("holds odd characters");
  return { ok: true, reference };
}

function unusable(cause: string): BarcodeCheck {
  return { ok: false, message: `This barcode ${cause}. Scan the PRO label, or type the number.` };
}
