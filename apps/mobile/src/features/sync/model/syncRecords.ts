import { failureOf } from "@/shared/api";
import { pullPage } from "./pullPage";
import { pullProgress } from "./pullProgress";
import { pushBatch } from "./pushBatch";
import type { SyncContext } from "./syncContext";
import { syncDefaults } from "./syncDefaults";

/** Pushes a batch and pulls a page in turn, so that neither a backlog nor a restore blocks the other. */
export async function syncRecords(context: SyncContext): Promise<void> {
  // Without a cursor from before its first push, a phone could not notice a restored server.
  const { cursor } = await pullProgress.read(context.db);
  if (cursor === null) await pullPage(context);

  let hasMore = true;
  while (hasMore) {
    const hasMoreToPush = await pushBatch(context).catch(async (error: unknown) => {
      // A server that cannot write, as with a full disk, can often still be read.
      if (failureOf(error).kind === "refused") await pullToTheEnd(context);
      throw error;
    });
    // A push that lost a conflict is answered "ok", and this pull brings the winner.
    const page = await pullPage(context);
    await syncDefaults(context, page.defaults);
    hasMore = hasMoreToPush || page.hasMore || page.epochChanged;
  }
}

async function pullToTheEnd(context: SyncContext): Promise<void> {
  let page = await pullPage(context);
  while (page.hasMore) page = await pullPage(context);
}
