import { failureOf } from "@/shared/api";
import { createPullPage } from "./pullPage";
import { pullProgress } from "./pullProgress";
import { pushBatch } from "./pushBatch";
import { pushWhileUpToDate } from "./pushWhileUpToDate";
import type { SyncContext } from "./syncContext";
import { syncDefaults } from "./syncDefaults";

/** Pushes a batch for each page that it pulls, so that neither a backlog nor a restore blocks the other. */
export async function syncRecords(context: SyncContext): Promise<void> {
  const pullPage = createPullPage(context);

  // Without a cursor from before its first push, a phone could not notice a restored server.
  const { cursor } = await pullProgress.read(context.db);
  if (cursor === null) await pullPage();

  // A server that cannot write, as with a full disk, can often still be read.
  async function pullDespite(pushError: unknown): Promise<never> {
    let canPull = failureOf(pushError).kind === "refused";
    while (canPull) canPull = (await pullPage()).hasMore;
    throw pushError;
  }

  let since = await pushWhileUpToDate(context).catch(pullDespite);
  let hasMore = true;
  while (hasMore) {
    // Side by side, so that the phone stores a page while the server stores the next batch.
    const pushing = pushBatch(context);
    const pulling = pullPage(since);
    await Promise.allSettled([pushing, pulling]);

    const hasPushed = (await pushing.catch(pullDespite)) !== null;
    const page = await pulling;
    since = page.cursor;
    await syncDefaults(context, page.defaults);
    // A push that lost a conflict is answered "ok", so a pull must follow to bring the winner.
    hasMore = hasPushed || page.hasMore || page.epochChanged;
  }
}
