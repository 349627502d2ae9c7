import { radius, space, stroke } from "@cubeslip/design-tokens";
import { router } from "expo-router";
import { Pressable, View, type AccessibilityProps } from "react-native";
import { useToday } from "@/shared/lib/useToday";
import { stylesFor } from "@/shared/theme";
import { Badge, Text } from "@/shared/ui";
import { cardWords } from "../model/cardWords";
import { isLowConfidence } from "../model/isLowConfidence";
import type { StoredMeasurement } from "../model/measurementRow";
import { CardFacts } from "./CardFacts";
import { SYNC_BADGES, SyncBadge } from "./SyncBadge";

interface Props extends Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> {
  measurement: StoredMeasurement;
  disabled?: boolean;
}

/** One measurement in a list. A tap opens its detail. */
export function MeasurementCard({ measurement, ...pressable }: Props) {
  const styles = useStyles();
  const { id, freightClass, notes, syncState } = measurement;
  const words = cardWords(measurement, useToday());
  const { title, sizes, load, density, time } = words;
  const doubt = isLowConfidence(measurement) && "Low confidence";
  const spoken = [title, `class ${freightClass}`, doubt, density, sizes, load, time];
  return (
    <Pressable
      {...pressable}
      role="button"
      aria-label={[...spoken, SYNC_BADGES[syncState].label, notes].filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/measurement/${id}`)}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <CardFacts measurement={measurement} words={words} />
      {doubt && <Badge label={doubt} tone="warning" icon="warning-outline" />}
      {notes !== "" && (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {notes}
        </Text>
      )}
      <View style={styles.footer}>
        <Text variant="caption" color="muted" style={styles.time}>
          {time}
        </Text>
        <SyncBadge state={syncState} />
      </View>
    </Pressable>
  );
}

const useStyles = stylesFor((colors) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.pressed },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  time: { flexGrow: 1, flexShrink: 1 },
}));
