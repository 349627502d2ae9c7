import { expect, test } from "vitest";
import { openDatabase } from "@/shared/storage/database";
import { emptyDraft } from "../../../../../../test/support/drafts.ts";
import { connectToSqlite } from "../../../../../../test/support/nodeDevice.ts";
import { createDraftStore, storedDraft } from "./draftStore";

async function openDrafts() {
  const db = await openDatabase(await connectToSqlite(":memory:"));
  const drafts = createDraftStore(db, emptyDraft());
  const set = (part) => drafts.getState().change((fields) => ({ ...fields, ...part }));
  return { db, drafts, set };
}

test("the last of many quick keys is what is stored", async () => {
  const { db, set } = await openDrafts();

  for (const reference of ["1", "12", "123"]) set({ reference });

  expect((await storedDraft.read(db)).fields.reference).toBe("123");
});

test("text that is typed and rubbed out leaves no draft", async () => {
  const { db, set } = await openDrafts();

  set({ reference: "1" });
  set({ reference: "" });

  expect(await storedDraft.read(db)).toBeNull();
});

test("switching units alone leaves no draft", async () => {
  const { db, set } = await openDrafts();

  set({ lengthUnit: "cm", weightUnit: "kg" });

  expect(await storedDraft.read(db)).toBeNull();
});

test("a late key cannot bring a discarded draft back", async () => {
  const { db, drafts, set } = await openDrafts();
  set({ reference: "1" });

  await drafts.getState().close();
  set({ reference: "12" });

  expect(await storedDraft.read(db)).toBeNull();
});

test("the form keeps what is typed when the draft cannot be stored", async () => {
  const { db, drafts, set } = await openDrafts();
  await db.close();

  set({ reference: "123" });

  expect(drafts.getState().draft.fields.reference).toBe("123");
});
