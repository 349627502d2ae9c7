import type { ClassTable, Measurement } from "@cubeslip/freight";
import { router } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";
import { draftKeeping, type DraftFields } from "@/entities/draft/model/draft";
import { useDraft, useDraftStore } from "@/entities/draft/model/useDraft";
import { useDevice } from "@/shared/device";
import { useDatabase } from "@/shared/storage";
import { saveDraft } from "./saveDraft";

export function useSave(table: ClassTable) {
  const db = useDatabase();
  const drafts = useDraftStore();
  const { crypto, system } = useDevice();
  const [failure, setFailure] = useState<{ fields: DraftFields; reason: string }>();
  const isAsItFailed = useDraft((state) => state.draft.fields === failure?.fields);

  async function store(): Promise<Measurement | null> {
    const { draft, phase, setPhase } = drafts.getState();
    // A second tap can come before the buttons are drawn again.
    if (phase !== "open") return null;
    setPhase("saving");
    setFailure(undefined);
    Keyboard.dismiss();
    const saved = await saveDraft(db, draft, {
      table,
      mark: system.decimalMark,
      nowMs: Date.now(),
    });
    if (!saved.ok) {
      setPhase("open");
      setFailure({ fields: draft.fields, reason: saved.reason });
      return null;
    }
    system.vibrate("success");
    return saved.measurement;
  }

  async function save() {
    if (!(await store())) return;
    const { draft, close } = drafts.getState();
    await close();
    router.dismissTo(draft.editOf ? `/measurement/${draft.id}` : "/");
  }

  async function saveAndNext() {
    const measurement = await store();
    if (!measurement) return;
    const { draft, begin } = drafts.getState();
    begin(draftKeeping(crypto.randomUuid(), draft.fields), measurement);
    if (draft.fields.scan) router.replace("/scan");
  }

  // Once typing resumes, the keyboard needs the room that the failure takes.
  return { save, saveAndNext, failure: isAsItFailed ? failure?.reason : undefined };
}
