import { z } from "zod";
import {
  MAX_NOTES_LENGTH,
  MAX_PIECES,
  MAX_REFERENCE_LENGTH,
  MAX_SIDE_IN,
  MAX_WEIGHT_LB,
  MIN_PIECES,
  MIN_SIDE_IN,
  MIN_STORED_SIDE_IN,
  MIN_WEIGHT_LB,
} from "../limits.ts";
import { isStorableText } from "../text/cleanText.ts";
import { HANDLING_UNITS, LENGTH_UNITS, WEIGHT_UNITS } from "../units.ts";
import { scanEvidenceSchema } from "./scanEvidence.ts";
import { timeSchema } from "./time.ts";

function sideSchema(name: string) {
  return z
    .number(`${name} must be from ${MIN_SIDE_IN} to ${MAX_SIDE_IN} in.`)
    .min(MIN_STORED_SIDE_IN)
    .max(MAX_SIDE_IN);
}

function textSchema(name: string, maxLength: number) {
  return z
    .string(`${name} must be text of at most ${maxLength} characters.`)
    .max(maxLength)
    .refine(isStorableText, `${name} cannot be saved with a broken character. Type it again.`);
}

/** The shape of a record on the wire. `checkMeasurement` also checks that its figures agree. */
export const measurementSchema = z.object(
  {
    id: z.guid("The record's id is not a UUID."),
    reference: textSchema("The reference", MAX_REFERENCE_LENGTH),
    handlingUnit: z.enum(
      HANDLING_UNITS,
      "The handling unit must be pallet, crate, carton or other.",
    ),
    pieces: z
      .int(`Pieces must be a whole number from ${MIN_PIECES} to ${MAX_PIECES}.`)
      .min(MIN_PIECES)
      .max(MAX_PIECES),
    lengthIn: sideSchema("The length"),
    widthIn: sideSchema("The width"),
    heightIn: sideSchema("The height"),
    enteredLengthUnit: z.enum(LENGTH_UNITS, "The size unit must be in or cm."),
    weightLbPerPiece: z
      .number(`The weight must be from ${MIN_WEIGHT_LB} to ${MAX_WEIGHT_LB} lb a piece.`)
      .min(MIN_WEIGHT_LB)
      .max(MAX_WEIGHT_LB),
    enteredWeightUnit: z.enum(WEIGHT_UNITS, "The weight unit must be lb or kg."),
    totalWeightLb: z.number("The total weight must be a number.").min(0),
    cubicFeet: z.number("The cubic feet must be a number.").min(0),
    densityPcf: z.number("The density must be a number.").min(0),
    freightClass: z.string("The class is missing."),
    classStandardVersion: z.iso.date("The class table's version is not a date."),
    captureMethod: z.enum(["ar", "manual"], "The method must be a scan or manual entry."),
    scanConfidence: z
      .number("The scan's confidence must be from 0 to 1.")
      .min(0)
      .max(1)
      .nullable()
      .default(null),
    snapshotRef: z
      .string("The link to the snapshot is damaged. Take the picture again.")
      .regex(/^[0-9a-f]{64}$/)
      .nullable()
      .default(null),
    notes: textSchema("The notes", MAX_NOTES_LENGTH),
    createdAt: timeSchema("The time of measuring"),
    updatedAt: timeSchema("The time of the last edit"),
    /** When the content last changed, if a deletion or its undoing has moved `updatedAt` since. */
    editedAt: timeSchema("The time of the last edit").optional(),
    deleted: z.boolean("The record does not say whether it is deleted."),
    scan: scanEvidenceSchema.nullable().optional(),
  },
  "This is not a measurement.",
);

/** One saved record, as the phone and the server exchange it. */
export type Measurement = z.infer<typeof measurementSchema>;
