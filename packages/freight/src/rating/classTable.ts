import { z } from "zod";
import bundled from "../data/classTable.json";

const classBandSchema = z.object({
  minPcf: z.number().min(0),
  maxPcf: z.number().nullable(),
  freightClass: z.string().regex(/^[1-9]\d{0,3}(\.\d{1,2})?$/, {
    error: ({ input }) => `The band of class "${input}" needs a number for a class, like "92.5".`,
  }),
});

/** Densities from `minPcf` up to, but not including, `maxPcf`; null means no upper end. */
export type ClassBand = z.infer<typeof classBandSchema>;

/** A class table whose bands, given in any order, hold every density exactly once. */
export const classTableSchema = z.object({
  version: z.iso.date("The version must be a real date, written YYYY-MM-DD."),
  bands: z
    .array(classBandSchema)
    .min(1, "The table has no bands.")
    .superRefine((bands, context) => {
      for (const message of bandFaults(bands)) context.addIssue({ code: "custom", message });
    }),
});

/** One published version of the density-to-class table. */
export type ClassTable = z.infer<typeof classTableSchema>;

/** The table that ships with the app and the server. */
export const bundledClassTable: ClassTable = bundled;

/** Sorts classes as numbers, cheapest first: 85, 92.5, 100. */
export function compareClasses(a: string, b: string): number {
  return Number(a) - Number(b);
}

/** A table's classes, cheapest first. */
export function classesOf(table: ClassTable): string[] {
  return [...new Set(table.bands.map((band) => band.freightClass))].sort(compareClasses);
}

/** The band that holds a rounded density. */
export function bandOf(densityPcf: number, table: ClassTable): ClassBand {
  const band = table.bands.find(
    ({ minPcf, maxPcf }) => densityPcf >= minPcf && (maxPcf === null || densityPcf < maxPcf),
  );
  if (!band) throw new RangeError(`Table ${table.version} has no band for ${densityPcf} pcf.`);
  return band;
}

function bandFaults(bands: ClassBand[]): string[] {
  const rising = [...bands].sort((a, b) => a.minPcf - b.minPcf);
  return rising.flatMap((band, index) => {
    const next = rising[index + 1];
    const fault =
      index === 0 && band.minPcf !== 0
        ? "is the first, so it must start at 0"
        : (upperEndFault(band, next) ?? classOrderFault(band, next));
    return fault ? [`The ${nameOf(band)} ${fault}.`] : [];
  });
}

function upperEndFault({ minPcf, maxPcf }: ClassBand, next: ClassBand | undefined): string | null {
  if (!next) return maxPcf === null ? null : "is the last, so its maxPcf must be null";
  if (maxPcf === null || maxPcf > next.minPcf) return `overlaps the ${nameOf(next)}`;
  if (maxPcf <= minPcf) return "must end above its start";
  if (maxPcf < next.minPcf) return `leaves a gap before the ${nameOf(next)}`;
  return null;
}

/** Catches a slip such as 925 for 92.5: denser freight is never dearer. */
function classOrderFault(band: ClassBand, next: ClassBand | undefined): string | null {
  return next && compareClasses(band.freightClass, next.freightClass) < 0
    ? `is cheaper than the denser ${nameOf(next)}`
    : null;
}

function nameOf(band: ClassBand): string {
  return `band of class ${band.freightClass} (from ${band.minPcf} pcf)`;
}
