import { radius, space } from "@cubeslip/design-tokens";
import { CONFIDENT, type Reading } from "@cubeslip/scan-geometry";
import type { ComponentProps } from "react";
import { View } from "react-native";
import { formatConfidence } from "@/entities/measurement/model/captureWords";
import { LOW_CONFIDENCE_WARNING } from "@/entities/measurement/model/labels";
import { stylesFor } from "@/shared/theme";
import { Icon, MOST_BAR_TEXT_SCALE, Text, useAnnouncement } from "@/shared/ui";
import type { Measured } from "../model/measureMarking";
import { markingHint } from "../model/prompts";
import { useShownReading } from "../model/useScan";

/** How far to trust the sizes, or why there are none. */
export function ScanVerdict({ held }: { held: Measured }) {
  const reading = useShownReading();
  useAnnouncement(held.refused);
  if (reading) return <Confidence reading={reading} />;
  return held.refused ? (
    <VerdictText role="alert" variant="detail" weight="medium" color="danger">
      {held.refused}
    </VerdictText>
  ) : (
    <VerdictText variant="detail" color="secondary">
      {markingHint(held.marking)}
    </VerdictText>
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
          <VerdictText variant="detail" weight="semibold" color="warning" style={styles.warning}>
            {LOW_CONFIDENCE_WARNING}
          </VerdictText>
          <VerdictText variant="detail" weight="semibold" color="warning">
            {percent}
          </VerdictText>
        </View>
        <VerdictText variant="caption" color="secondary">
          {advice}
        </VerdictText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Icon name="checkmark-circle" color="success" size="smallIcon" />
      <VerdictText variant="detail" weight="semibold" color="success">
        {percent} confidence
      </VerdictText>
      <View style={styles.track}>
        <View style={[styles.level, { width: percent }]} />
      </View>
    </View>
  );
}

/** It grows no further than the sizes do, so that a warning fits in the card's fixed room. */
function VerdictText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={MOST_BAR_TEXT_SCALE} {...props} />;
}

const useStyles = stylesFor((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  warning: { flex: 1 },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.disabled },
  level: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.success },
}));
