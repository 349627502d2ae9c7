import type { MeasurementFilter } from "@/entities/measurement/model/measurementFilter";
import {
  pageOfMeasurements,
  type PageCursor,
} from "@/entities/measurement/model/measurementQueries";
import { dayOf, type DayRange } from "@/shared/lib/days";
import type { Reader } from "@/shared/storage";
import { sheetRowOf, type SheetRow } from "./measurementSheet";

/** Short reads let saves and syncs through. */
const ROWS_PER_READ = 1000;

/** Long notes fill memory before the rows do, so they end a batch early. */
const NOTE_CHARACTERS_PER_BATCH = 2_000_000;

/** The rows of one workbook. */
export interface Batch {
  rows: SheetRow[];
  days: DayRange;
  /** Where the next batch starts; null after the last. */
  next: PageCursor | null;
}

interface Options {
  after: PageCursor | null;
  size: number;
  onRead: (readCount: number) => Promise<void>;
}

/**
 * Null when nothing matches. An edit never moves a record in the cursor's order, so a sync between
 * two reads cannot make one appear twice or be passed over.
 */
export async function readBatch(
  db: Reader,
  filter: MeasurementFilter,
  { after, size, onRead }: Options,
): Promise<Batch | null> {
  const rows: SheetRow[] = [];
  let newest: PageCursor | undefined;
  let oldest: PageCursor | undefined;
  let noteCharacters = 0;
  let hasMore = true;

  while (hasMore && rows.length < size && noteCharacters < NOTE_CHARACTERS_PER_BATCH) {
    const wanted = Math.min(ROWS_PER_READ, size - rows.length);
    // One row beyond the page tells whether there is more.
    const found = await pageOfMeasurements(db, filter, {
      after: oldest ?? after,
      limit: wanted + 1,
    });
    const page = found.slice(0, wanted);
    hasMore = found.length > wanted;
    newest ??= page[0];
    oldest = page.at(-1) ?? oldest;
    rows.push(...page.map(sheetRowOf));
    for (const { notes } of page) noteCharacters += notes.length;
    await onRead(rows.length);
  }

  if (!newest || !oldest) return null;
  const days = { from: dayOf(oldest.createdAt), to: dayOf(newest.createdAt) };
  return { rows, days, next: hasMore ? oldest : null };
}
