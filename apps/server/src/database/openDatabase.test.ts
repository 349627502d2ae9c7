import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { runStatement } from "../../../../dev/database.ts";
import { createSurroundings } from "../../../../test/support/real-server/surroundings.ts";
import { openDatabase } from "./openDatabase.ts";
import { inTransaction } from "./transaction.ts";

const { settings, close } = await createSurroundings();
afterAll(close);

const SILENCE = "SELECT pg_sleep(600)";

async function open(changes) {
  const db = await openDatabase({
    DATABASE_URL: settings.DATABASE_URL,
    DATABASE_CONNECTIONS: 1,
    DATABASE_TIMEOUT_SECONDS: 20,
    ...changes,
  });
  onTestFinished(() => db.end());
  return db;
}

/** Lets the time limit pass for each statement that `work` waits on. */
async function withTimeRunningOut(work) {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldClearNativeTimers: true });
  const [outcome] = await Promise.allSettled([work(), vi.advanceTimersByTimeAsync(60_000)]);
  vi.useRealTimers();
  return outcome;
}

test("a database that falls silent fails the query instead of holding it", async () => {
  const db = await open();

  const { reason } = await withTimeRunningOut(() => db.query(SILENCE));

  expect(reason.message).toMatch(/timeout/);
});

test("a write after a transaction that could not be rolled back is committed", async () => {
  const db = await open();
  await withTimeRunningOut(() => inTransaction(db, (tx) => tx.query(SILENCE)));

  await db.query("CREATE TABLE kept AS SELECT 1 AS pallets");

  expect((await runStatement(settings.DATABASE_URL, "TABLE kept")).rows).toEqual([{ pallets: 1 }]);
});

test("an address whose password is not percent-encoded is refused by name", async () => {
  await expect(open({ DATABASE_URL: "postgres://dock:pa#ss@127.0.0.1/cubeslip" })).rejects.toThrow(
    "DATABASE_URL cannot be used",
  );
});
