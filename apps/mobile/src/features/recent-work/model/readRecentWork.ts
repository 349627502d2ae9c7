import { NO_FILTER } from "@/entities/measurement/model/measurementFilter";
import { pageOfMeasurements } from "@/entities/measurement/model/measurementQueries";
import { addUp, totalsByDay } from "@/entities/measurement/model/measurementTotals";
import type { Day } from "@/shared/lib/days";
import type { Reader } from "@/shared/storage";

const LATEST_COUNT = 5;

/** All that Home shows: today's totals, and the latest measurements of any day. */
export async function readRecentWork(db: Reader, today: Day) {
  return {
    totals: addUp(await totalsByDay(db, { from: today, to: today })),
    latest: await pageOfMeasurements(db, NO_FILTER, { limit: LATEST_COUNT }),
  };
}
