import { del, delMany, get, keys, set } from "idb-keyval";
import type { Bytes, Files, Folder } from "@/shared/device";

/** Files live in IndexedDB, keyed by their path. */
export const files: Files = {
  documents: (folderName) => folderAt(`documents/${folderName}/`),
  cache: (folderName) => folderAt(`cache/${folderName}/`),
};

function folderAt(prefix: string): Folder {
  const read = async (name: string) => (await get<Bytes>(prefix + name)) ?? null;
  const paths = async () => (await keys<string>()).filter((path) => path.startsWith(prefix));
  const addressOf = (bytes: Bytes) => URL.createObjectURL(new Blob([bytes]));
  return {
    read,
    write: (name, bytes) => set(prefix + name, bytes).then(() => addressOf(bytes)),
    uriOf: (name) => read(name).then((bytes) => bytes && addressOf(bytes)),
    list: async () => (await paths()).map((path) => path.slice(prefix.length)),
    remove: (name) => del(prefix + name),
    removeAll: async () => delMany(await paths()),
  };
}
