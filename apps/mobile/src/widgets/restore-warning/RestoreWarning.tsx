import { pullProgress } from "@/features/sync/model/pullProgress";
import { usePreference } from "@/shared/storage";
import { Banner } from "@/shared/ui";

/** Goes with totals and exports until the first restore is complete, also while it is paused. */
export function RestoreWarning() {
  const progress = usePreference(pullProgress).data;
  if (!progress || progress.lastPulledAt !== null) return null;
  return (
    <Banner
      tone="warning"
      title="Restore not finished"
      message="Measurements from your other phones may be missing."
    />
  );
}
