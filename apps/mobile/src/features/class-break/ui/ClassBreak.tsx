import { roomToBreaks, type ClassTable, type Load, type Measurement } from "@cubeslip/freight";
import { Banner, Card, Text } from "@/shared/ui";
import { stepsSentence } from "../model/breakAdvice";
import { BandGauge } from "./BandGauge";

interface Props {
  measurement: Load & Pick<Measurement, "enteredLengthUnit" | "enteredWeightUnit">;
  table: ClassTable;
}

/** How a load could be packed into a cheaper class, and how near it is to a dearer one. */
export function ClassBreak({ measurement, table }: Props) {
  const { enteredLengthUnit, enteredWeightUnit } = measurement;
  const units = { lengthUnit: enteredLengthUnit, weightUnit: enteredWeightUnit };
  const room = roomToBreaks(measurement, table, units);
  const cheaper = stepsSentence("cheaper", room.cheaper, units);
  const dearer = stepsSentence("dearer", room.dearer, units);
  return (
    <Card title="Room to the class break">
      <BandGauge room={room} table={table} />
      {cheaper !== null && <Banner tone="success" icon="trending-down" title={cheaper} />}
      {dearer !== null && <Banner tone="neutral" icon="trending-up" title={dearer} />}
      <Text variant="caption" color="muted">
        {cheaper === null && dearer === null
          ? "No other class is within reach."
          : "For packing each piece. Declare what you measure."}
      </Text>
    </Card>
  );
}
