import { snapshotFileName } from "@/entities/snapshot/model/snapshotFiles";
import { uploadSnapshot, wasRefusedAs } from "@/shared/api";
import { forLargeBody, serverHasSnapshot } from "../api/requests";
import { firstDueSnapshot, type SnapshotQueue } from "./snapshotQueue";

/** Every edit queues its snapshot, since the server may have purged it meanwhile. */
export const uploads: SnapshotQueue = {
  step: "upload",

  next: (context) => firstDueSnapshot(context, "upload"),

  async transfer({ snapshots, http }, { id, snapshotRef }) {
    const jpeg = await snapshots.read(snapshotFileName(snapshotRef));
    if (!jpeg) return "download";
    if (await serverHasSnapshot(id, snapshotRef, http)) return "done";
    try {
      await uploadSnapshot(id, jpeg, forLargeBody(http));
      return "done";
    } catch (error) {
      if (wasRefusedAs("snapshot_mismatch", error)) return "mismatch";
      throw error;
    }
  },
};
