import type { Measurement } from "@cubeslip/freight";
import { router } from "expo-router";
import { discardQuestion } from "@/entities/draft/model/discardQuestion";
import { draftToEdit, type Draft } from "@/entities/draft/model/draft";
import { unsavedDraft } from "@/entities/draft/model/draftStore";
import { useDraftStore } from "@/entities/draft/model/useDraft";
import { useDevice } from "@/shared/device";
import { useNewDraft } from "./useNewDraft";

/** Each of these begins a draft and opens its first screen. Unsaved work is asked about first. */
export function useStartMeasurement() {
  const drafts = useDraftStore();
  const makeDraft = useNewDraft();
  const { dialogs, system } = useDevice();

  async function start(draft: Draft, route: "/scan" | "/result") {
    const unsaved = unsavedDraft(drafts.getState());
    const mayBegin = unsaved === null || (await dialogs.confirm(discardQuestion(unsaved)));
    if (mayBegin) drafts.getState().begin(draft);
    router.navigate(mayBegin ? route : "/result");
  }

  return {
    startScan: () => void start(makeDraft(), "/scan"),
    startManual: () => void start(makeDraft(), "/result"),
    startEdit: (measurement: Measurement) =>
      void start(draftToEdit(measurement, system.decimalMark), "/result"),
  };
}
