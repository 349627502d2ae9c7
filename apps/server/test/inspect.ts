import { readdir } from "node:fs/promises";
import { basename } from "node:path";
import type { RealServer } from "../../../test/support/realServer.ts";

/** Every row of every table, as text to search. */
export async function databaseText({ db }: RealServer): Promise<string> {
  const { rows } = await db.query("SELECT schema_to_xml('public', true, true, '') AS text");
  return rows[0].text;
}

/** The hashes of the snapshots that a user has on disk. */
export async function storedSnapshots({ mediaDir }: RealServer, userId: string) {
  const paths = await readdir(mediaDir, { recursive: true });
  return paths
    .filter((path) => path.startsWith(userId) && path.endsWith(".jpg"))
    .map((path) => basename(path, ".jpg"));
}
