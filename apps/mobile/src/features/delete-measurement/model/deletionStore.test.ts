import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { databaseWith } from "../../../../../../test/support/databaseWith.ts";
import { createDeletionStore } from "./deletionStore";

let db;
let deletions;

beforeEach(async () => {
  vi.useFakeTimers();
  db = await databaseWith([{ id: "a" }, { id: "b" }]);
  deletions = createDeletionStore(db).getState;
});

afterEach(() => vi.useRealTimers());

async function keptIds() {
  const rows = await db.all("SELECT id FROM measurements WHERE NOT deleted ORDER BY id");
  return rows.map(({ id }) => id);
}

function failNextWrite() {
  vi.spyOn(db, "write").mockRejectedValueOnce(new Error("database or disk is full"));
}

test.each([
  [4999, ["a", "b"]],
  [5000, ["b"]],
])("Undo %d ms after a delete leaves %j", async (delayMs, kept) => {
  await deletions().remove("a");
  vi.advanceTimersByTime(delayMs);
  await deletions().undo();

  expect(await keptIds()).toEqual(kept);
});

test("one Undo brings back several quick deletes, for five seconds after the last", async () => {
  await deletions().remove("a");
  vi.advanceTimersByTime(4000);
  await deletions().remove("b");
  vi.advanceTimersByTime(4000);
  await deletions().undo();

  expect(await keptIds()).toEqual(["a", "b"]);
});

test("a double tap on Delete counts as one delete", async () => {
  await Promise.all([deletions().remove("a"), deletions().remove("a")]);

  expect(deletions().undoableIds).toEqual(["a"]);
});

test("a failed delete is reported beside the Undo of an earlier one", async () => {
  await deletions().remove("a");
  failNextWrite();
  await deletions().remove("b");

  expect(deletions()).toMatchObject({ deleteFailed: true, undoableIds: ["a"] });
});

test("an Undo that fails for one record still brings back the others", async () => {
  await deletions().remove("a");
  await deletions().remove("b");
  failNextWrite();
  await deletions().undo();

  expect(await keptIds()).toEqual(["b"]);
});

test("a failed Undo can be retried long after the five seconds", async () => {
  await deletions().remove("a");
  failNextWrite();
  await deletions().undo();
  vi.advanceTimersByTime(60_000);
  await deletions().retryUndo();

  expect(await keptIds()).toEqual(["a", "b"]);
});
