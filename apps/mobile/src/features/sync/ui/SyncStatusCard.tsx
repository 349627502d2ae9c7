import { useMutation } from "@tanstack/react-query";
import { formatCount } from "@/shared/lib/counts";
import { formatInstant } from "@/shared/lib/days";
import { usePreference } from "@/shared/storage";
import { ActionRow, Banner, Card, CardRows, ValueRow } from "@/shared/ui";
import { pullProgress } from "../model/pullProgress";
import { useSyncProblem } from "../model/syncProblem";
import { usePendingCount, useSync } from "../model/useSync";

export function SyncStatusCard() {
  const progress = usePreference(pullProgress).data;
  const pendingCount = usePendingCount();
  const problem = useSyncProblem();
  const syncing = useMutation({ mutationFn: useSync().syncNow });

  return (
    <Card title="Sync">
      {problem?.isOffline === true && (
        <Banner tone="warning" icon="cloud-offline-outline" title={problem.message} />
      )}
      {problem?.isOffline === false && (
        <Banner tone="danger" title="Not everything synced" message={problem.message} />
      )}
      <CardRows>
        {progress && (
          <ValueRow
            label="Last sync"
            value={progress.lastPulledAt ? formatInstant(progress.lastPulledAt) : "Not yet"}
          />
        )}
        {pendingCount !== undefined && (
          <ValueRow label="Pending" value={formatCount(pendingCount)} />
        )}
        <ActionRow
          label="Sync now"
          icon="sync-outline"
          busy={syncing.isPending}
          onPress={syncing.mutate}
        />
      </CardRows>
    </Card>
  );
}
