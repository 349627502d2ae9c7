import { useStore } from "zustand";
import { requiredContext } from "@/shared/lib/requiredContext";
import { usePreference, useStoredQuery } from "@/shared/storage";
import type { Sync } from "./createSync";
import { pullProgress } from "./pullProgress";
import { countPending } from "./queue";

export const [UserSyncContext, useSync] = requiredContext<Sync>("UserSyncContext");

export function useSyncFailure() {
  return useStore(useSync().lastFailure);
}

export function usePendingCount() {
  return useStoredQuery(["measurements", "pendingCount"], countPending).data;
}

/** True while the first restore may still bring records, so that an empty list proves nothing. */
export function useIsRestoring(): boolean {
  const progress = usePreference(pullProgress).data;
  const failure = useSyncFailure();
  return progress?.lastPulledAt === null && failure === null;
}
