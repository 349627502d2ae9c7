import { Button, EmptyState, useAnnouncement } from "@/shared/ui";

const TITLE = "No matches";

export function NoMatches({ onClear }: { onClear: () => void }) {
  useAnnouncement(TITLE);
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={TITLE}
      message="Try part of the reference, more days or other classes."
    >
      <Button label="Clear search and filters" kind="secondary" onPress={onClear} />
    </EmptyState>
  );
}
