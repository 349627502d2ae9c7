import { router, Stack, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useSavedWords } from "@/features/edit-measurement/model/useSavedWords";
import { SavedNotice } from "@/features/edit-measurement/ui/SavedNotice";
import type { Measured } from "@/features/scan/model/measureMarking";
import { storedHabits } from "@/features/scan/model/scanHabits";
import { useLiveCamera } from "@/features/scan/model/useLiveCamera";
import { useMarksGuard } from "@/features/scan/model/useMarksGuard";
import { useScanState } from "@/features/scan/model/useScan";
import { LiveActions } from "@/features/scan/ui/LiveActions";
import { LiveCard } from "@/features/scan/ui/LiveCard";
import { LiveView } from "@/features/scan/ui/LiveView";
import { MarkingActions } from "@/features/scan/ui/MarkingActions";
import { MarkingCard } from "@/features/scan/ui/MarkingCard";
import { MarkingPrompt } from "@/features/scan/ui/MarkingPrompt";
import { MarkingView } from "@/features/scan/ui/MarkingView";
import { ScanGuideButton } from "@/features/scan/ui/ScanGuide";
import { ScanProvider } from "@/features/scan/ui/ScanProvider";
import { CameraTroubleState, useCameraAccess } from "@/shared/camera";
import { usePreference } from "@/shared/storage";
import { Button, ErrorState, IconButton, LoadingState } from "@/shared/ui";
import { ScreenFrame } from "@/widgets/screen-frame";

const openForm = () => router.dismissTo("/result");

const manualEntry = <Button label="Manual entry" icon="create-outline" onPress={openForm} />;

export function ScanPage() {
  const habits = usePreference(storedHabits);
  if (!habits.data) {
    return (
      <ScreenFrame title="Scan" actionBar={habits.isError && manualEntry}>
        {habits.isError ? <ErrorState onRetry={habits.refetch} /> : <LoadingState />}
      </ScreenFrame>
    );
  }
  return (
    <ScanProvider habits={habits.data}>
      <CurrentStep isFirstScan={!habits.data.hasScanned} />
    </ScanProvider>
  );
}

function CurrentStep({ isFirstScan }: { isFirstScan: boolean }) {
  const held = useScanState((state) => state.held);
  const { access, reportUnavailable } = useCameraAccess();
  const isFocused = useIsFocused();
  const savedWords = useSavedWords();
  const title = savedWords ? <SavedNotice words={savedWords} /> : "Scan";
  useMarksGuard();

  if (held) return <MarkingStep held={held} />;
  if (access === "denied" || access === "unavailable") {
    return (
      <ScreenFrame title={title}>
        <CameraTroubleState trouble={access} otherWay="You can also type the sizes in.">
          {manualEntry}
        </CameraTroubleState>
      </ScreenFrame>
    );
  }
  // A covered screen stays mounted, and must let go of the camera and the sensors.
  if (access === "asking" || !isFocused) {
    return (
      <ScreenFrame title={title} actionBar={manualEntry}>
        <LoadingState />
      </ScreenFrame>
    );
  }
  return <LiveStep title={title} isFirstScan={isFirstScan} onUnavailable={reportUnavailable} />;
}

interface LiveStepProps {
  title: string | ReactElement;
  isFirstScan: boolean;
  onUnavailable: () => void;
}

function LiveStep({ title, isFirstScan, onUnavailable }: LiveStepProps) {
  const live = useLiveCamera();
  return (
    <ScreenFrame
      bare
      title={title}
      trailing={<ScanGuideButton />}
      actionBar={<LiveActions live={live} onManualEntry={openForm} />}
    >
      <Stack.Screen options={{ gestureEnabled: true }} />
      <LiveView live={live} onUnavailable={onUnavailable} />
      <LiveCard live={live} isFirstScan={isFirstScan} />
    </ScreenFrame>
  );
}

function MarkingStep({ held }: { held: Measured }) {
  return (
    <ScreenFrame
      bare
      title={<MarkingPrompt held={held} />}
      trailing={<IconButton icon="create-outline" label="Manual entry" onPress={openForm} />}
      actionBar={<MarkingActions held={held} onCaptured={openForm} />}
    >
      {/* The swipe back, which from iOS 26 starts anywhere on the screen, would steal a drag. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <MarkingView held={held} />
      <MarkingCard held={held} />
    </ScreenFrame>
  );
}
