import { isDeepStrictEqual } from "node:util";
import { classTableSchema, type ClassTable } from "@cubeslip/freight";
import { z } from "zod";
import type { Queryable } from "../database/transaction.ts";
import { insertClassTable, listClassTables } from "./classTableRepository.ts";

/** Reads an operator's data file, with its bands in rising order, or says what is wrong with it. */
export function parseClassTableFile(bytes: Uint8Array): ClassTable {
  const parsed = classTableSchema.safeParse(parseJson(bytes));
  if (!parsed.success) {
    throw new Error(`This is not a class table:\n${z.prettifyError(parsed.error)}`);
  }
  parsed.data.bands.sort((a, b) => a.minPcf - b.minPcf);
  return parsed.data;
}

/** Whether the table is new. Saved records cite their version, so its bands can never change. */
export async function publishClassTable(db: Queryable, table: ClassTable): Promise<boolean> {
  if (await insertClassTable(db, table)) return true;

  const published = await listClassTables(db);
  if (published.some((other) => isDeepStrictEqual(other, table))) return false;
  throw new Error(`Version ${table.version} is published with other bands. Use a new version.`);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new Error(`The file must be JSON, saved as UTF-8 (${cause}).`, { cause });
  }
}
