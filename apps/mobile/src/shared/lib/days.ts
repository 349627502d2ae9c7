// One import a function: Metro would load all of date-fns through its index.
import { addDays } from "date-fns/addDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";

/** A day of the phone's own calendar, written yyyy-MM-dd, so that days compare as text. */
export type Day = string;

/** Both days are whole. */
export interface DayRange {
  from: Day;
  to: Day;
}

type Instant = Date | string | number;

export function dayOf(instant: Instant): Day {
  return formatISO(instant, { representation: "date" });
}

/** The day's first moment, which is 01:00 where daylight saving skips midnight. */
export function dateOf(day: Day): Date {
  return parseISO(day);
}

export function startOfNextDay(day: Day): Date {
  return startOfDay(addDays(dateOf(day), 1));
}

function daysBefore(day: Day, count: number): Day {
  return dayOf(addDays(dateOf(day), -count));
}

/** Today and the days before it, `count` in all. */
export function lastDays(count: number, today: Day): DayRange {
  return { from: daysBefore(today, count - 1), to: today };
}

export function lastMonth(today: Day): DayRange {
  const end = addDays(startOfMonth(dateOf(today)), -1);
  return { from: dayOf(startOfMonth(end)), to: dayOf(end) };
}

export function daysIn({ from, to }: DayRange): Day[] {
  return eachDayOfInterval({ start: dateOf(from), end: dateOf(to) }).map(dayOf);
}

/** The range as stored times: from `start` up to, but not including, `end`. */
export function instantsOf({ from, to }: DayRange): { start: string; end: string } {
  return { start: dateOf(from).toISOString(), end: startOfNextDay(to).toISOString() };
}

/** "Jan 7, 2027" */
export function formatDay(day: Day): string {
  return format(dateOf(day), "MMM d, yyyy");
}

/** "Jan 7" */
export function formatShortDay(day: Day): string {
  return format(dateOf(day), "MMM d");
}

/** "Today", "Yesterday", "Jan 5" or, in another year, "Dec 30, 2026". */
export function formatRelativeDay(day: Day, today: Day): string {
  if (day === today) return "Today";
  if (day === daysBefore(today, 1)) return "Yesterday";
  return formatDayBeside(day, today);
}

/** "Jan 1 – Jan 7, 2027" */
export function formatDayRange({ from, to }: DayRange): string {
  return from === to ? formatDay(to) : `${formatDayBeside(from, to)} – ${formatDay(to)}`;
}

function formatDayBeside(day: Day, other: Day): string {
  return isSameYear(dateOf(day), dateOf(other)) ? formatShortDay(day) : formatDay(day);
}

/** "2:05 PM" */
export function formatTimeOfDay(instant: Instant): string {
  return format(instant, "h:mm a");
}

/** "Jan 7, 2027, 2:05 PM" */
export function formatInstant(instant: Instant): string {
  return `${formatDay(dayOf(instant))}, ${formatTimeOfDay(instant)}`;
}
