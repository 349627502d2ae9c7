import { useEffect } from "react";
import { useDraft } from "@/entities/draft/model/useDraft";
import { useAnnouncement } from "@/shared/ui";
import { useSavedWords } from "../model/useSavedWords";

const SHOWN_MS = 4000;

/** Announces a "Save & next" and ends its notice. It outlives the change of screen in between. */
export function SavedNoticeTimer() {
  const previous = useDraft((state) => state.previous);
  const forgetPrevious = useDraft((state) => state.forgetPrevious);
  useAnnouncement(useSavedWords());

  useEffect(() => {
    if (!previous) return;
    const timer = setTimeout(forgetPrevious, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [previous, forgetPrevious]);

  return null;
}
