import { pullProgress } from "./pullProgress";
import { pushBatch } from "./pushBatch";
import type { SyncContext } from "./syncContext";

/**
 * Pushes batches for as long as each one begins where this phone's cursor stands, which shows that
 * no other change and no restore came in between. Resolves to the cursor after those batches: a
 * pull from there leaves out only records that this phone sent itself.
 */
export async function pushWhileUpToDate(context: SyncContext): Promise<string | null> {
  let { cursor } = await pullProgress.read(context.db);
  let answer = await pushBatch(context);
  while (answer?.ownChanges?.from === cursor) {
    cursor = answer.ownChanges.to;
    answer = await pushBatch(context);
  }
  return cursor;
}
