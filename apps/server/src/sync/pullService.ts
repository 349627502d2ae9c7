import { accountDeleted } from "../account/accountDeleted.ts";
import type { Backend } from "../backend.ts";
import { listClassTables } from "../class-table/classTableRepository.ts";
import { cursorText } from "./cursor.ts";
import { countRecordsAfter, findSyncState, readPage } from "./pullRepository.ts";
import type { PullAnswer, PullQuery } from "./syncSchemas.ts";

const PAGE_SIZE = 500;

/** A `PullAnswer` as JSON text. The records go out as they are stored, without being parsed. */
export async function pullRecords({ db }: Backend, userId: string, query: PullQuery) {
  const state = await findSyncState(db, userId);
  if (!state) throw accountDeleted();

  const { epoch, defaults } = state;
  const zero = { epoch, changeNumber: 0, remaining: 0 };
  const { since = zero, classTables: knownVersions = [] } = query;
  // A cursor ahead of the counter also gives a restore away, even if the epoch was left as it was.
  const epochChanged = since.epoch !== epoch || since.changeNumber > state.lastChangeNumber;
  const start = epochChanged ? zero : since;

  const page = await readPage(db, userId, start.changeNumber, PAGE_SIZE);
  let remaining = 0;
  if (page.size === PAGE_SIZE) {
    remaining =
      start.remaining > PAGE_SIZE
        ? start.remaining - PAGE_SIZE
        : await countRecordsAfter(db, userId, page.lastChangeNumber);
  }

  const tables = await listClassTables(db);
  return answerJson(page.recordsJson, {
    cursor: cursorText({ epoch, changeNumber: page.lastChangeNumber, remaining }),
    hasMore: remaining > 0,
    remaining,
    epochChanged,
    defaults,
    classTables: tables.filter(({ version }) => !knownVersions.includes(version)),
  });
}

function answerJson(recordsJson: string, rest: Omit<PullAnswer, "records">): string {
  const otherFields = JSON.stringify(rest).slice(1, -1);
  return `{"records":${recordsJson},${otherFields}}`;
}
