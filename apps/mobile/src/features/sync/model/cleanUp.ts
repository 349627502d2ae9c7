import { millisecondsInDay } from "date-fns/constants";
import { definePreference } from "@/shared/storage";
import { purgeTombstones } from "./purgeTombstones";
import { sweepSnapshots } from "./sweepSnapshots";
import type { SyncContext } from "./syncContext";

const KEPT_FOR_MS = 30 * millisecondsInDay;

const lastCleanUpMs = definePreference("lastCleanUpMs", 0);

/** Reads every record, so it runs apart from syncing and once a day. Resolves to the next wait. */
export async function cleanUpDaily(context: SyncContext): Promise<number> {
  const { db, clock } = context;
  const nowMs = clock.nowMs();
  if (Math.abs(nowMs - (await lastCleanUpMs.read(db))) >= millisecondsInDay) {
    await purgeTombstones(db, nowMs - KEPT_FOR_MS);
    await sweepSnapshots(context, nowMs - KEPT_FOR_MS);
    await lastCleanUpMs.save(db, nowMs);
  }
  return millisecondsInDay;
}
