import { View } from "react-native";
import { counted } from "@/shared/lib/counts";
import { formatDayRange, formatInstant } from "@/shared/lib/days";
import { useStoredQuery } from "@/shared/storage";
import { Card, Text } from "@/shared/ui";
import { recentExportJobs, type ExportJob } from "../model/exportJobs";

/** Shows where the last export ended. Before the first one there is nothing to show. */
export function RecentExports() {
  const { data: jobs = [] } = useStoredQuery(["exportJobs"], recentExportJobs);
  if (jobs.length === 0) return null;
  return (
    <Card title="Recent exports">
      {jobs.map((job) => (
        <View key={job.id} accessible>
          <Text weight="semibold">{formatDayRange(job)}</Text>
          <Text variant="detail" color="secondary">
            {contentsOf(job)}
          </Text>
          {job.search !== "" && (
            <Text variant="detail" color="secondary">
              Matching “{job.search}”
            </Text>
          )}
          <Text variant="caption" color="muted">
            Exported {formatInstant(job.createdAt)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function contentsOf({ rowCount, classFilter }: ExportJob): string {
  const classes = classFilter.length === 0 ? "all classes" : `class ${classFilter.join(", ")}`;
  return `${counted(rowCount, "row")} · ${classes}`;
}
