import { formatDensity } from "@cubeslip/freight";
import { memo } from "react";
import { useTotalsTiles } from "@/entities/measurement/model/useTotalsTiles";
import { formatCount, nounFor } from "@/shared/lib/counts";
import { formatDayRange } from "@/shared/lib/days";
import { SummaryCard } from "@/shared/ui";
import type { Trends } from "../model/readTrends";
import { ClassChart } from "./ClassChart";
import { DailyChart } from "./DailyChart";

/** Memoized, so that choosing a period answers at once and draws the charts only once. */
export const TrendCards = memo(function TrendCards({ trends }: { trends: Trends }) {
  const { range, days, classes, totals, averageDensityPcf } = trends;
  const tiles = useTotalsTiles(totals);
  return (
    <>
      <SummaryCard
        label={formatDayRange(range)}
        figure={formatCount(totals.count)}
        suffix={nounFor(totals.count, "measurement")}
        tiles={[
          ...tiles,
          {
            label: "Average density (total weight ÷ total cube)",
            value: formatDensity(averageDensityPcf),
          },
        ]}
      />
      <DailyChart days={days} figure="count" />
      <DailyChart days={days} figure="cubicFeet" />
      <ClassChart classes={classes} total={totals.count} />
    </>
  );
});
