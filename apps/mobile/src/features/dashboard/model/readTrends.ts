import { pooledDensityPcf } from "@cubeslip/freight";
import {
  addUp,
  countsByClass,
  totalsByDay,
  type ClassCount,
  type DayTotals,
  type Totals,
} from "@/entities/measurement/model/measurementTotals";
import type { DayRange } from "@/shared/lib/days";
import type { Reader } from "@/shared/storage";

/** All that the Dashboard shows of a period. */
export interface Trends {
  range: DayRange;
  days: DayTotals[];
  classes: ClassCount[];
  totals: Totals;
  /** Total weight ÷ total cube. A mean of densities would weigh a carton like a pallet. */
  averageDensityPcf: number;
}

export async function readTrends(db: Reader, range: DayRange): Promise<Trends> {
  const [days, classes] = await Promise.all([totalsByDay(db, range), countsByClass(db, range)]);
  const totals = addUp(days);
  const averageDensityPcf = pooledDensityPcf(totals.totalWeightLb, totals.cubicFeet);
  return { range, days, classes, totals, averageDensityPcf };
}
