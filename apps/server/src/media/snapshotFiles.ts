import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";

// A snapshot is MEDIA_DIR/<user id>/<SHA-256>.jpg. It is written here first, then moved whole.
const INCOMING_FOLDER = "incoming";

interface SnapshotKey {
  userId: string;
  snapshotRef: string;
}

export async function prepareMediaDir(mediaDir: string): Promise<void> {
  await mkdir(join(mediaDir, INCOMING_FOLDER), { recursive: true });
}

/** Resolves once the file is on disk, since the phone then takes it off its queue. */
export async function writeSnapshot(mediaDir: string, key: SnapshotKey, jpeg: Buffer) {
  const incomingPath = join(mediaDir, INCOMING_FOLDER, randomUUID());
  const userFolder = join(mediaDir, key.userId);
  await writeFile(incomingPath, jpeg, { flush: true });
  await mkdir(userFolder, { recursive: true });
  await rename(incomingPath, pathOf(mediaDir, key));
  await flushFolder(userFolder);
}

export function readSnapshot(mediaDir: string, key: SnapshotKey): Promise<Buffer | null> {
  return readFile(pathOf(mediaDir, key)).catch(nullIfMissing);
}

export function removeSnapshot(mediaDir: string, key: SnapshotKey): Promise<void> {
  return rm(pathOf(mediaDir, key), { force: true });
}

export function removeUserFolder(mediaDir: string, userId: string): Promise<void> {
  return rm(join(mediaDir, userId), { recursive: true, force: true });
}

/** Removes what a killed process left half written. */
export async function removeUnfinishedUploads(mediaDir: string, cutoff: Date): Promise<void> {
  for (const name of await readdir(join(mediaDir, INCOMING_FOLDER))) {
    const path = join(mediaDir, INCOMING_FOLDER, name);
    const file = await stat(path).catch(nullIfMissing);
    if (file && file.mtime < cutoff) await rm(path, { force: true });
  }
}

function pathOf(mediaDir: string, { userId, snapshotRef }: SnapshotKey): string {
  return join(mediaDir, userId, `${snapshotRef}.jpg`);
}

// A new name survives a power cut only once its folder is flushed. Windows has no such call.
async function flushFolder(path: string): Promise<void> {
  if (process.platform === "win32") return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}
