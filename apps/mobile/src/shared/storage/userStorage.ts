import type { DeviceServices, Folder } from "@/shared/device";
import { openDatabase, type Database } from "./database";

/** All that the phone keeps for one user. People who share a phone share none of it. */
export interface UserStorage {
  db: Database;
  snapshots: Folder;
  /** Spreadsheets and slips on their way to the share sheet. */
  exports: Folder;
  close(): Promise<void>;
  /** Closes the storage and deletes all of it from the phone. */
  erase(): Promise<void>;
}

export async function openUserStorage(
  { sqlite, files }: Pick<DeviceServices, "sqlite" | "files">,
  userId: string,
): Promise<UserStorage> {
  const databaseName = `measurements-${userId}.db`;
  const db = await openDatabase(await sqlite.open(databaseName));
  const snapshots = files.documents(`snapshots-${userId}`);
  const exported = files.cache(`exports-${userId}`);

  let closing: Promise<void> | undefined;
  const close = () => (closing ??= db.close());

  async function erase() {
    await close();
    await snapshots.removeAll();
    await exported.removeAll();
    await sqlite.remove(databaseName);
  }

  return { db, snapshots, exports: exported, close, erase };
}
