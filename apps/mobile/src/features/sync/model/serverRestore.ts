import { definePreference, type Transaction } from "@/shared/storage";

/** How many restores this phone has noticed. A push or an upload that spans one proves nothing. */
export const serverRestores = definePreference("serverRestores", 0);

/** A server that was restored from a backup may lack anything that it once acknowledged. */
export async function queueEverything(tx: Transaction): Promise<void> {
  await tx.run(
    `UPDATE measurements SET syncState = 'pending', syncError = NULL, failures = 0, retryAtMs = 0,
       snapshotTransfer = iif(snapshotRef IS NULL OR deleted, NULL, 'upload')`,
  );
  await serverRestores.put(tx, (await serverRestores.read(tx)) + 1);
}
