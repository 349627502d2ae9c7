import { compareClasses } from "@cubeslip/freight";
import { daysIn, instantsOf, type Day, type DayRange } from "@/shared/lib/days";
import type { Reader } from "@/shared/storage";

export interface Totals {
  count: number;
  cubicFeet: number;
  totalWeightLb: number;
}

export interface DayTotals extends Totals {
  day: Day;
}

export interface ClassCount {
  freightClass: string;
  count: number;
}

const IN_RANGE = "deleted = 0 AND createdAt >= ? AND createdAt < ?";

const TOTALS_OF_DAY = `
  SELECT ? AS day, count(*) AS count,
    total(cubicFeet) AS cubicFeet, total(totalWeightLb) AS totalWeightLb
  FROM measurements WHERE ${IN_RANGE}`;

/** Each of up to 500 days, oldest first. A day with no measurements has zeros. */
export function totalsByDay(db: Reader, range: DayRange): Promise<DayTotals[]> {
  // The days' bounds are handed in: SQLite's own local time can differ from the phone's.
  const days = daysIn(range).map((day) => ({ day, ...instantsOf({ from: day, to: day }) }));
  return db.all(
    `${days.map(() => TOTALS_OF_DAY).join(" UNION ALL")} ORDER BY day`,
    days.flatMap(({ day, start, end }) => [day, start, end]),
  );
}

export function addUp(days: Totals[]): Totals {
  const sum = (figure: keyof Totals) => days.reduce((total, day) => total + day[figure], 0);
  return { count: sum("count"), cubicFeet: sum("cubicFeet"), totalWeightLb: sum("totalWeightLb") };
}

/** The classes that occur in the range, cheapest first. */
export async function countsByClass(db: Reader, range: DayRange): Promise<ClassCount[]> {
  const { start, end } = instantsOf(range);
  const counts = await db.all<ClassCount>(
    `SELECT freightClass, count(*) AS count FROM measurements INDEXED BY measurementsByClass
     WHERE ${IN_RANGE} GROUP BY freightClass`,
    [start, end],
  );
  return counts.sort((a, b) => compareClasses(a.freightClass, b.freightClass));
}
