import {
  readIntactSnapshot,
  snapshotFileName,
  snapshotRefOf,
} from "@/entities/snapshot/model/snapshotFiles";
import { downloadSnapshot, wasRefusedAs } from "@/shared/api";
import { forLargeBody } from "../api/requests";
import { dueDownloadOf } from "./queue";
import { firstDueSnapshot, type SnapshotQueue } from "./snapshotQueue";

export const downloads: SnapshotQueue = {
  step: "download",

  /** Those on screen come first. */
  async next(context) {
    const { db, clock, wantedSnapshots } = context;
    for (const snapshotRef of wantedSnapshots.getState().refs) {
      const wanted = await dueDownloadOf(db, snapshotRef, clock.nowMs());
      if (wanted) return wanted;
    }
    return firstDueSnapshot(context, "download");
  },

  async transfer({ snapshots, crypto, http }, { id, snapshotRef }) {
    // Another phone's edit can name a picture that only this one holds.
    if (await readIntactSnapshot(snapshots, crypto, snapshotRef)) return "upload";
    try {
      const jpeg = await downloadSnapshot(id, forLargeBody(http));
      if ((await snapshotRefOf(crypto, jpeg)) !== snapshotRef) return "mismatch";
      await snapshots.write(snapshotFileName(snapshotRef), jpeg);
      return "done";
    } catch (error) {
      if (wasRefusedAs("not_found", error)) return "later";
      throw error;
    }
  },
};
