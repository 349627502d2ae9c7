import { useMutation } from "@tanstack/react-query";
import { formatCount } from "@/shared/lib/counts";
import { formatInstant } from "@/shared/lib/days";
import { usePreference } from "@/shared/storage";
import { Banner, Button, Card, ReceiptLine } from "@/shared/ui";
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
      {progress && (
        <ReceiptLine
          label="Last sync"
          value={progress.lastPulledAt ? formatInstant(progress.lastPulledAt) : "Not yet"}
        />
      )}
      {pendingCount !== undefined && (
        <ReceiptLine label="Pending" value={formatCount(pendingCount)} />
      )}
      {problem?.isOffline === true && (
        <Banner tone="warning" icon="cloud-offline-outline" title={problem.message} />
      )}
      {problem?.isOffline === false && (
        <Banner tone="danger" title="Not everything synced" message={problem.message} />
      )}
      <Button
        label="Sync now"
        kind="secondary"
        icon="sync-outline"
        busy={syncing.isPending}
        onPress={syncing.mutate}
      />
    </Card>
  );
}
