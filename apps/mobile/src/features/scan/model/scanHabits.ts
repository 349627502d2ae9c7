import { PALLET_FOOTPRINTS } from "@cubeslip/freight";
import { teachesPhoneHeight, type PhoneHeightSample } from "@cubeslip/scan-geometry";
import { definePreference, type Database } from "@/shared/storage";
import { rectangleChoice, type ScaleChoice } from "./scaleChoice";

/** More than `learnPhoneHeight` looks at. */
const KEPT_SAMPLES = 20;

/** What one person's scans leave behind for their next. */
export interface ScanHabits {
  choice: ScaleChoice;
  phoneHeights: PhoneHeightSample[];
  hasScanned: boolean;
}

export const storedHabits = definePreference<ScanHabits>("scanHabits", {
  choice: rectangleChoice("pallet", PALLET_FOOTPRINTS[0]),
  phoneHeights: [],
  hasScanned: false,
});

/** A known edge's length belongs to one load: on the next it would give sure and wrong sizes. */
export function rememberScale(db: Database, chosen: ScaleChoice): Promise<void> {
  const choice = chosen.kind === "edge" ? { ...chosen, lengthIn: null } : chosen;
  return changeHabits(db, () => ({ choice }));
}

export function rememberCapture(db: Database, sample: PhoneHeightSample | null): Promise<void> {
  const taught = sample && teachesPhoneHeight(sample) ? [sample] : [];
  return changeHabits(db, ({ phoneHeights }) => ({
    hasScanned: true,
    phoneHeights: [...phoneHeights, ...taught].slice(-KEPT_SAMPLES),
  }));
}

function changeHabits(db: Database, change: (habits: ScanHabits) => Partial<ScanHabits>) {
  return db.write([storedHabits.topic], async (tx) => {
    const habits = await storedHabits.read(tx);
    await storedHabits.put(tx, { ...habits, ...change(habits) });
  });
}
