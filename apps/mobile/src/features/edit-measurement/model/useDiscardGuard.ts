import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { discardQuestion } from "@/entities/draft/model/discardQuestion";
import { unsavedDraft } from "@/entities/draft/model/draftStore";
import { useDraft, useDraftStore } from "@/entities/draft/model/useDraft";
import { useDevice } from "@/shared/device";

/** Asks before unsaved work is left, whether by a button, Android's back or the iOS swipe. */
export function useDiscardGuard(): void {
  const navigation = useNavigation();
  const drafts = useDraftStore();
  const { dialogs } = useDevice();
  const hasUnsavedWork = useDraft((state) => unsavedDraft(state) !== null);
  const isAsking = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const { draft, phase, close } = drafts.getState();
    if (phase === "saving" || isAsking.current) return;
    isAsking.current = true;
    const discard = await dialogs.confirm(discardQuestion(draft));
    isAsking.current = false;
    if (!discard) return;
    await close();
    navigation.dispatch(data.action);
  });
}
