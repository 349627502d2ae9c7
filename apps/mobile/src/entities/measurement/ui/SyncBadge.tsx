import type { Tone } from "@cubeslip/design-tokens";
import { Badge, type IconName } from "@/shared/ui";
import type { SyncState } from "../model/measurementRow";

export const SYNC_BADGES: Record<SyncState, { label: string; tone: Tone; icon: IconName }> = {
  pending: { label: "Pending", tone: "info", icon: "cloud-upload-outline" },
  synced: { label: "Synced", tone: "success", icon: "cloud-done-outline" },
  error: { label: "Sync error", tone: "danger", icon: "alert-circle-outline" },
};

export function SyncBadge({ state }: { state: SyncState }) {
  return <Badge {...SYNC_BADGES[state]} />;
}
