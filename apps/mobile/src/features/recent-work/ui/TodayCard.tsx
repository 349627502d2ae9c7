import type { Totals } from "@/entities/measurement/model/measurementTotals";
import { useTotalsTiles } from "@/entities/measurement/model/useTotalsTiles";
import { formatCount, nounFor } from "@/shared/lib/counts";
import { SummaryCard } from "@/shared/ui";

/** It holds its place while the totals load, so that measuring never waits for them. */
export function TodayCard({ totals }: { totals: Totals | undefined }) {
  const tiles = useTotalsTiles(totals);
  return (
    <SummaryCard
      label="Today"
      figure={totals ? formatCount(totals.count) : "–"}
      suffix={totals && nounFor(totals.count, "measurement")}
      tiles={tiles}
    />
  );
}
