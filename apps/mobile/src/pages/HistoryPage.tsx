import { router } from "expo-router";
import { filterToParams, isNarrowed } from "@/entities/measurement/model/measurementFilter";
import type { StoredMeasurement } from "@/entities/measurement/model/measurementRow";
import { AwaitingRestore } from "@/entities/measurement/ui/AwaitingRestore";
import { NoMeasurementsYet } from "@/entities/measurement/ui/NoMeasurementsYet";
import { HistoryList } from "@/features/browse-history/ui/HistoryList";
import { SwipeToDelete } from "@/features/delete-measurement/ui/SwipeToDelete";
import { useFilterChoices } from "@/features/filter-measurements/model/useFilterChoices";
import { FilterControls } from "@/features/filter-measurements/ui/FilterControls";
import { NoMatches } from "@/features/filter-measurements/ui/NoMatches";
import { BarcodeButton } from "@/features/read-barcode/ui/BarcodeButton";
import { useStartMeasurement } from "@/features/start-measurement/model/useStartMeasurement";
import { useIsRestoring } from "@/features/sync/model/useSync";
import { PendingBanner } from "@/features/sync/ui/PendingBanner";
import { Button, IconButton } from "@/shared/ui";
import { ScreenFrame } from "@/widgets/screen-frame";

export function HistoryPage() {
  const { choices, filter, settledFilter, change, clear } = useFilterChoices();
  const openExport = () => router.navigate({ pathname: "/export", params: filterToParams(filter) });
  return (
    <ScreenFrame
      title="History"
      inTab
      bare
      trailing={<IconButton icon="share-outline" label="Export" onPress={openExport} />}
    >
      <FilterControls
        choices={choices}
        onChange={change}
        searchShortcut={<BarcodeButton onRead={(search) => change({ search })} />}
      />
      <HistoryList
        filter={settledFilter}
        notices={<PendingBanner />}
        renderItem={renderRow}
        whenEmpty={isNarrowed(settledFilter) ? <NoMatches onClear={clear} /> : <EmptyHistory />}
      />
    </ScreenFrame>
  );
}

function renderRow({ item }: { item: StoredMeasurement }) {
  return <SwipeToDelete measurement={item} />;
}

function EmptyHistory() {
  const { startScan } = useStartMeasurement();
  if (useIsRestoring()) return <AwaitingRestore />;
  return (
    <NoMeasurementsYet>
      <Button label="New measurement" icon="scan-outline" onPress={startScan} />
    </NoMeasurementsYet>
  );
}
