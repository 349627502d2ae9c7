import type { Day, DayRange } from "@/shared/lib/days";

/** An end that is moved past the other takes it along, so a range is never backwards. */
export function moveRangeEnd(range: DayRange, end: keyof DayRange, day: Day): DayRange {
  const moved = { ...range, [end]: day };
  return moved.from <= moved.to ? moved : { from: day, to: day };
}
