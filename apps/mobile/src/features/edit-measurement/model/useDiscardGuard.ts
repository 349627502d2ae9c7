import { discardQuestion } from "@/entities/draft/model/discardQuestion";
import { unsavedDraft } from "@/entities/draft/model/draftStore";
import { useDraft, useDraftStore } from "@/entities/draft/model/useDraft";
import { useDevice } from "@/shared/device";
import { useLeaveGuard } from "@/shared/lib/useLeaveGuard";

/** Asks before unsaved work is left. */
export function useDiscardGuard(): void {
  const drafts = useDraftStore();
  const { dialogs } = useDevice();
  const hasUnsavedWork = useDraft((state) => unsavedDraft(state) !== null);

  useLeaveGuard(hasUnsavedWork, async () => {
    const { draft, phase, close } = drafts.getState();
    const discards = phase !== "saving" && (await dialogs.confirm(discardQuestion(draft)));
    if (discards) await close();
    return discards;
  });
}
