import { useState } from "react";
import { useDebounce } from "use-debounce";
import type { MeasurementFilter } from "@/entities/measurement/model/measurementFilter";
import { chosenRange, type DayChoice } from "@/shared/lib/dayChoice";
import { useToday } from "@/shared/lib/useToday";

const TYPING_PAUSE_MS = 200;

export interface FilterChoices {
  search: string;
  days: DayChoice;
  classes: string[];
}

const NO_CHOICES: FilterChoices = { search: "", days: "all", classes: [] };

/** What the person has chosen, and the filter that follows from it. */
export function useFilterChoices() {
  const [choices, setChoices] = useState(NO_CHOICES);
  const [settledSearch] = useDebounce(choices.search, TYPING_PAUSE_MS);
  const today = useToday();
  const filter: MeasurementFilter = {
    search: choices.search,
    range: chosenRange(choices.days, today),
    classes: choices.classes,
  };
  return {
    choices,
    filter,
    /** For queries: its search follows only once typing pauses. */
    settledFilter: { ...filter, search: settledSearch },
    change: (change: Partial<FilterChoices>) => setChoices((old) => ({ ...old, ...change })),
    clear: () => setChoices(NO_CHOICES),
  };
}
