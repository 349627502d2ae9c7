import type { DraftFields } from "@/entities/draft/model/draft";
import { useDraft } from "@/entities/draft/model/useDraft";
import { useDevice } from "@/shared/device";
import { readFields } from "./readFields";

/** The draft's fields, what they read as, and the ways to change them. */
export function useFields() {
  const fields = useDraft((state) => state.draft.fields);
  const change = useDraft((state) => state.change);
  const mark = useDevice().system.decimalMark;
  return {
    fields,
    readings: readFields(fields, mark),
    mark,
    change,
    set: (part: Partial<DraftFields>) => change((current) => ({ ...current, ...part })),
  };
}

export type FormFields = ReturnType<typeof useFields>;
