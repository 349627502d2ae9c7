import { searchKey, type Measurement } from "@cubeslip/freight";
import { instantsOf } from "@/shared/lib/days";
import type { Reader } from "@/shared/storage";
import type { MeasurementFilter } from "./measurementFilter";
import {
  fromRow,
  ROW_COLUMNS,
  type MeasurementRow,
  type StoredMeasurement,
} from "./measurementRow";

/** A place in the newest-first order. The last measurement of a page is one. */
export type PageCursor = Pick<Measurement, "createdAt" | "id">;

/** The matching measurements that come after a cursor, newest first. */
export async function pageOfMeasurements(
  db: Reader,
  filter: MeasurementFilter,
  { after, limit }: { after?: PageCursor | null; limit: number },
): Promise<StoredMeasurement[]> {
  const { source, params } = matching(filter, after);
  const rows = await db.all<MeasurementRow>(
    `SELECT ${ROW_COLUMNS} FROM ${source} ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
  return rows.map(fromRow);
}

export async function countMeasurements(db: Reader, filter: MeasurementFilter): Promise<number> {
  const { source, params } = matching(filter);
  const [row] = await db.all<{ count: number }>(`SELECT count(*) AS count FROM ${source}`, params);
  return row?.count ?? 0;
}

function matching({ search, range, classes }: MeasurementFilter, after?: PageCursor | null) {
  const conditions = ["deleted = 0"];
  const params: string[] = [];
  function where(condition: string, ...values: string[]) {
    conditions.push(condition);
    params.push(...values);
  }

  const key = searchKey(search);
  const instants = range && instantsOf(range);
  // Unlike LIKE, instr takes % and _ as plain characters.
  if (key !== "") where("(instr(referenceKey, ?) OR instr(notesKey, ?))", key, key);
  if (classes.length > 0) where(`freightClass IN (${classes.map(() => "?").join()})`, ...classes);
  if (instants) where("createdAt >= ?", instants.start);
  // A cursor lies inside the range. Given both ends, SQLite might seek to the further one.
  if (after) where("(createdAt, id) < (?, ?)", after.createdAt, after.id);
  else if (instants) where("createdAt < ?", instants.end);

  // Only the index by time holds the text that a search reads.
  const index = classes.length > 0 && key === "" ? "measurementsByClass" : "measurementsByTime";
  return { source: `measurements INDEXED BY ${index} WHERE ${conditions.join(" AND ")}`, params };
}
