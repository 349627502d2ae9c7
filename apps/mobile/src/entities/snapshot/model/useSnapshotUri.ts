import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { requiredContext } from "@/shared/lib/requiredContext";
import { useStoredQuery, useUserStorage } from "@/shared/storage";
import { snapshotFileName } from "./snapshotFiles";
import type { WantedSnapshots } from "./wantedSnapshots";

const [WantedSnapshotsContext, useWantedSnapshots] =
  requiredContext<WantedSnapshots>("WantedSnapshotsContext");
export { WantedSnapshotsContext };

/** Where to show a snapshot from. While the phone lacks it, it is missing and fetched first. */
export function useSnapshotUri(snapshotRef: string | null) {
  const { snapshots } = useUserStorage();
  const { want } = useWantedSnapshots().getState();
  const { data: uri } = useStoredQuery<string | null>(
    ["snapshots", "uri", snapshotRef],
    async () => (snapshotRef === null ? null : snapshots.uriOf(snapshotFileName(snapshotRef))),
    { enabled: (query) => snapshotRef !== null && !query.state.data },
  );
  const missingRef = uri === null ? snapshotRef : null;

  // By focus, since a covered screen stays mounted.
  useFocusEffect(
    useCallback(() => (missingRef === null ? undefined : want(missingRef)), [want, missingRef]),
  );
  return { uri: uri ?? null, isMissing: missingRef !== null };
}
