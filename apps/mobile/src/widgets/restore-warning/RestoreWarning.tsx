import { useUnfinishedRestore } from "@/features/sync/model/useSync";
import { Banner } from "@/shared/ui";

/** Goes with totals and exports until the first restore is complete, also while it is paused. */
export function RestoreWarning() {
  if (!useUnfinishedRestore()) return null;
  return (
    <Banner
      tone="warning"
      title="Restore not finished"
      message="Measurements from your other phones may be missing."
    />
  );
}
