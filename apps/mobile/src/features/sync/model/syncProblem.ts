import { useStoredQuery, type Reader } from "@/shared/storage";
import { useSyncFailure } from "./useSync";

export interface SyncProblem {
  isOffline: boolean;
  message: string;
}

/** The reason that the server gave for a record or a snapshot that it did not take. */
async function readRefusal(db: Reader): Promise<string | null> {
  const [refused] = await db.all<{ syncError: string }>(
    `SELECT syncError FROM measurements
     WHERE syncStep IN ('push', 'upload') AND retryAtMs > 0 AND syncError IS NOT NULL LIMIT 1`,
  );
  return refused?.syncError ?? null;
}

/** What is keeping records from syncing, in words for the person. Null when nothing is. */
export function useSyncProblem(): SyncProblem | null {
  const failure = useSyncFailure();
  const refusal = useStoredQuery(["measurements", "refusal"], readRefusal).data;

  if (failure?.kind === "unreachable") {
    return { isOffline: true, message: "No connection. Sync resumes by itself." };
  }
  if (failure && failure.kind !== "signedOut") {
    return { isOffline: false, message: failure.message };
  }
  return refusal ? { isOffline: false, message: refusal } : null;
}
