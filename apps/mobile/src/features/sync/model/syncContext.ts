import type { WantedSnapshots } from "@/entities/snapshot/model/wantedSnapshots";
import type { Http } from "@/shared/api";
import type { Cryptography, Folder } from "@/shared/device";
import type { Database } from "@/shared/storage";
import type { Clock } from "./clock";

/** All that a sync is handed. The storage and the requests are one user's. */
export interface SyncServices {
  db: Database;
  snapshots: Folder;
  wantedSnapshots: WantedSnapshots;
  http: Http;
  crypto: Cryptography;
  clock: Clock;
}

/** What the steps of a sync work with. */
export interface SyncContext extends SyncServices {
  /** Aborts when the sync is stopped. */
  signal: AbortSignal;
}
