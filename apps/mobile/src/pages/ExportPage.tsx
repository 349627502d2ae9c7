import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { removeExportJob } from "@/entities/export-job/model/exportJobs";
import { RecentExports } from "@/entities/export-job/ui/RecentExports";
import { filterFromParams } from "@/entities/measurement/model/measurementFilter";
import { exportMatching } from "@/features/export-spreadsheet/model/exportMatching";
import { ExportButton } from "@/features/export-spreadsheet/ui/ExportButton";
import { ClassChooser } from "@/features/filter-measurements/ui/ClassChooser";
import { DayRangeChooser } from "@/features/filter-measurements/ui/DayRangeChooser";
import { useFileSharing } from "@/features/share-files/model/useFileSharing";
import { FileParts } from "@/features/share-files/ui/FileParts";
import { FileProgress } from "@/features/share-files/ui/FileProgress";
import { SharingFailure } from "@/features/share-files/ui/SharingFailure";
import { useDevice } from "@/shared/device";
import { chosenRange, type DayChoice } from "@/shared/lib/dayChoice";
import { useToday } from "@/shared/lib/useToday";
import { Banner, BarTextLimit, Button, Card } from "@/shared/ui";
import { RestoreWarning } from "@/widgets/restore-warning/RestoreWarning";
import { ScreenFrame } from "@/widgets/screen-frame";

export function ExportPage() {
  const { crypto } = useDevice();
  const fromHistory = filterFromParams(useLocalSearchParams());
  const [search, setSearch] = useState(fromHistory.search.trim());
  const [days, setDays] = useState<DayChoice>(fromHistory.range ?? "all");
  const [classes, setClasses] = useState(fromHistory.classes);
  const filter = { search, classes, range: chosenRange(days, useToday()) };
  const { state, shareFiles, cancel, finish } = useFileSharing();

  function startExport() {
    const jobId = crypto.randomUuid();
    shareFiles(exportMatching(filter, jobId), ({ db }) => removeExportJob(db, jobId));
  }

  if (state.stage === "several") {
    return (
      <ScreenFrame
        key="parts"
        title="Export"
        actionBar={<Button label="Done" kind="secondary" onPress={finish} />}
      >
        <FileParts files={state.files} />
      </ScreenFrame>
    );
  }

  const actionBar =
    state.stage === "making" ? (
      <FileProgress label="Exporting" fractionDone={state.fractionDone} onCancel={cancel} />
    ) : (
      <>
        <SharingFailure stage={state.stage} />
        <ExportButton filter={filter} busy={state.stage === "sharing"} onPress={startExport} />
      </>
    );
  return (
    <ScreenFrame title="Export" actionBar={<BarTextLimit>{actionBar}</BarTextLimit>}>
      <RestoreWarning />
      {search !== "" && (
        <Banner
          tone="info"
          icon="search-outline"
          title={`Matching “${search}”`}
          action={{ label: "Clear", onPress: () => setSearch("") }}
        />
      )}
      <Card title="Date range">
        <DayRangeChooser value={days} onChange={setDays} />
      </Card>
      <Card title="Freight class">
        <ClassChooser value={classes} onChange={setClasses} />
      </Card>
      <RecentExports />
    </ScreenFrame>
  );
}
