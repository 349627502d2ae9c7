import { Button, EmptyState, useAnnouncement } from "@/shared/ui";

const TITLE = "No matches";

export function NoMatches({ onClear }: { onClear: () => void }) {
  useAnnouncement(TITLE);
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={TITLE}
      message="Try a shorter search or wider filters."
    >
      <Button label="Clear search and filters" kind="secondary" onPress={onClear} />
    </EmptyState>
  );
}
