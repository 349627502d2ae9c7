import { useStore } from "zustand";
import { requiredContext } from "@/shared/lib/requiredContext";
import { usePreference, useStoredQuery } from "@/shared/storage";
import type { Sync } from "./createSync";
import { pullProgress, type PullProgress } from "./pullProgress";
import { countPending } from "./queue";

export const [UserSyncContext, useSync] = requiredContext<Sync>("UserSyncContext");

export function useSyncFailure() {
  return useStore(useSync().lastFailure);
}

export function usePendingCount() {
  return useStoredQuery(["measurements", "pendingCount"], countPending).data;
}

/** How far the first restore has come, running or paused. Null once it is complete, or until known. */
export function useUnfinishedRestore(): PullProgress | null {
  const progress = usePreference(pullProgress).data;
  return progress?.lastPulledAt === null ? progress : null;
}

/** True while the first restore may still bring records, so that an empty list proves nothing. */
export function useIsRestoring(): boolean {
  const restore = useUnfinishedRestore();
  const failure = useSyncFailure();
  return restore !== null && failure === null;
}
