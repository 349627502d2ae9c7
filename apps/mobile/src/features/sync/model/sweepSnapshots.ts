import { storedDraft } from "@/entities/draft/model/draftStore";
import { snapshotFileName } from "@/entities/snapshot/model/snapshotFiles";
import { definePreference, type Reader } from "@/shared/storage";
import type { SyncContext } from "./syncContext";

/** For each file that nothing names, when a sweep first found it so. */
const unnamedSinceMs = definePreference<Record<string, number>>("unnamedSnapshots", {});

/** Deletes the pictures that nothing has named since `cutoffMs`. */
export async function sweepSnapshots({ db, snapshots, clock }: SyncContext, cutoffMs: number) {
  const fileNames = await snapshots.list();

  // In one transaction, so that nothing can name a file between the look and its removal.
  await db.write([], async (tx) => {
    const named = await namedFiles(tx);
    const before = await unnamedSinceMs.read(tx);
    const stillKept: Record<string, number> = {};
    for (const fileName of fileNames.filter((name) => !named.has(name))) {
      const sinceMs = before[fileName] ?? clock.nowMs();
      if (sinceMs <= cutoffMs) await snapshots.remove(fileName);
      else stillKept[fileName] = sinceMs;
    }
    await unnamedSinceMs.put(tx, stillKept);
  });
}

/** A deleted record counts until its purge, since an undo needs its picture. */
async function namedFiles(db: Reader): Promise<Set<string>> {
  const rows = await db.all<{ snapshotRef: string }>(
    "SELECT snapshotRef FROM measurements WHERE snapshotRef IS NOT NULL",
  );
  const named = new Set(rows.map((row) => snapshotFileName(row.snapshotRef)));
  const inDraft = (await storedDraft.read(db))?.fields.snapshotRef;
  return inDraft ? named.add(snapshotFileName(inDraft)) : named;
}
