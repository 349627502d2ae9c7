import { StyleSheet } from "react-native";
import { Banner, Button, Text } from "@/shared/ui";
import type { RetakeReason } from "../model/takeStill";
import type { LiveCamera } from "../model/useLiveCamera";
import { useScaleHint, useScan, useScanState } from "../model/useScan";
import { LiveSizes } from "./LiveSizes";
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

interface Props {
  live: LiveCamera;
  isFirstScan: boolean;
}

export function LiveCard({ live, isFirstScan }: Props) {
  const isSecondPicture = useScanState((state) => state.first !== null);
  return (
    <ScanCard besideScale={isSecondPicture ? <BackToFirstPicture /> : <LiveSizes />}>
      <MostUsefulNote live={live} isFirstScan={isFirstScan} />
    </ScanCard>
  );
}

/** The card has room for one. */
function MostUsefulNote({ live, isFirstScan }: Props) {
  const hint = useScaleHint();
  if (live.retakeReason) return <Banner tone="danger" {...RETAKE_NOTICES[live.retakeReason]} />;
  if (live.lacksSensors) {
    return (
      <Banner
        tone="warning"
        title="This phone has no motion sensors"
        message="Scan with wider margins, or use Manual entry."
      />
    );
  }
  if (isFirstScan) return <ScanGuide />;
  return (
    <Text variant="detail" color="secondary">
      {hint}
    </Text>
  );
}

function BackToFirstPicture() {
  const { returnToFirstPicture } = useScan();
  return (
    <Button
      label="First picture"
      spokenLabel="Back to the first picture"
      kind="secondary"
      icon="arrow-undo-outline"
      compact
      onPress={returnToFirstPicture}
      style={styles.back}
    />
  );
}

const styles = StyleSheet.create({ back: { flex: 1 } });
