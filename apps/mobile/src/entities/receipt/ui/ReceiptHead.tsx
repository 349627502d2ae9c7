import { space } from "@cubeslip/design-tokens";
import { formatCube, formatDensity, formatWeight } from "@cubeslip/freight";
import { StyleSheet, View } from "react-native";
import { cardWords } from "@/entities/measurement/model/cardWords";
import { isLowConfidence } from "@/entities/measurement/model/isLowConfidence";
import {
  CLASS_LABEL,
  COMMODITY_NOTE,
  LOW_CONFIDENCE_WARNING,
} from "@/entities/measurement/model/labels";
import type { StoredMeasurement } from "@/entities/measurement/model/measurementRow";
import { SyncBadge } from "@/entities/measurement/ui/SyncBadge";
import { useToday } from "@/shared/lib/useToday";
import { Banner, SummaryCard, Text, useIsLargeText } from "@/shared/ui";

/** Which measurement this is, its class, and anything that is wrong with it. */
export function ReceiptHead({ measurement }: { measurement: StoredMeasurement }) {
  const { syncState, syncError } = measurement;
  const { title, sizes, load } = cardWords(measurement, useToday());
  const separator = useIsLargeText() ? "\n" : " · ";
  return (
    <>
      <View style={styles.head}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" selectable style={styles.title}>
            {title}
          </Text>
          <View>
            <SyncBadge state={syncState} />
          </View>
        </View>
        <Text variant="detail" color="secondary">
          {[sizes, load].join(separator)}
        </Text>
      </View>
      {syncState === "error" && (
        <Banner
          tone="danger"
          title="Saved on this phone, but not synced"
          message={syncError ?? undefined}
        />
      )}
      <SummaryCard
        label={CLASS_LABEL}
        figure={measurement.freightClass}
        tiles={[
          { label: "Density", value: formatDensity(measurement.densityPcf) },
          { label: "Cubic feet", value: formatCube(measurement.cubicFeet) },
          { label: "Total weight", value: formatWeight(measurement.totalWeightLb, "lb") },
        ]}
        footnote={COMMODITY_NOTE}
      />
      {isLowConfidence(measurement) && <Banner tone="warning" title={LOW_CONFIDENCE_WARNING} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.xs },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  title: { flexGrow: 1, maxWidth: "100%" },
});
