import { INITIAL_DEFAULTS, type UserDefaults } from "@cubeslip/freight";
import { nextUpdatedAt } from "@/shared/lib/nextUpdatedAt";
import { definePreference, usePreference, type Database } from "@/shared/storage";

export const storedDefaults = definePreference("userDefaults", INITIAL_DEFAULTS);

export function useUserDefaults() {
  return usePreference(storedDefaults);
}

export function changeDefaults(
  db: Database,
  change: Partial<Omit<UserDefaults, "updatedAt">>,
  nowMs: number,
): Promise<void> {
  return db.write([storedDefaults.topic, "unsent"], async (tx) => {
    const defaults = await storedDefaults.read(tx);
    const updatedAt = nextUpdatedAt(defaults.updatedAt, nowMs);
    await storedDefaults.put(tx, { ...defaults, ...change, updatedAt });
  });
}
