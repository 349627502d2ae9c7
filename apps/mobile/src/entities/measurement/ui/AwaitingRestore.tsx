import { EmptyState } from "@/shared/ui";

/** Stands in for an empty state while it is too early to say that there is nothing. */
export function AwaitingRestore() {
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="neutral"
      title="Looking for your measurements"
      message="Any that you saved on another phone will appear here. You can measure meanwhile."
    />
  );
}
