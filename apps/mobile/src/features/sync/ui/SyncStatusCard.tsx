import { useMutation } from "@tanstack/react-query";
import { formatCount } from "@/shared/lib/counts";
import { formatInstant } from "@/shared/lib/days";
import { usePreference } from "@/shared/storage";
import { ActionRow, Banner, Card, CardRows, ValueRow } from "@/shared/ui";
import { pullProgress, type PullProgress } from "../model/pullProgress";
import { useSyncProblem, type SyncProblem } from "../model/syncProblem";
import { usePendingCount, useSync } from "../model/useSync";

const NOT_KNOWN = "–";

/** Its rows hold their places, so that Sync now never moves under a finger. */
export function SyncStatusCard() {
  const progress = usePreference(pullProgress).data;
  const pendingCount = usePendingCount();
  const problem = useSyncProblem();
  const syncing = useMutation({ mutationFn: useSync().syncNow });

  return (
    <Card title="Sync">
      <CardRows>
        <ValueRow label="Last sync" value={progress ? lastSyncWords(progress) : NOT_KNOWN} />
        <ValueRow
          label="Pending"
          value={pendingCount === undefined ? NOT_KNOWN : formatCount(pendingCount)}
        />
        <ActionRow
          label="Sync now"
          icon="sync-outline"
          busy={syncing.isPending}
          onPress={syncing.mutate}
          notice={problem && <SyncProblemBanner {...problem} />}
        />
      </CardRows>
    </Card>
  );
}

function lastSyncWords({ lastPulledAt }: PullProgress): string {
  return lastPulledAt ? formatInstant(lastPulledAt) : "Not yet";
}

function SyncProblemBanner({ isOffline, message }: SyncProblem) {
  return isOffline ? (
    <Banner tone="warning" icon="cloud-offline-outline" title={message} />
  ) : (
    <Banner tone="danger" title="Not everything synced" message={message} />
  );
}
