import { space } from "@cubeslip/design-tokens";
import type { HandlingUnit, Measurement } from "@cubeslip/freight";
import { StyleSheet, View } from "react-native";
import { SnapshotThumbnail } from "@/entities/snapshot/ui/SnapshotThumbnail";
import { Text, useIsLargeText, type IconName } from "@/shared/ui";
import type { cardWords } from "../model/cardWords";

const UNIT_ICONS: Record<HandlingUnit, IconName> = {
  pallet: "layers-outline",
  crate: "archive-outline",
  carton: "cube-outline",
  other: "shapes-outline",
};

interface Props {
  measurement: Measurement;
  words: ReturnType<typeof cardWords>;
}

/** The top of a measurement's card: its picture, what it is, and its class. */
export function CardFacts({ measurement, words }: Props) {
  const { freightClass, handlingUnit, snapshotRef } = measurement;
  const isLargeText = useIsLargeText();
  const thumbnail = (
    <SnapshotThumbnail snapshotRef={snapshotRef} fallbackIcon={UNIT_ICONS[handlingUnit]} />
  );
  const description = (
    <>
      <Text weight="semibold">{words.title}</Text>
      <Text variant="detail" color="secondary">
        {words.sizes}
      </Text>
      <Text variant="detail" color="secondary">
        {words.load}
      </Text>
    </>
  );
  const rating = (
    <View style={styles.rating}>
      <View style={styles.freightClass}>
        <Text variant="caption" color="muted">
          Class
        </Text>
        <Text variant="title">{freightClass}</Text>
      </View>
      <Text variant="caption" color="muted">
        {words.density}
      </Text>
    </View>
  );

  // Large words need the card's whole width, so they go below the picture and the class.
  return (
    <View>
      <View style={styles.row}>
        {thumbnail}
        <View style={styles.between}>{!isLargeText && description}</View>
        {rating}
      </View>
      {isLargeText && description}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  between: { flex: 1, marginTop: -space.xs, marginLeft: space.xs },
  rating: { alignItems: "flex-end", marginTop: -space.xs },
  freightClass: { flexDirection: "row", alignItems: "baseline", gap: space.xs },
});
