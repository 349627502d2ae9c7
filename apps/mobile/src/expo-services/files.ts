import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { Bytes, Files, Folder } from "@/shared/device";

export const files: Files = {
  documents: (folderName) => folderAt(new Directory(Paths.document, folderName)),
  cache: (folderName) => folderAt(new Directory(Paths.cache, folderName)),
};

function folderAt(directory: Directory): Folder {
  function existing(name: string): File | null {
    const file = new File(directory, name);
    return file.exists ? file : null;
  }
  return {
    async write(name, bytes) {
      // Written aside and then moved, so that a crash cannot leave half a file under its name.
      const aside = new File(Paths.cache, randomUUID());
      const file = new File(directory, name);
      directory.create({ idempotent: true });
      writeWhole(aside, bytes);
      await aside.move(file, { overwrite: true });
      return file.uri;
    },
    read: async (name) => existing(name)?.bytes() ?? null,
    uriOf: async (name) => existing(name)?.uri ?? null,
    list: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    remove: async (name) => deleteIfPresent(new File(directory, name)),
    removeAll: async () => deleteIfPresent(directory),
  };
}

/** On a nearly full disk, Android writes what fits and reports no error. */
function writeWhole(file: File, bytes: Bytes): void {
  file.write(bytes);
  if (file.size >= bytes.length) return;
  file.delete();
  throw new Error("The phone is out of space.");
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Reads a temporary file that a library made, and deletes it. */
export async function takeBytes(uri: string): Promise<Bytes> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
