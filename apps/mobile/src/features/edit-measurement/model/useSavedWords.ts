import { useDraft } from "@/entities/draft/model/useDraft";

/** What confirms "Save & next" on the screen that comes next, for as long as it is news. */
export function useSavedWords(): string | undefined {
  const previous = useDraft((state) => state.previous);
  return previous ? `Saved as class ${previous.freightClass}` : undefined;
}
