import { formatDayRange, lastDays, lastMonth, type Day, type DayRange } from "./days";

export const DAY_PRESETS = ["all", "today", "last7Days", "last30Days", "lastMonth"] as const;

type DayPreset = (typeof DAY_PRESETS)[number];

/** What a person chose. A preset is kept by name, so that its days move on at midnight. */
export type DayChoice = DayPreset | DayRange;

const PRESETS: Record<DayPreset, { label: string; range: (today: Day) => DayRange | null }> = {
  all: { label: "All dates", range: () => null },
  today: { label: "Today", range: (today) => lastDays(1, today) },
  last7Days: { label: "Last 7 days", range: (today) => lastDays(7, today) },
  last30Days: { label: "Last 30 days", range: (today) => lastDays(30, today) },
  lastMonth: { label: "Last month", range: lastMonth },
};

/** Null stands for all dates. */
export function chosenRange(choice: DayChoice, today: Day): DayRange | null {
  return typeof choice === "string" ? PRESETS[choice].range(today) : choice;
}

export function dayChoiceLabel(choice: DayChoice): string {
  return typeof choice === "string" ? PRESETS[choice].label : formatDayRange(choice);
}
