import pTimeout from "p-timeout";

const LONGEST_WAIT_MS = 8_000;

export interface UnsentWork {
  syncNow(): Promise<void>;
  countPending(): Promise<number>;
}

/** Gives sync a last try, but never keeps the next person waiting on a bad signal. */
export async function countUnsentAfterSync(work: UnsentWork): Promise<number> {
  await pTimeout(work.syncNow(), { milliseconds: LONGEST_WAIT_MS, message: false });
  return work.countPending();
}
