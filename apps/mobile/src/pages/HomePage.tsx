import { size } from "@cubeslip/design-tokens";
import { AwaitingRestore } from "@/entities/measurement/ui/AwaitingRestore";
import { NoMeasurementsYet } from "@/entities/measurement/ui/NoMeasurementsYet";
import { useRecentWork } from "@/features/recent-work/model/useRecentWork";
import { LatestMeasurements } from "@/features/recent-work/ui/LatestMeasurements";
import { TodayCard } from "@/features/recent-work/ui/TodayCard";
import { useIsRestoring } from "@/features/sync/model/useSync";
import { PendingBanner } from "@/features/sync/ui/PendingBanner";
import { BrandMark, Loaded, useIsLargeText } from "@/shared/ui";
import { ScreenFrame } from "@/widgets/screen-frame";
import { StartButtons } from "@/widgets/start-buttons/StartButtons";

export function HomePage() {
  const recentWork = useRecentWork();
  const whenEmpty = useIsRestoring() ? <AwaitingRestore /> : <NoMeasurementsYet />;
  const today = <TodayCard totals={recentWork.data?.totals} />;
  // With large text, the card would push the main action off a small screen.
  const buttonsLead = useIsLargeText();
  return (
    <ScreenFrame title="Cubeslip" inTab leading={<BrandMark size={size.largeIcon} />}>
      {!buttonsLead && today}
      <StartButtons />
      {buttonsLead && today}
      {/* Below the buttons, so that they never move under a finger when a sync ends. */}
      <PendingBanner />
      <Loaded query={recentWork}>
        {({ latest }) =>
          latest.length > 0 ? <LatestMeasurements measurements={latest} /> : whenEmpty
        }
      </Loaded>
    </ScreenFrame>
  );
}
