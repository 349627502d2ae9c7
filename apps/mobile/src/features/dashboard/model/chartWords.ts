import { formatCube } from "@cubeslip/freight";
import type { ClassCount, DayTotals } from "@/entities/measurement/model/measurementTotals";
import { counted } from "@/shared/lib/counts";
import { formatShortDay } from "@/shared/lib/days";

/** A figure that a chart follows from day to day. */
export const DAILY_FIGURES = {
  count: { title: "Measurements per day", say: (count: number) => counted(count, "measurement") },
  cubicFeet: { title: "Cubic feet per day", say: formatCube },
};

export type DailyFigure = keyof typeof DAILY_FIGURES;

export const CLASSES_TITLE = "Class distribution";

/** What a screen reader says in place of a daily chart. */
export function dailySummary(days: DayTotals[], figure: DailyFigure): string {
  const { title, say } = DAILY_FIGURES[figure];
  const parts = days
    .filter(({ count }) => count > 0)
    .map((totals) => `${formatShortDay(totals.day)}: ${say(totals[figure])}`);
  const emptyDays = days.length - parts.length;
  if (emptyDays > 0) parts.push(`none on ${counted(emptyDays, "other day")}`);
  return `${title}. ${parts.join("; ")}.`;
}

/** What a screen reader says in place of the class chart. */
export function classesSummary(classes: ClassCount[], total: number): string {
  const parts = classes.map(
    ({ freightClass, count }) =>
      `Class ${freightClass}: ${counted(count, "measurement")}, ${formatShare(count, total)}`,
  );
  return `${CLASSES_TITLE}. ${parts.join("; ")}.`;
}

/** "25%". Rounding never makes a part into nothing, or into the whole. */
export function formatShare(count: number, total: number): string {
  const percent = (100 * count) / total;
  if (percent < 1) return "<1%";
  if (percent > 99 && count < total) return ">99%";
  return `${Math.round(percent)}%`;
}
