import { createStore } from "zustand";

interface WantedState {
  /** The snapshots that a screen is waiting for. They are downloaded first. */
  refs: string[];
  /** Asks for a snapshot until the returned function is called. */
  want(snapshotRef: string): () => void;
}

export function createWantedSnapshots() {
  return createStore<WantedState>((set, get) => ({
    refs: [],
    want(snapshotRef) {
      set({ refs: [...get().refs, snapshotRef] });
      return () => {
        // Only one entry goes, since two views can want the same snapshot.
        const position = get().refs.indexOf(snapshotRef);
        set({ refs: get().refs.filter((_, index) => index !== position) });
      };
    },
  }));
}

export type WantedSnapshots = ReturnType<typeof createWantedSnapshots>;
