import { useStore } from "zustand";
import { requiredContext } from "@/shared/lib/requiredContext";
import type { DeletionStore } from "./deletionStore";

export const [DeletionContext, useDeletionStore] =
  requiredContext<DeletionStore>("DeletionContext");

/** Deletes with Undo, or shows that it could not. Resolves to whether it did. */
export function useDeleteMeasurement(): (id: string) => Promise<boolean> {
  return useStore(useDeletionStore(), (state) => state.remove);
}
