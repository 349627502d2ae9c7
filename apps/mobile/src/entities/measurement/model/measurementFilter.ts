import { z } from "zod";
import type { DayRange } from "@/shared/lib/days";

/** A measurement must match every part. An empty part matches all. */
export interface MeasurementFilter {
  /** Looked for in the reference and in the notes. */
  search: string;
  range: DayRange | null;
  classes: string[];
}

export const NO_FILTER: MeasurementFilter = { search: "", range: null, classes: [] };

export function isNarrowed({ search, range, classes }: MeasurementFilter): boolean {
  return search !== "" || range !== null || classes.length > 0;
}

export function filterToParams({ search, range, classes }: MeasurementFilter) {
  // The router would decode a typed "%25" once more. Search reads the wide sign as the plain one.
  return { search: search.replace(/%/g, "％"), ...range, classes: classes.join() };
}

const textSchema = z.string().catch("");

const rangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to)
  .nullable()
  .catch(null);

/** Any link can open a route, so a part that makes no sense is left out. */
export function filterFromParams(params: Record<string, unknown>): MeasurementFilter {
  return {
    search: textSchema.parse(params.search),
    range: rangeSchema.parse(params, { jitless: true }),
    classes: textSchema
      .parse(params.classes)
      .split(",")
      .filter((freightClass) => Number(freightClass) > 0),
  };
}
