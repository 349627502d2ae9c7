import { radius, space } from "@cubeslip/design-tokens";
import { CONFIDENT, type Reading } from "@cubeslip/scan-geometry";
import { View } from "react-native";
import { formatConfidence } from "@/entities/measurement/model/captureWords";
import { LOW_CONFIDENCE_WARNING } from "@/entities/measurement/model/labels";
import { stylesFor } from "@/shared/theme";
import { Icon, OneLineText, Text, useAnnouncement } from "@/shared/ui";
import type { Measured } from "../model/measureMarking";
import { markingHint } from "../model/prompts";
import { useShownReading } from "../model/useScan";

/** How far to trust the sizes, or why there are none. */
export function ScanVerdict({ held }: { held: Measured }) {
  const reading = useShownReading();
  useAnnouncement(held.refused);
  if (reading) return <Confidence reading={reading} />;
  if (held.refused) return <Warning tone="danger" title="No sizes yet" advice={held.refused} />;
  return (
    <Text variant="detail" color="secondary">
      {markingHint(held.marking)}
    </Text>
  );
}

function Confidence({ reading: { confidence, advice } }: { reading: Reading }) {
  const styles = useStyles();
  const percent = formatConfidence(confidence);
  if (confidence < CONFIDENT) {
    return (
      <Warning tone="warning" title={LOW_CONFIDENCE_WARNING} figure={percent} advice={advice} />
    );
  }
  return (
    <View style={styles.row}>
      <Icon name="checkmark-circle" color="success" size="smallIcon" />
      <Text variant="detail" weight="semibold" color="success">
        {percent} confidence
      </Text>
      <View style={styles.track}>
        <View style={[styles.level, { width: percent }]} />
      </View>
    </View>
  );
}

interface WarningProps {
  tone: "warning" | "danger";
  title: string;
  figure?: string;
  advice: Reading["advice"];
}

function Warning({ tone, title, figure, advice }: WarningProps) {
  const styles = useStyles();
  const isRefusal = tone === "danger";
  return (
    <View accessible role={isRefusal ? "alert" : undefined}>
      <View style={styles.row}>
        <Icon name={isRefusal ? "alert-circle" : "warning"} color={tone} size="smallIcon" />
        <OneLineText variant="detail" weight="semibold" color={tone} style={styles.title}>
          {title}
        </OneLineText>
        <Text variant="detail" weight="semibold" color={tone}>
          {figure}
        </Text>
      </View>
      <Text variant="caption">{advice}</Text>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.disabled },
  level: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.success },
}));
