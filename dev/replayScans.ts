// Replays stored scans through the fit that the Scan screen calls: one JSON case a line in, one
// JSON answer a line out. The format is in docs/scanning.md.
import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { fitScan, MARK_NAMES, type ScanCase } from "@cubeslip/scan-geometry";
import { z } from "zod";

const number = z.number();
const footprint = { lengthIn: number, widthIn: number };

const caseSchema: z.ZodType<ScanCase> = z.object({
  handlingUnit: z.enum(["pallet", "crate", "carton", "other"]),
  image: z.object({ widthPx: number, heightPx: number }),
  focalPx: number.nullable().default(null),
  gravity: z.tuple([number, number, number]).nullable().default(null),
  marks: z.partialRecord(z.enum(MARK_NAMES), z.tuple([number, number])),
  scale: z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("pallet"), ...footprint, loadWithin: z.boolean().optional() }),
    z.object({ kind: z.literal("sheet"), ...footprint }),
    z.object({
      kind: z.literal("edge"),
      edge: z.enum(["left", "right", "height"]),
      lengthIn: number,
    }),
    z.object({
      kind: z.literal("phoneHeight"),
      heightIn: number,
      learnt: z.boolean(),
      spreadIn: number.optional(),
    }),
  ]),
});
const namedSchema = z.object({ id: z.union([z.string(), number]) });

function answerLine(line: string, lineNumber: number) {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return { id: null, refused: `Line ${lineNumber} is not JSON. Write each case on one line.` };
  }
  const id = namedSchema.safeParse(json).data?.id ?? null;
  const scan = caseSchema.safeParse(json);
  if (!scan.success) {
    const causes = scan.error.issues.map(
      ({ path, message }) => `${path.join(".") || "case"}: ${message}`,
    );
    return { id, refused: `Correct line ${lineNumber}. ${causes.join("; ")}` };
  }
  const fit = fitScan(scan.data);
  if ("refused" in fit) return { id, refused: fit.refused };
  const { lengthIn, widthIn, heightIn, marginIn, confidence, advice } = fit;
  return { id, lengthIn, widthIn, heightIn, marginIn, confidence, ...(advice && { advice }) };
}

function readCases(path: string | undefined): string {
  try {
    if (!path) throw new Error("Usage: npm run -s scan:replay -- CASES.jsonl");
    // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
    return new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? ".", path)));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(2);
  }
}

const lines = readCases(process.argv[2]).split(/\r\n?|\n/);
for (const [index, line] of lines.entries()) {
  if (line.trim() !== "") console.log(JSON.stringify(answerLine(line.trim(), index + 1)));
}
