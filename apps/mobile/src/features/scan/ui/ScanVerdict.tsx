import { radius, space } from "@cubeslip/design-tokens";
import { CONFIDENT, type Reading } from "@cubeslip/scan-geometry";
import { View } from "react-native";
import { formatConfidence } from "@/entities/measurement/model/captureWords";
import { LOW_CONFIDENCE_WARNING } from "@/entities/measurement/model/labels";
import { stylesFor } from "@/shared/theme";
import { Icon, Text, useAnnouncement } from "@/shared/ui";
import type { Measured } from "../model/measureMarking";
import { markingHint } from "../model/prompts";
import { useShownReading } from "../model/useScan";

/** How far to trust the sizes, or why there are none. */
export function ScanVerdict({ held }: { held: Measured }) {
  const reading = useShownReading();
  useAnnouncement(held.refused);
  if (reading) return <Confidence reading={reading} />;
  return held.refused ? (
    <Text role="alert" variant="detail" weight="medium" color="danger">
      {held.refused}
    </Text>
  ) : (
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
      <View accessible>
        <View style={styles.row}>
          <Icon name="warning" color="warning" size="smallIcon" />
          <Text variant="detail" weight="semibold" color="warning" style={styles.warning}>
            {LOW_CONFIDENCE_WARNING}
          </Text>
          <Text variant="detail" weight="semibold" color="warning">
            {percent}
          </Text>
        </View>
        <Text variant="caption" color="secondary">
          {advice}
        </Text>
      </View>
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

const useStyles = stylesFor((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  warning: { flex: 1 },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.disabled },
  level: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.success },
}));
