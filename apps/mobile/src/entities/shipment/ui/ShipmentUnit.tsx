import { space } from "@cubeslip/design-tokens";
import type { Measurement } from "@cubeslip/freight";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { cardWords } from "@/entities/measurement/model/cardWords";
import { isLowConfidence } from "@/entities/measurement/model/isLowConfidence";
import { LOW_CONFIDENCE_WARNING } from "@/entities/measurement/model/labels";
import { useToday } from "@/shared/lib/useToday";
import { stylesFor } from "@/shared/theme";
import { Badge, Card, Text, useIsLargeText } from "@/shared/ui";

interface Props {
  measurement: Measurement;
  /** The same on the bill of lading and the slips. */
  lineNumber: number;
}

export function ShipmentUnit({ measurement, lineNumber }: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { sizes, load, density } = cardWords(measurement, useToday());
  const freightClass = `Class ${measurement.freightClass}`;
  const doubt = isLowConfidence(measurement) && LOW_CONFIDENCE_WARNING;
  const spoken = [`Line ${lineNumber}`, freightClass, doubt, density, sizes, load];
  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/measurement/${measurement.id}`)}
    >
      {({ pressed }) => (
        <Card style={[styles.card, pressed && styles.pressed]}>
          <View style={styles.row}>
            <Text weight="semibold" color="muted">
              {lineNumber}
            </Text>
            <View style={[styles.facts, !isLargeText && styles.row]}>
              <View style={!isLargeText && styles.facts}>
                <Text weight="semibold">{sizes}</Text>
                <Text variant="detail" color="muted">
                  {load}
                </Text>
              </View>
              <View style={!isLargeText && styles.rating}>
                <Text weight="bold">{freightClass}</Text>
                <Text variant="detail" color="muted">
                  {density}
                </Text>
              </View>
            </View>
          </View>
          {doubt && <Badge label={doubt} tone="warning" icon="warning-outline" />}
        </Card>
      )}
    </Pressable>
  );
}

const useStyles = stylesFor((colors) => ({
  card: { gap: space.sm, marginBottom: space.sm, paddingVertical: space.md },
  pressed: { backgroundColor: colors.pressed },
  row: { flexDirection: "row", gap: space.md },
  facts: { flex: 1 },
  rating: { alignItems: "flex-end" },
}));
