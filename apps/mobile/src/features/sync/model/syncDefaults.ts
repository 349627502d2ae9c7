import type { UserDefaults } from "@cubeslip/freight";
import { shallow } from "zustand/vanilla/shallow";
import { storedDefaults } from "@/entities/user-defaults/model/userDefaults";
import { saveDefaults } from "@/shared/api";
import type { SyncContext } from "./syncContext";

/** Settles this phone's defaults against the pulled ones, by the same rule as for records. */
export async function syncDefaults({ db, http }: SyncContext, pulled: UserDefaults): Promise<void> {
  const own = await storedDefaults.read(db);
  const winner = own.updatedAt > pulled.updatedAt ? await saveDefaults(own, http) : pulled;
  if (shallow(winner, own)) return;

  await db.write([storedDefaults.topic], async (tx) => {
    // Read again: they may have been changed during the request.
    const latest = await storedDefaults.read(tx);
    if (winner.updatedAt >= latest.updatedAt) await storedDefaults.put(tx, winner);
  });
}
