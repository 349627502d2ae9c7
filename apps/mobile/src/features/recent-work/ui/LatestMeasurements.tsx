import { space } from "@cubeslip/design-tokens";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { StoredMeasurement } from "@/entities/measurement/model/measurementRow";
import { MeasurementCard } from "@/entities/measurement/ui/MeasurementCard";
import { Button, Text } from "@/shared/ui";

export function LatestMeasurements({ measurements }: { measurements: StoredMeasurement[] }) {
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Recent
        </Text>
        <Button label="See all" kind="quiet" compact onPress={() => router.navigate("/history")} />
      </View>
      <View style={styles.cards}>
        {measurements.map((measurement) => (
          <MeasurementCard key={measurement.id} measurement={measurement} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  cards: { gap: space.sm },
});
