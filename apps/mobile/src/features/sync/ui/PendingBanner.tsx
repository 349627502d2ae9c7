import { formatCount } from "@/shared/lib/counts";
import { Banner } from "@/shared/ui";
import { useSyncProblem } from "../model/syncProblem";
import { usePendingCount, useSync, useSyncFailure, useUnfinishedRestore } from "../model/useSync";

/** What is still to come to this phone and to leave it. Draws nothing when both are done. */
export function PendingBanner() {
  return (
    <>
      <RestoreNotice />
      <PendingNotice />
    </>
  );
}

function RestoreNotice() {
  const { syncNow } = useSync();
  const restore = useUnfinishedRestore();
  const failure = useSyncFailure();
  if (!restore) return null;

  const { received, remaining } = restore;
  const soFar = `${formatCount(received)} of ${formatCount(received + remaining)}`;
  if (failure) {
    return (
      <Banner
        tone="warning"
        icon="cloud-download-outline"
        title={remaining > 0 ? `Restore paused at ${soFar}` : "Restore paused"}
        message={failure.message}
        action={{ label: "Resume", onPress: syncNow }}
      />
    );
  }
  if (remaining === 0) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-download-outline"
      title="Restoring your measurements"
      message={soFar}
    />
  );
}

function PendingNotice() {
  const count = usePendingCount();
  const problem = useSyncProblem();
  if (!count) return null;
  return (
    <Banner
      tone={problem ? "warning" : "info"}
      icon={problem?.isOffline ? "cloud-offline-outline" : "cloud-upload-outline"}
      title={`${formatCount(count)} pending`}
      message={problem?.message}
    />
  );
}
