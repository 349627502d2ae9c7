import { keepPreviousData } from "@tanstack/react-query";
import type { MeasurementFilter } from "@/entities/measurement/model/measurementFilter";
import { countMeasurements } from "@/entities/measurement/model/measurementQueries";
import { counted } from "@/shared/lib/counts";
import { useStoredQuery } from "@/shared/storage";
import { Banner, Button, Text, useAnnouncement } from "@/shared/ui";
import { ROWS_PER_WORKBOOK } from "../model/workbook";

interface Props {
  filter: MeasurementFilter;
  busy: boolean;
  onPress: () => void;
}

/** The live row count above the button that exports those rows. */
export function ExportButton({ filter, busy, onPress }: Props) {
  const count = useStoredQuery(
    ["measurements", "exportCount", filter],
    (db) => countMeasurements(db, filter),
    { placeholderData: keepPreviousData },
  );
  const rows = count.data === undefined ? undefined : rowWords(count.data);
  useAnnouncement(rows);

  if (count.isError) {
    const retry = { label: "Retry", onPress: count.refetch };
    return <Banner tone="danger" title="The rows could not be counted" action={retry} />;
  }
  return (
    <>
      <Text weight="semibold" centered>
        {rows ?? "Counting rows…"}
      </Text>
      <Button
        label={count.data === 0 ? "Nothing to export" : "Export XLSX"}
        icon={count.data === 0 ? undefined : "share-outline"}
        disabled={!count.data}
        busy={busy}
        onPress={onPress}
      />
    </>
  );
}

function rowWords(rowCount: number): string {
  const rows = counted(rowCount, "row");
  return rowCount > ROWS_PER_WORKBOOK ? `${rows}, in several files` : rows;
}
