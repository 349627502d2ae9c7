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
  const title = (
    <Text weight="semibold" style={styles.lead}>
      {words.title}
    </Text>
  );
  const sizes = (
    <Text variant="detail" color="secondary" style={styles.lead}>
      {words.sizes}
    </Text>
  );
  const load = (
    <Text variant="detail" color="secondary">
      {words.load}
    </Text>
  );
  const density = (
    <Text variant="caption" color="muted" style={styles.density}>
      {words.density}
    </Text>
  );
  const rating = (
    <View style={styles.rating}>
      <Text variant="caption" color="muted">
        Class
      </Text>
      <Text variant="title">{freightClass}</Text>
    </View>
  );

  // Large words need the card's whole width, so they go below the picture and the class.
  if (isLargeText) {
    return (
      <View>
        <View style={[styles.row, styles.aboveWords]}>
          {thumbnail}
          <View style={styles.facts}>
            {rating}
            {density}
          </View>
        </View>
        {title}
        {sizes}
        {load}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {thumbnail}
      <View style={styles.facts}>
        <View style={styles.line}>
          {title}
          {rating}
        </View>
        <View style={styles.line}>
          {sizes}
          {density}
        </View>
        {load}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  aboveWords: { alignItems: "center" },
  facts: { flex: 1, marginTop: -space.xs },
  // Beside a long reference, the right-hand part drops to a line of its own.
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  lead: { maxWidth: "100%" },
  rating: { flexDirection: "row", alignItems: "baseline", gap: space.xs, marginLeft: "auto" },
  density: { marginLeft: "auto" },
});
