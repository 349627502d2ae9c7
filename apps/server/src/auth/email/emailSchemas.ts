import { z } from "zod";

const NOT_AN_ADDRESS = "Enter an email address like name@company.com.";
const MAX_ADDRESS_LENGTH = 254;

// Keyboards add spaces after a dot, and a pasted address can bring invisible marks along.
const SPACES_AND_INVISIBLES = /[\s\p{Cf}]/gu;

/** One address, however it was typed: without spaces and in lower case. */
export const emailAddressSchema = z
  .string(NOT_AN_ADDRESS)
  .transform((typed) => typed.replace(SPACES_AND_INVISIBLES, "").toLowerCase())
  .pipe(z.string().max(MAX_ADDRESS_LENGTH, NOT_AN_ADDRESS))
  .pipe(z.email(NOT_AN_ADDRESS));

/** Six digits, also when pasted as "123 456". */
export const emailedCodeSchema = z
  .string("Enter the six-digit code.")
  .transform((typed) => typed.replace(SPACES_AND_INVISIBLES, ""))
  .pipe(z.string().regex(/^\d{6}$/, "Enter the six-digit code."));
