import {
  checkMeasurement,
  rateFreight,
  type ClassTable,
  type DecimalMark,
  type MeasurementCheck,
} from "@cubeslip/freight";
import type { Draft } from "@/entities/draft/model/draft";
import { storedDraft } from "@/entities/draft/model/draftStore";
import { saveMeasurement } from "@/entities/measurement/model/measurementEdits";
import type { Database } from "@/shared/storage";
import { entryOf } from "./entryOf";

/** Stores a draft's record and forgets the draft, both or neither. It never rejects. */
export async function saveDraft(
  db: Database,
  { id, editOf, fields, initialFields }: Draft,
  { table, mark, nowMs }: { table: ClassTable; mark: DecimalMark; nowMs: number },
): Promise<MeasurementCheck> {
  const entry = entryOf(fields, mark);
  if (!entry) return { ok: false, reason: "A field is missing or wrong." };

  const now = new Date(nowMs).toISOString();
  const record = {
    ...entry,
    ...rateFreight(entry, table),
    id,
    classStandardVersion: table.version,
    createdAt: editOf?.createdAt ?? now,
    updatedAt: now,
    deleted: false,
  };
  const check = checkMeasurement(record, () => table);
  const isUnchanged = JSON.stringify(entry) === JSON.stringify(entryOf(initialFields, mark));
  if (!check.ok || isUnchanged) return check;

  try {
    await saveMeasurement(db, check.measurement, nowMs, (tx) => storedDraft.put(tx, null));
    return check;
  } catch {
    return { ok: false, reason: "Your entries are still here. Free some storage and try again." };
  }
}
