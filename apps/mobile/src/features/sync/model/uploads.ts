import { readIntactSnapshot } from "@/entities/snapshot/model/snapshotFiles";
import { uploadSnapshot, wasRefusedAs } from "@/shared/api";
import { forLargeBody, serverHasSnapshot } from "../api/requests";
import { serverRestores } from "./serverRestore";
import { firstDueSnapshot, type SnapshotQueue } from "./snapshotQueue";

/** Every edit queues its snapshot, since the server may have purged it meanwhile. */
export const uploads: SnapshotQueue = {
  step: "upload",

  next: (context) => firstDueSnapshot(context, "upload"),

  async transfer({ db, snapshots, crypto, http }, { id, snapshotRef }) {
    const jpeg = await readIntactSnapshot(snapshots, crypto, snapshotRef);
    if (!jpeg) return "download";

    const restoresBefore = await serverRestores.read(db);
    try {
      const isThere = await serverHasSnapshot(id, snapshotRef, http);
      if (!isThere) await uploadSnapshot(id, jpeg, forLargeBody(http));
    } catch (error) {
      if (wasRefusedAs("snapshot_mismatch", error)) return "mismatch";
      throw error;
    }
    return (await serverRestores.read(db)) === restoresBefore ? "done" : "later";
  },
};
