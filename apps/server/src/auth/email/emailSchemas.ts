import { z } from "zod";

const NOT_AN_ADDRESS = "Enter an email address like name@company.com.";
const NOT_A_CODE = "Enter the six-digit code.";
const MAX_ADDRESS_LENGTH = 254;
const TOP_LEVEL_DOMAIN = /\.[a-z][a-z\d-]+$/;

// Keyboards add spaces after a dot, and a pasted address can bring invisible marks along.
const SPACES_AND_INVISIBLES = /[\s\p{Cf}]/gu;

/** One address, however it was typed: without spaces and in lower case. */
export const emailAddressSchema = z
  .string(NOT_AN_ADDRESS)
  .transform((typed) => typed.replace(SPACES_AND_INVISIBLES, "").toLowerCase())
  .pipe(z.string().max(MAX_ADDRESS_LENGTH, NOT_AN_ADDRESS))
  // Zod's own pattern refuses real addresses, such as shipping&receiving@company.com.
  .pipe(z.email({ pattern: z.regexes.html5Email, error: NOT_AN_ADDRESS }).regex(TOP_LEVEL_DOMAIN));

/** Six digits, also when pasted as "123 456" or sent as a number. */
export const emailedCodeSchema = z
  .union([z.string(), z.number().transform(sixDigits)], NOT_A_CODE)
  .transform((typed) => typed.replace(SPACES_AND_INVISIBLES, ""))
  .pipe(z.string().regex(/^\d{6}$/, NOT_A_CODE));

export function sixDigits(code: number): string {
  return String(code).padStart(6, "0");
}
