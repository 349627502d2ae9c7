import { hash } from "node:crypto";
import { accountDeleted } from "../account/accountDeleted.ts";
import type { Backend } from "../backend.ts";
import { inTransaction, withUserLocked } from "../database/transaction.ts";
import { ApiFailure } from "../http/failure.ts";
import {
  findLiveSnapshotRef,
  holdUser,
  listUsersWithReleasedSnapshots,
  takeReleasedSnapshots,
} from "./mediaRepository.ts";
import { readSnapshot, removeSnapshot, writeSnapshot } from "./snapshotFiles.ts";

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Stores a JPEG only if the live record names its hash, so that no file is ever an orphan. */
export async function storeSnapshot(
  { db, mediaDir }: Backend,
  userId: string,
  measurementId: string,
  jpeg: Buffer,
): Promise<void> {
  if (!jpeg.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new ApiFailure("unsupported_type", "A snapshot must be a JPEG.");
  }
  const snapshotRef = hash("sha256", jpeg);

  await inTransaction(db, async (tx) => {
    if (!(await holdUser(tx, userId))) throw accountDeleted();
    if ((await findLiveSnapshotRef(tx, userId, measurementId)) !== snapshotRef) {
      throw new ApiFailure("snapshot_mismatch", "The synced record does not name this snapshot.");
    }
    await writeSnapshot(mediaDir, { userId, snapshotRef }, jpeg);
  });
}

export async function loadSnapshot(
  { db, mediaDir }: Backend,
  userId: string,
  measurementId: string,
) {
  const snapshotRef = await findLiveSnapshotRef(db, userId, measurementId);
  if (!snapshotRef) throw new ApiFailure("not_found", "There is no such snapshot.");

  const jpeg = await readSnapshot(mediaDir, { userId, snapshotRef });
  if (!jpeg) throw new ApiFailure("not_found", "This snapshot is not uploaded yet.");
  return { snapshotRef, jpeg };
}

/** Removes the files that records stopped naming before `cutoff`. */
export async function removeReleasedSnapshots({ db, mediaDir }: Backend, cutoff: Date) {
  for (const userId of await listUsersWithReleasedSnapshots(db, cutoff)) {
    await withUserLocked(db, userId, async (tx) => {
      for (const snapshotRef of await takeReleasedSnapshots(tx, userId, cutoff)) {
        await removeSnapshot(mediaDir, { userId, snapshotRef });
      }
    });
  }
}
