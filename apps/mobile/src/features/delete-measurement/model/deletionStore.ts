import { createStore } from "zustand";
import { setDeleted } from "@/entities/measurement/model/measurementEdits";
import type { Database } from "@/shared/storage";

const UNDO_MS = 5000;

interface DeletionState {
  /** The one row that is swiped open. */
  swipedId: string | null;
  /** The run of quick deletes that Undo brings back. Each one restarts the five seconds. */
  undoableIds: string[];
  /** What Undo could not bring back. These wait for Retry with no time limit. */
  unrestoredIds: string[];
  deleteFailed: boolean;
  beginSwipe(id: string): void;
  endSwipe(id: string): void;
  /** Resolves to whether the measurement was deleted. */
  remove(id: string): Promise<boolean>;
  undo(): Promise<void>;
  retryUndo(): Promise<void>;
  dismissFailedDelete(): void;
  dismissFailedUndo(): void;
  stopCountdown(): void;
}

/** A delete is stored at once, so that it holds even if the app is killed while Undo shows. */
export function createDeletionStore(db: Database) {
  let countdown: ReturnType<typeof setTimeout> | undefined;

  const tryToSet = (id: string, deleted: boolean) =>
    setDeleted(db, id, deleted, Date.now()).then(
      () => true,
      () => false,
    );

  return createStore<DeletionState>((set, get) => {
    async function restore(list: "undoableIds" | "unrestoredIds") {
      const ids = get()[list];
      set({ [list]: [] });
      for (const id of ids) {
        const restored = await tryToSet(id, false);
        if (!restored) set({ unrestoredIds: [...get().unrestoredIds, id] });
      }
    }

    return {
      swipedId: null,
      undoableIds: [],
      unrestoredIds: [],
      deleteFailed: false,
      beginSwipe: (swipedId) => set({ swipedId }),
      endSwipe(id) {
        if (get().swipedId === id) set({ swipedId: null });
      },
      async remove(id) {
        const deleted = await tryToSet(id, true);
        set({ deleteFailed: !deleted });
        if (deleted) {
          set({ undoableIds: [...new Set([...get().undoableIds, id])] });
          clearTimeout(countdown);
          countdown = setTimeout(() => set({ undoableIds: [] }), UNDO_MS);
        }
        return deleted;
      },
      undo: () => restore("undoableIds"),
      retryUndo: () => restore("unrestoredIds"),
      dismissFailedDelete: () => set({ deleteFailed: false }),
      dismissFailedUndo: () => set({ unrestoredIds: [] }),
      stopCountdown: () => clearTimeout(countdown),
    };
  });
}

export type DeletionStore = ReturnType<typeof createDeletionStore>;
