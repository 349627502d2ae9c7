import type { Measurement } from "@cubeslip/freight";
import { createStore } from "zustand";
import { definePreference, type Database } from "@/shared/storage";
import { isTouched, type Draft, type DraftFields } from "./draft";

/** The copy that outlives the app. Null unless there is unsaved work. */
export const storedDraft = definePreference<Draft | null>("draft", null);

export interface DraftState {
  draft: Draft;
  /** Only an open draft changes. A closed one was saved or discarded, and its form is leaving. */
  phase: "open" | "saving" | "closed";
  /** The record that "Save & next" stored just before this draft began, until it is confirmed. */
  previous: Measurement | null;
  begin(draft: Draft, previous?: Measurement): void;
  forgetPrevious(): void;
  change(edit: (fields: DraftFields) => DraftFields): void;
  setPhase(phase: "open" | "saving"): void;
  /** Resolves once the stored copy is gone. */
  close(): Promise<void>;
}

export function unsavedDraft({ draft, phase }: DraftState): Draft | null {
  return phase !== "closed" && isTouched(draft) ? draft : null;
}

export function createDraftStore(db: Database, first: Draft) {
  let lastWrite = Promise.resolve();

  const store = createStore<DraftState>((set, get) => ({
    draft: first,
    phase: "open",
    previous: null,
    begin: (draft, previous) => set({ draft, phase: "open", previous: previous ?? null }),
    forgetPrevious: () => set({ previous: null }),
    change(edit) {
      const { draft, phase } = get();
      if (phase === "open") set({ draft: { ...draft, fields: edit(draft.fields) } });
    },
    setPhase: (phase) => set({ phase }),
    close() {
      set({ phase: "closed" });
      return lastWrite;
    },
  }));

  store.subscribe((state, before) => {
    const unsaved = unsavedDraft(state);
    if (unsaved === unsavedDraft(before)) return;
    // On a full disk the form still holds the draft, and it is Save that reports the failure.
    lastWrite = storedDraft.save(db, unsaved).catch(() => undefined);
  });
  return store;
}

export type DraftStore = ReturnType<typeof createDraftStore>;
