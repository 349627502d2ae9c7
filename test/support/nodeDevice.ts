import { createHash, getRandomValues, randomUUID } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import BetterSqlite from "better-sqlite3";
import type { Cryptography, Files, Folder, Secrets, Sqlite } from "@/shared/device";

/** A phone's storage and cryptography on Node: real SQLite and real files, in a new temporary folder. */
export function nodeDevice() {
  const root = mkdtempSync(join(tmpdir(), "cubeslip-phone-"));
  return {
    sqlite: sqliteIn(root),
    files: filesIn(root),
    secrets: secretsInMemory(),
    crypto,
    deleteFiles: () => rmSync(root, { recursive: true, force: true }),
  };
}

export function connectToSqlite(path: string): ReturnType<Sqlite["open"]> {
  const database = new BetterSqlite(path);
  return Promise.resolve({
    exec: async (sql) => void database.exec(sql),
    run: async (sql, params) => database.prepare(sql).run(params),
    all: async <Row>(sql: string, params: unknown[]) =>
      database.prepare<[unknown[]], Row>(sql).all(params),
    close: async () => void database.close(),
  });
}

function sqliteIn(root: string): Sqlite {
  return {
    open: (fileName) => connectToSqlite(join(root, fileName)),
    remove: async (fileName) => rmSync(join(root, fileName)),
  };
}

function filesIn(root: string): Files {
  return {
    documents: (folderName) => folderAt(join(root, "documents", folderName)),
    cache: (folderName) => folderAt(join(root, "cache", folderName)),
  };
}

function folderAt(folder: string): Folder {
  const pathOf = (name: string) => join(folder, name);
  return {
    async write(name, bytes) {
      mkdirSync(folder, { recursive: true });
      writeFileSync(pathOf(name), bytes);
      return pathToFileURL(pathOf(name)).href;
    },
    read: async (name) =>
      existsSync(pathOf(name)) ? new Uint8Array(readFileSync(pathOf(name))) : null,
    uriOf: async (name) => (existsSync(pathOf(name)) ? pathToFileURL(pathOf(name)).href : null),
    list: async () => (existsSync(folder) ? readdirSync(folder) : []),
    remove: async (name) => rmSync(pathOf(name), { force: true }),
    removeAll: async () => rmSync(folder, { force: true, recursive: true }),
  };
}

function secretsInMemory(): Secrets {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

export const crypto: Cryptography = {
  randomUuid: () => randomUUID(),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()),
};
