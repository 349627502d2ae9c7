import { afterEach, expect, test, vi } from "vitest";
import { storageWith } from "../../../../../../test/support/storageWith.ts";
import { makeFiles } from "./makeFiles";

afterEach(() => vi.useRealTimers());

const watcher = { signal: new AbortController().signal, onProgress() {} };
const fileNamed = (name) => (run) => run.keep({ name }, new Uint8Array(1));

test.each([
  ["stays while another app may still be reading it", 5, ["first", "second"]],
  ["is cleared away by an export more than an hour later", 61, ["second"]],
])("an exported file %s", async (_, minutesLater, kept) => {
  const storage = await storageWith();
  await makeFiles(storage, fileNamed("first"), watcher);

  vi.setSystemTime(Date.now() + minutesLater * 60_000);
  await makeFiles(storage, fileNamed("second"), watcher);

  expect(await storage.exports.list()).toEqual(kept);
});

test("an export that fails part of the way gives its space back", async () => {
  const storage = await storageWith();
  async function failAfterOne(run) {
    await fileNamed("part-1")(run);
    throw new Error("The disk is full.");
  }

  await expect(makeFiles(storage, failAfterOne, watcher)).rejects.toThrow("The disk is full.");

  expect(await storage.exports.list()).toEqual([]);
});
