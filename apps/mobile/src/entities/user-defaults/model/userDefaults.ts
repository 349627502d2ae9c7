import { INITIAL_DEFAULTS, type UserDefaults } from "@cubeslip/freight";
import { nextUpdatedAt } from "@/shared/lib/nextUpdatedAt";
import { definePreference, usePreference, type Database } from "@/shared/storage";

export const storedDefaults = definePreference("userDefaults", INITIAL_DEFAULTS);

export function useUserDefaults() {
  return usePreference(storedDefaults);
}

export type DefaultsChange = Partial<Omit<UserDefaults, "updatedAt">>;

export function changeDefaults(db: Database, change: DefaultsChange, nowMs: number): Promise<void> {
  return db.write([storedDefaults.topic, "unsent"], async (tx) => {
    const defaults = await storedDefaults.read(tx);
    const updatedAt = nextUpdatedAt(defaults.updatedAt, nowMs);
    await storedDefaults.put(tx, { ...defaults, ...change, updatedAt });
  });
}
