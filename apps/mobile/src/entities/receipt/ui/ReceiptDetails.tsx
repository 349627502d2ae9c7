import type { Measurement } from "@cubeslip/freight";
import { useWindowDimensions } from "react-native";
import { SnapshotView } from "@/entities/snapshot/ui/SnapshotView";
import { formatInstant } from "@/shared/lib/days";
import { Card, ReceiptLine, Text } from "@/shared/ui";
import { receiptFacts } from "../model/receiptFacts";

/** The snapshot, the recorded fields and the notes. */
export function ReceiptDetails({ measurement }: { measurement: Measurement }) {
  const { snapshotRef, scan, notes } = measurement;
  const { height } = useWindowDimensions();
  return (
    <>
      <Card title="Details">
        {snapshotRef !== null && (
          <SnapshotView snapshotRef={snapshotRef} outline={scan?.outline} maxHeight={height / 2} />
        )}
        {receiptFacts(measurement, formatInstant).map((fact) => (
          <ReceiptLine key={fact.label} {...fact} />
        ))}
      </Card>
      {notes !== "" && (
        <Card title="Notes">
          <Text selectable color="secondary">
            {notes}
          </Text>
        </Card>
      )}
    </>
  );
}
