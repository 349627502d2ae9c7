import { formatCube, formatWeight, INITIAL_DEFAULTS } from "@cubeslip/freight";
import { useUserDefaults } from "@/entities/user-defaults/model/userDefaults";
import type { Totals } from "./measurementTotals";

/** The summary card's tiles. A sum has no unit that it was entered in, so it takes the default. */
export function useTotalsTiles(totals: Totals | undefined) {
  const { defaultWeightUnit } = useUserDefaults().data ?? INITIAL_DEFAULTS;
  return [
    { label: "Total cube", value: totals ? formatCube(totals.cubicFeet) : "–" },
    {
      label: "Total weight",
      value: totals ? formatWeight(totals.totalWeightLb, defaultWeightUnit) : "–",
    },
  ];
}
