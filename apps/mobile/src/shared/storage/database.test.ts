import { setImmediate } from "node:timers/promises";
import { beforeEach, expect, test, vi } from "vitest";
import { connectToSqlite } from "../../../../../test/support/nodeDevice.ts";
import { openDatabase } from "./database";

const INSERT = "INSERT INTO preferences (name, json) VALUES (?, '1')";
let connection, db;

const names = async () => (await db.all("SELECT name FROM preferences")).map((row) => row.name);
const write = (name) => db.write(["measurements"], (tx) => tx.run(INSERT, [name]));
const failingWrite = (name) =>
  db.write(["measurements"], async (tx) => {
    await tx.run(INSERT, [name]);
    await setImmediate();
    throw new Error("The work failed.");
  });

beforeEach(async () => {
  connection = await connectToSqlite(":memory:");
  db = await openDatabase(connection);
});

test("a failed write does not take an overlapping one with it", async () => {
  await Promise.allSettled([failingWrite("lost"), write("kept")]);

  expect(await names()).toEqual(["kept"]);
});

test("a read never sees what a transaction has not committed", async () => {
  const writing = failingWrite("uncommitted").catch(() => {});
  await setImmediate();

  expect(await names()).toEqual([]);
  await writing;
});

test("listeners hear of committed writes only", async () => {
  const listener = vi.fn();
  db.onWrite(listener);

  await Promise.allSettled([failingWrite("lost"), write("kept")]);

  expect(listener.mock.calls).toEqual([["measurements"]]);
});

test("a full disk is reported as a full disk", async () => {
  await connection.exec("PRAGMA max_page_count = 1");

  await expect(write("x".repeat(100_000))).rejects.toThrow("full");
});

test("opening a database again keeps what it holds", async () => {
  await write("kept");

  db = await openDatabase(connection);

  expect(await names()).toEqual(["kept"]);
});
