import type { ClassTable } from "../rating/classTable.ts";
import { rateFreight, type Rating } from "../rating/rateFreight.ts";
import { measurementSchema, type Measurement } from "./measurement.ts";
import { toUtcTime } from "./time.ts";

/** A record fit to store, or why not, in words for the person who made it. */
export type MeasurementCheck =
  { ok: true; measurement: Measurement } | { ok: false; reason: string };

// Half a hundredth, with a little room for floating point.
const TWO_DECIMALS_SLACK = 0.005001;

/**
 * The one validator of app and server. It hands back UTC times and a lower-case id. The server,
 * which checks records in bulk, hands in a compiled `schema`.
 */
export function checkMeasurement(
  input: unknown,
  tableOfVersion: (version: string) => ClassTable | null | undefined,
  schema = measurementSchema,
): MeasurementCheck {
  // Code that zod writes at run time misses Babel, on which Hermes relies to scope let and const.
  const parsed = schema.safeParse(input, { jitless: true });
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    const isInScan = !issue || issue.path[0] === "scan";
    return refuse(isInScan ? "The scan's details are damaged. Scan it again." : issue.message);
  }

  const measurement = parsed.data;
  const table = tableOfVersion(measurement.classStandardVersion);
  if (!table) return refuse(`Class table version ${measurement.classStandardVersion} is unknown.`);

  const rating = rateFreight(measurement, table);
  const figure = wrongFigure(measurement, rating);
  if (figure) {
    return refuse(
      `The ${figure} does not follow from the sizes and weight. Edit and save it again.`,
    );
  }

  measurement.id = measurement.id.toLowerCase();
  measurement.createdAt = toUtcTime(measurement.createdAt);
  measurement.updatedAt = toUtcTime(measurement.updatedAt);
  measurement.editedAt &&= toUtcTime(measurement.editedAt);
  return { ok: true, measurement };
}

function wrongFigure(given: Rating, right: Rating): string | null {
  if (Math.abs(given.cubicFeet - right.cubicFeet) > TWO_DECIMALS_SLACK) return "cube";
  if (Math.abs(given.totalWeightLb - right.totalWeightLb) > TWO_DECIMALS_SLACK)
    return "total weight";
  if (given.densityPcf !== right.densityPcf) return "density";
  if (given.freightClass !== right.freightClass) return "class";
  return null;
}

function refuse(reason: string): MeasurementCheck {
  return { ok: false, reason };
}
