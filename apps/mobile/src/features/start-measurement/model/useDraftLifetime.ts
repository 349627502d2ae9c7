import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { unsavedDraft, type DraftStore } from "@/entities/draft/model/draftStore";
import { useNewDraft } from "./useNewDraft";

const MEASURING_ROUTES = ["/scan", "/result"];

/** Reopens the form that the app was killed on, and forgets a draft that was left with no work in it. */
export function useDraftLifetime(drafts: DraftStore): void {
  const makeDraft = useNewDraft();
  const isMeasuring = MEASURING_ROUTES.includes(usePathname());

  useEffect(() => {
    if (unsavedDraft(drafts.getState())) router.navigate("/result");
  }, [drafts]);

  const onLeave = useEffectEvent(() => {
    if (!unsavedDraft(drafts.getState())) drafts.getState().begin(makeDraft());
  });
  useEffect(() => (isMeasuring ? () => onLeave() : undefined), [isMeasuring]);
}
