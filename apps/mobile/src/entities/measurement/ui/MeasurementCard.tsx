import { radius, space, stroke } from "@cubeslip/design-tokens";
import type { HandlingUnit } from "@cubeslip/freight";
import { router } from "expo-router";
import { Pressable, View, type AccessibilityProps } from "react-native";
import { SnapshotThumbnail } from "@/entities/snapshot/ui/SnapshotThumbnail";
import { useToday } from "@/shared/lib/useToday";
import { stylesFor } from "@/shared/theme";
import { Badge, Text, type IconName } from "@/shared/ui";
import { cardWords } from "../model/cardWords";
import { isLowConfidence } from "../model/isLowConfidence";
import type { StoredMeasurement } from "../model/measurementRow";
import { SYNC_BADGES, SyncBadge } from "./SyncBadge";

const UNIT_ICONS: Record<HandlingUnit, IconName> = {
  pallet: "layers-outline",
  crate: "archive-outline",
  carton: "cube-outline",
  other: "shapes-outline",
};

interface Props extends Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> {
  measurement: StoredMeasurement;
  disabled?: boolean;
}

/** One measurement in a list. A tap opens its detail. */
export function MeasurementCard({ measurement, ...pressable }: Props) {
  const styles = useStyles();
  const { id, freightClass, handlingUnit, notes, snapshotRef, syncState } = measurement;
  const { title, sizes, load, density, time } = cardWords(measurement, useToday());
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
      <View style={styles.main}>
        <SnapshotThumbnail snapshotRef={snapshotRef} fallbackIcon={UNIT_ICONS[handlingUnit]} />
        <View style={styles.facts}>
          <View style={[styles.line, styles.onBaseline]}>
            <Text weight="semibold" style={styles.lead}>
              {title}
            </Text>
            <View style={[styles.freightClass, styles.onBaseline]}>
              <Text variant="caption" color="muted">
                Class
              </Text>
              <Text variant="title">{freightClass}</Text>
            </View>
          </View>
          <View style={[styles.line, styles.onBaseline]}>
            <Text variant="detail" color="secondary" style={styles.lead}>
              {sizes}
            </Text>
            <Text variant="caption" color="muted">
              {density}
            </Text>
          </View>
          <Text variant="detail" color="secondary">
            {load}
          </Text>
        </View>
      </View>
      {doubt && <Badge label={doubt} tone="warning" icon="warning-outline" />}
      {notes !== "" && (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {notes}
        </Text>
      )}
      <View style={styles.line}>
        <Text variant="caption" color="muted" style={styles.lead}>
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
  main: { flexDirection: "row", gap: space.md },
  facts: { flex: 1, marginTop: -space.xs },
  // With large text or a long reference, the right-hand part drops to a line of its own.
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  lead: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  onBaseline: { alignItems: "baseline" },
  freightClass: { flexDirection: "row", gap: space.xs, marginLeft: "auto" },
}));
