import { isDeepStrictEqual } from "node:util";
import { checkMeasurement, measurementSchema, type ClassTable } from "@cubeslip/freight";
import { z } from "zod";
import { accountDeleted } from "../account/accountDeleted.ts";
import type { Backend } from "../backend.ts";
import { listClassTables } from "../class-table/classTableRepository.ts";
import { cursorText } from "./cursor.ts";
import { storeNewerRecords } from "./pushRepository.ts";
import { purgedRecordSchema, type PushResult, type SyncedRecord } from "./syncSchemas.ts";

const anythingWithId = z.object({ id: z.string() });
const compiledMeasurementSchema = z.compile(measurementSchema);

/**
 * Answers for each input, in order. Only an invalid record is refused: a replay or a lost
 * conflict is "ok", since the phone has nothing to retry and its next pull brings the winner.
 */
export async function pushRecords({ db, now }: Backend, userId: string, inputs: unknown[]) {
  const tables = await listClassTables(db);
  const results: PushResult[] = [];
  const newestById = new Map<string, SyncedRecord>();
  let isAnyNormalised = false;

  for (const input of inputs) {
    const id = anythingWithId.safeParse(input).data?.id ?? "";
    const record = readRecord(input, tables);
    if ("reason" in record) {
      results.push({ id, status: "refused", reason: record.reason });
      continue;
    }
    results.push({ id, status: "ok" });
    isAnyNormalised ||= !isDeepStrictEqual(record, input);
    const earlier = newestById.get(record.id);
    if (!earlier || record.updatedAt > earlier.updatedAt) newestById.set(record.id, record);
  }

  const numbers = await storeNewerRecords(db, userId, [...newestById.values()], now());
  if (!numbers) throw accountDeleted();
  // The sender lacks the form that was stored, so it must pull this push back.
  if (isAnyNormalised) return { results };

  const { epoch, before, after } = numbers;
  const cursorAt = (changeNumber: number) => cursorText({ epoch, changeNumber, remaining: 0 });
  return { results, ownChanges: { from: cursorAt(before), to: cursorAt(after) } };
}

function readRecord(input: unknown, tables: ClassTable[]): SyncedRecord | { reason: string } {
  const tableOfVersion = (wanted: string) => tables.find(({ version }) => version === wanted);
  const check = checkMeasurement(input, tableOfVersion, compiledMeasurementSchema);
  if (check.ok) return check.measurement;

  // After a restore, phones hand back the bare markers that the backup may lack.
  const { data: marker } = purgedRecordSchema.safeParse(input);
  if (!marker) return { reason: check.reason };
  const updatedAt = new Date(marker.updatedAt).toISOString();
  return { id: marker.id.toLowerCase(), updatedAt, deleted: true };
}
