import { expect, test, vi } from "vitest";
import { files } from "./files";

const disk = vi.hoisted(() => ({ freeBytes: 0, sizes: new Map() }));

vi.mock("expo-crypto", () => ({ randomUUID: () => "aside" }));

vi.mock("expo-file-system", () => {
  class Directory {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create() {}
  }
  class File extends Directory {
    get size() {
      return disk.sizes.get(this.uri);
    }
    // As on Android, which writes what fits and reports no error.
    write(bytes) {
      disk.sizes.set(this.uri, Math.min(bytes.length, disk.freeBytes));
    }
    async move(to) {
      disk.sizes.set(to.uri, this.size);
      this.delete();
    }
    delete() {
      disk.sizes.delete(this.uri);
    }
  }
  return { Directory, File, Paths: { document: { uri: "documents" }, cache: { uri: "cache" } } };
});

function writeHundredBytes({ freeBytes }) {
  Object.assign(disk, { freeBytes, sizes: new Map() });
  return files.documents("snapshots").write("pallet.jpg", new Uint8Array(100));
}

test("a file that fits appears whole under its name", async () => {
  await writeHundredBytes({ freeBytes: 100 });

  expect([...disk.sizes]).toEqual([["documents/snapshots/pallet.jpg", 100]]);
});

test("a write that a full disk cuts short fails, and leaves no part of the file", async () => {
  await expect(writeHundredBytes({ freeBytes: 60 })).rejects.toThrow("out of space");

  expect([...disk.sizes]).toEqual([]);
});
