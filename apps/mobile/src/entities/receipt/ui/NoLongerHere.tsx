import { router } from "expo-router";
import { Button, EmptyState } from "@/shared/ui";

/** For a screen whose records went away while it was open. */
export function NoLongerHere({ subject, reason }: { subject: string; reason: string }) {
  return (
    <EmptyState
      icon="trash-outline"
      tone="neutral"
      title={`This ${subject} is no longer here`}
      message={reason}
    >
      <Button label="Open History" kind="secondary" onPress={() => router.dismissTo("/history")} />
    </EmptyState>
  );
}
