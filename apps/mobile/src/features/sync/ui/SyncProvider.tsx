import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useUserHttp } from "@/entities/session/model/useSession";
import { WantedSnapshotsContext } from "@/entities/snapshot/model/useSnapshotUri";
import { createWantedSnapshots } from "@/entities/snapshot/model/wantedSnapshots";
import { useDevice } from "@/shared/device";
import { useUserStorage } from "@/shared/storage";
import { systemClock } from "../model/clock";
import { createSync } from "../model/createSync";
import { UserSyncContext } from "../model/useSync";

/** Keeps the signed-in user's records in sync for as long as it is mounted. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const { crypto } = useDevice();
  const { db, snapshots } = useUserStorage();
  const http = useUserHttp();
  const [wantedSnapshots] = useState(createWantedSnapshots);
  const sync = useMemo(
    () => createSync({ db, snapshots, wantedSnapshots, http, crypto, clock: systemClock }),
    [db, snapshots, wantedSnapshots, http, crypto],
  );
  useEffect(() => () => void sync.stop(), [sync]);

  return (
    <UserSyncContext value={sync}>
      <WantedSnapshotsContext value={wantedSnapshots}>{children}</WantedSnapshotsContext>
    </UserSyncContext>
  );
}
