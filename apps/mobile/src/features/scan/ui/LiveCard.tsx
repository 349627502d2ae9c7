import { Banner, Button, Text } from "@/shared/ui";
import { scaleHint } from "../model/prompts";
import type { RetakeReason } from "../model/takeStill";
import type { LiveCamera } from "../model/useLiveCamera";
import { useScan, useScanState } from "../model/useScan";
import { ScanCard } from "./ScanCard";
import { ScanGuide } from "./ScanGuide";

const RETAKE_NOTICES: Record<RetakeReason, { title: string; message: string }> = {
  moved: { title: "The phone moved", message: "Tap the floor again, and hold still." },
  tooSteep: {
    title: "The phone was aimed too steeply",
    message: "Step back, hold it upright and tap again.",
  },
  failed: {
    title: "The camera took no picture",
    message: "Tap the floor again, or use Manual entry.",
  },
};

export function LiveCard({ live, showsGuide }: { live: LiveCamera; showsGuide: boolean }) {
  const hint = useScanState(({ choice, phoneHeight }) => scaleHint(choice.kind, phoneHeight));
  const isSecondPicture = useScanState((state) => state.first !== null);
  const scan = useScan();
  return (
    <ScanCard>
      {live.retakeReason && <Banner tone="danger" {...RETAKE_NOTICES[live.retakeReason]} />}
      {live.lacksSensors && (
        <Banner
          tone="warning"
          title="This phone has no motion sensors"
          message="Scan with wider margins, or use Manual entry."
        />
      )}
      {isSecondPicture && (
        <Button
          label="Back to the first picture"
          kind="quiet"
          icon="arrow-undo-outline"
          compact
          onPress={scan.returnToFirstPicture}
        />
      )}
      {showsGuide ? (
        <ScanGuide />
      ) : (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      )}
    </ScanCard>
  );
}
