import type { Database, Reader, Transaction } from "./database";
import { useStoredQuery } from "./storedQueries";

/** One small value that is kept for a user, as JSON. A change to its shape needs a migration. */
interface Preference<Value> {
  topic: `preference:${string}`;
  read(db: Reader): Promise<Value>;
  save(db: Database, value: Value): Promise<void>;
  /** Writes as part of a larger transaction. */
  put(tx: Transaction, value: Value): Promise<void>;
}

export function definePreference<Value>(name: string, initial: Value): Preference<Value> {
  const topic = `preference:${name}` as const;

  async function read(db: Reader) {
    const [row] = await db.all<{ json: string }>("SELECT json FROM preferences WHERE name = ?", [
      name,
    ]);
    return row ? (JSON.parse(row.json) as Value) : initial;
  }

  async function put(tx: Transaction, value: Value) {
    await tx.run("REPLACE INTO preferences (name, json) VALUES (?, ?)", [
      name,
      JSON.stringify(value),
    ]);
  }

  return { topic, read, put, save: (db, value) => db.write([topic], (tx) => put(tx, value)) };
}

export function usePreference<Value>(preference: Preference<Value>) {
  return useStoredQuery([preference.topic], preference.read);
}
