import type { Totals } from "@/entities/measurement/model/measurementTotals";
import { useTotalsTiles } from "@/entities/measurement/model/useTotalsTiles";
import { formatCount, nounFor } from "@/shared/lib/counts";
import { SummaryCard } from "@/shared/ui";

export function TodayCard({ totals }: { totals: Totals }) {
  const tiles = useTotalsTiles(totals);
  return (
    <SummaryCard
      label="Today"
      figure={formatCount(totals.count)}
      suffix={nounFor(totals.count, "measurement")}
      tiles={tiles}
    />
  );
}
