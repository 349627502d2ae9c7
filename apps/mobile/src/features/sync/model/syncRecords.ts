import { failureOf } from "@/shared/api";
import { pullPage } from "./pullPage";
import { pullProgress } from "./pullProgress";
import { pushBatch } from "./pushBatch";
import type { SyncContext } from "./syncContext";
import { syncDefaults } from "./syncDefaults";

/** Pushes a batch for each page that it pulls, so that neither a backlog nor a restore blocks the other. */
export async function syncRecords(context: SyncContext): Promise<void> {
  // Without a cursor from before its first push, a phone could not notice a restored server.
  const { cursor } = await pullProgress.read(context.db);
  if (cursor === null) await pullPage(context);

  // A server that cannot write, as with a full disk, can often still be read.
  async function pullDespite(pushError: unknown): Promise<never> {
    if (failureOf(pushError).kind === "refused") await pullToTheEnd(context);
    throw pushError;
  }

  await pushBatch(context).catch(pullDespite);
  let hasMore = true;
  while (hasMore) {
    // Side by side, so that the phone stores a page while the server stores the next batch.
    const pushing = pushBatch(context);
    const pulling = pullPage(context);
    await Promise.allSettled([pushing, pulling]);

    const hasPushed = await pushing.catch(pullDespite);
    const page = await pulling;
    await syncDefaults(context, page.defaults);
    // A push that lost a conflict is answered "ok", so a pull must follow to bring the winner.
    hasMore = hasPushed || page.hasMore || page.epochChanged;
  }
}

async function pullToTheEnd(context: SyncContext): Promise<void> {
  let page = await pullPage(context);
  while (page.hasMore) page = await pullPage(context);
}
