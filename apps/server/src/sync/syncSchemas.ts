import { classTableSchema, measurementSchema } from "@cubeslip/freight";
import { z } from "zod";
import { defaultsSchema } from "../account/accountSchemas.ts";
import { cursorSchema } from "./cursor.ts";

const MAX_PUSH_RECORDS = 1000;

/** All that is left of a record 30 days after its deletion. */
export const purgedRecordSchema = measurementSchema
  .pick({ id: true, updatedAt: true })
  .extend({ deleted: z.literal(true) })
  .strict()
  .meta({ id: "PurgedRecord" });

const recordSchema = z.union([measurementSchema.meta({ id: "Measurement" }), purgedRecordSchema]);

export type SyncedRecord = z.infer<typeof recordSchema>;

/** What a push should hold, as the OpenAPI file describes it. */
export const pushBodySchema = z.array(recordSchema).max(MAX_PUSH_RECORDS);

/** What a push must hold to be read at all. Its records are then checked one by one. */
export const pushEnvelopeSchema = z
  .array(z.unknown(), "A push must be an array of measurements.")
  .max(MAX_PUSH_RECORDS, `A push holds at most ${MAX_PUSH_RECORDS} records.`);

const pushResultSchema = z
  .object({ id: z.string(), status: z.enum(["ok", "refused"]), reason: z.string().optional() })
  .meta({ id: "PushResult" });

export type PushResult = z.infer<typeof pushResultSchema>;

const ownChangesSchema = z
  .object({ from: z.string(), to: z.string() })
  .describe("Two cursors with nothing between them but this push's records, just as sent.")
  .meta({ id: "OwnChanges" });

export const pushAnswerSchema = z
  .object({ results: z.array(pushResultSchema), ownChanges: ownChangesSchema.optional() })
  .meta({ id: "PushAnswer" });

export const pullQuerySchema = z.object({
  since: z
    .preprocess((text) => text || undefined, cursorSchema.optional())
    .optional()
    .describe("The last pull's cursor. The first pull has none."),
  classTables: z
    .string()
    .transform((versions) => versions.split(","))
    .optional()
    .describe("The class table versions that the phone has, with commas between them."),
});

export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullAnswerSchema = z
  .object({
    records: z.array(recordSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
    remaining: z.number().describe("How many records come after this page."),
    epochChanged: z.boolean().describe("The server was restored, and this page starts from zero."),
    defaults: defaultsSchema,
    classTables: z
      .array(classTableSchema.meta({ id: "ClassTable" }))
      .describe("The versions that the phone lacks, oldest first."),
  })
  .meta({ id: "PullAnswer" });

export type PullAnswer = z.infer<typeof pullAnswerSchema>;
