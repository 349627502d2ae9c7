import { Pool } from "pg";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { runStatement } from "../../../../dev/database.ts";
import { createSurroundings } from "../../../../test/support/real-server/surroundings.ts";
import { openDatabase } from "./openDatabase.ts";
import { inTransaction } from "./transaction.ts";

const { settings, close } = await createSurroundings();
afterAll(close);

const TIMEOUT_SECONDS = 20;
const SILENCE = "SELECT pg_sleep(600)";

async function open(changes) {
  const db = await openDatabase({
    DATABASE_URL: settings.DATABASE_URL,
    DATABASE_CONNECTIONS: 1,
    DATABASE_TIMEOUT_SECONDS: TIMEOUT_SECONDS,
    ...changes,
  });
  onTestFinished(() => db.end());
  return db;
}

test("a database that falls silent fails the query instead of holding it", async () => {
  const db = await open();
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());

  const waiting = [db.query(SILENCE), vi.advanceTimersByTimeAsync(TIMEOUT_SECONDS * 1000)];

  await expect(Promise.all(waiting)).rejects.toThrow("Query read timeout");
});

test("a write after a transaction that could not be rolled back is committed", async () => {
  const db = new Pool({ connectionString: settings.DATABASE_URL, max: 1, query_timeout: 100 });
  onTestFinished(() => db.on("error", () => {}).end());
  await inTransaction(db, (tx) => tx.query("SELECT pg_sleep(1)")).catch(() => {});

  await db.query({ text: "CREATE TABLE kept AS SELECT 1 AS pallets", query_timeout: 30_000 });

  expect((await runStatement(settings.DATABASE_URL, "TABLE kept")).rows).toEqual([{ pallets: 1 }]);
});

test("an address whose password is not percent-encoded is refused by name", async () => {
  await expect(open({ DATABASE_URL: "postgres://dock:pa#ss@127.0.0.1/cubeslip" })).rejects.toThrow(
    "DATABASE_URL cannot be used",
  );
});
