import { space } from "@cubeslip/design-tokens";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReceipt, type Receipt } from "@/entities/receipt/model/useReceipt";
import { CalculationCard } from "@/entities/receipt/ui/CalculationCard";
import { NoLongerHere } from "@/entities/receipt/ui/NoLongerHere";
import { NonStackableNote } from "@/entities/receipt/ui/NonStackableNote";
import { ReceiptDetails } from "@/entities/receipt/ui/ReceiptDetails";
import { ReceiptHead } from "@/entities/receipt/ui/ReceiptHead";
import { ShipmentLink } from "@/entities/shipment/ui/ShipmentLink";
import { DoubtWarning } from "@/features/class-break/ui/DoubtWarning";
import { useDeleteMeasurement } from "@/features/delete-measurement/model/useDeleteMeasurement";
import { useStartMeasurement } from "@/features/start-measurement/model/useStartMeasurement";
import { Button, IconButton, Loaded } from "@/shared/ui";
import { CostAdvice } from "@/widgets/cost-advice/CostAdvice";
import { ScreenFrame } from "@/widgets/screen-frame";
import { ShareButton } from "@/widgets/share-panel/ShareButton";

export function MeasurementPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReceipt(id);
  const deleteMeasurement = useDeleteMeasurement();
  // What is being deleted here stays in view while the screen slides away.
  const [deleting, setDeleting] = useState<Receipt | null>(null);
  const receipt = deleting ?? query.data;

  async function deleteAndLeave(shown: Receipt) {
    setDeleting(shown);
    if (await deleteMeasurement(id)) router.back();
    else setDeleting(null);
  }

  const deleteButton = receipt && (
    <IconButton
      icon="trash-outline"
      label="Delete"
      color="danger"
      disabled={deleting !== null}
      onPress={() => deleteAndLeave(receipt)}
    />
  );
  return (
    <ScreenFrame
      title="Measurement"
      trailing={deleteButton}
      actionBar={receipt && <EditAndShare {...receipt} />}
    >
      <Loaded query={{ ...query, data: receipt }}>
        {(found) =>
          found ? (
            <WholeReceipt {...found} />
          ) : (
            <NoLongerHere
              subject="measurement"
              reason="It was deleted, on this phone or another."
            />
          )
        }
      </Loaded>
    </ScreenFrame>
  );
}

function WholeReceipt({ measurement, table }: Receipt) {
  return (
    <>
      <ReceiptHead measurement={measurement} />
      <DoubtWarning measurement={measurement} table={table} />
      <ShipmentLink measurementId={measurement.id} />
      <ReceiptDetails measurement={measurement} />
      <CostAdvice measurement={measurement} table={table} />
      <NonStackableNote measurement={measurement} table={table} />
      <CalculationCard measurement={measurement} table={table} />
    </>
  );
}

function EditAndShare({ measurement }: Receipt) {
  const { startEdit } = useStartMeasurement();
  return (
    <View style={styles.actions}>
      <Button
        label="Edit"
        kind="secondary"
        icon="create-outline"
        onPress={() => startEdit(measurement)}
        style={styles.action}
      />
      <ShareButton subject={measurement} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1 },
});
