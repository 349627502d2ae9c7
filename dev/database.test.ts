import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";
import { Pool } from "pg";
import { expect, onTestFinished, test } from "vitest";
import { dropDatabase, ensureDatabase, urlOfDatabase } from "./database.ts";

test("a database is created once, and keeps its data on later starts", async () => {
  const url = await ensureDatabase(urlOfDatabase(`cubeslip-test-${randomUUID()}`));
  const db = new Pool({ connectionString: url }).on("error", () => {});
  onTestFinished(() => db.end().then(() => dropDatabase(url)));
  await db.query("CREATE TABLE kept AS SELECT 1 AS pallets");

  await ensureDatabase(url);

  expect((await db.query("TABLE kept")).rows).toEqual([{ pallets: 1 }]);
});

test("a PostgreSQL that does not answer gets one line that says what to do", async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  onTestFinished(() => void listener.close());
  await once(listener, "listening");
  const host = `127.0.0.1:${listener.address().port}`;

  await expect(ensureDatabase(`postgres://postgres@${host}/cubeslip`)).rejects.toThrow(
    `PostgreSQL at ${host} does not answer. Start it, or set DATABASE_URL to one that is running.`,
  );
});

test("a refused login gets one line that says what to do", async () => {
  const address = Object.assign(new URL(urlOfDatabase("postgres")), { username: "no_such_user" });

  await expect(ensureDatabase(address.href)).rejects.toThrow(
    /^PostgreSQL at .* refused the login .* Set DATABASE_URL .*$/,
  );
});

test("an address that is not PostgreSQL's is shown the right form", async () => {
  await expect(ensureDatabase("localhost:5432")).rejects.toThrow("DATABASE_URL must look like");
});
