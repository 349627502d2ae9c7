import { NO_FILTER } from "@/entities/measurement/model/measurementFilter";
import { pageOfMeasurements } from "@/entities/measurement/model/measurementQueries";
import { addUp, totalsByDay } from "@/entities/measurement/model/measurementTotals";
import type { Day } from "@/shared/lib/days";
import type { Reader } from "@/shared/storage";

const LATEST_COUNT = 5;

/** All that Home shows: today's totals, and the latest measurements of any day. */
export async function readRecentWork(db: Reader, today: Day) {
  // Queued together, so that a restore's next write cannot come between them.
  const [days, latest] = await Promise.all([
    totalsByDay(db, { from: today, to: today }),
    pageOfMeasurements(db, NO_FILTER, { limit: LATEST_COUNT }),
  ]);
  return { totals: addUp(days), latest };
}
