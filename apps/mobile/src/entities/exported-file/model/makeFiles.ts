import type { Bytes } from "@/shared/device";
import { definePreference, type UserStorage } from "@/shared/storage";

/** A file that waits for the share sheet. */
export interface ExportedFile {
  uri: string;
  name: string;
  mimeType: string;
  /** What is in it, in a few words: "10,000 rows, Jan 1 – Jan 7, 2027". */
  contents: string;
}

export interface FileRun {
  /** Shows progress and gives the screen a turn. Throws once the person has cancelled. */
  advance(fractionDone: number): Promise<void>;
  keep(file: Omit<ExportedFile, "uri">, bytes: Bytes): Promise<void>;
}

/** Makes one file or, where one would take too much memory, several in turn. */
export type FileMaker = (run: FileRun, storage: UserStorage) => Promise<void>;

interface Watcher {
  signal: AbortSignal;
  onProgress: (fractionDone: number) => void;
}

/** The app that was given a file may read it well after the share sheet has closed. */
const KEPT_MS = 60 * 60 * 1000;

const lastExportMs = definePreference("lastExportMs", 0);

/** A run that is cancelled or fails leaves no file behind. */
export async function makeFiles(
  storage: UserStorage,
  make: FileMaker,
  { signal, onProgress }: Watcher,
): Promise<ExportedFile[]> {
  const files: ExportedFile[] = [];
  const run: FileRun = {
    async advance(fractionDone) {
      onProgress(fractionDone);
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal.aborted) throw new Error("The export was cancelled.");
    },
    async keep(file, bytes) {
      files.push({ ...file, uri: await storage.exports.write(file.name, bytes) });
    },
  };

  try {
    await clearOldFiles(storage);
    await make(run, storage);
    return files;
  } catch (error) {
    for (const { name } of files) await storage.exports.remove(name);
    if (signal.aborted) return [];
    throw error;
  }
}

async function clearOldFiles({ db, exports: folder }: UserStorage): Promise<void> {
  const nowMs = Date.now();
  if (nowMs - (await lastExportMs.read(db)) > KEPT_MS) await folder.removeAll();
  await lastExportMs.save(db, nowMs);
}
