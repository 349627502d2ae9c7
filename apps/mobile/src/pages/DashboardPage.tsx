import { useState } from "react";
import { AwaitingRestore } from "@/entities/measurement/ui/AwaitingRestore";
import { useTrends } from "@/features/dashboard/model/useTrends";
import { RisingCartons } from "@/features/dashboard/ui/RisingCartons";
import { TrendCards } from "@/features/dashboard/ui/TrendCards";
import { useStartMeasurement } from "@/features/start-measurement/model/useStartMeasurement";
import { useIsRestoring } from "@/features/sync/model/useSync";
import { BarTextLimit, Button, EmptyState, Loaded, Segments } from "@/shared/ui";
import { RestoreWarning } from "@/widgets/restore-warning/RestoreWarning";
import { ScreenFrame } from "@/widgets/screen-frame";

const PERIOD_DAYS = [7, 30, 90] as const;

export function DashboardPage() {
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAYS[0]);
  const query = useTrends(dayCount);
  return (
    <ScreenFrame title="Dashboard" inTab>
      <BarTextLimit>
        <Segments
          label="Period"
          options={PERIOD_DAYS}
          value={dayCount}
          onChange={setDayCount}
          labelOf={(days) => `${days} days`}
        />
      </BarTextLimit>
      <RestoreWarning />
      <Loaded query={query}>
        {(trends) =>
          trends.totals.count > 0 ? (
            <TrendCards trends={trends} />
          ) : (
            <EmptyPeriod dayCount={trends.days.length} />
          )
        }
      </Loaded>
    </ScreenFrame>
  );
}

function EmptyPeriod({ dayCount }: { dayCount: number }) {
  const { startScan } = useStartMeasurement();
  if (useIsRestoring()) return <AwaitingRestore />;
  return (
    <EmptyState
      illustration={<RisingCartons />}
      title="Nothing to chart yet"
      message={`No measurements in the last ${dayCount} days. Save one to see your trends.`}
    >
      <Button label="New measurement" icon="scan-outline" onPress={startScan} />
    </EmptyState>
  );
}
