import {
  classDoubt,
  roomToBreaks,
  type ClassTable,
  type LengthUnit,
  type Load,
  type SideMargins,
  type WeightUnit,
} from "@cubeslip/freight";
import { Banner, Card, Text } from "@/shared/ui";
import { doubtSentence, stepsSentence } from "../model/breakAdvice";
import { BandGauge } from "./BandGauge";

interface Props {
  load: Load;
  marginIn: SideMargins | undefined;
  units: { lengthUnit: LengthUnit; weightUnit: WeightUnit };
  table: ClassTable;
}

/** How a load could be packed into a cheaper class, and how near it is to a dearer one. */
export function ClassBreak({ load, marginIn, units, table }: Props) {
  const room = roomToBreaks(load, table, units);
  const doubt = classDoubt(load, marginIn, table);
  const cheaper = stepsSentence("cheaper", room.cheaper, units);
  const dearer = stepsSentence("dearer", room.dearer, units);
  return (
    <>
      {doubt && (
        <Banner
          tone="warning"
          title={`This could be class ${doubt.freightClass}`}
          message={doubtSentence(doubt, units.lengthUnit)}
        />
      )}
      <Card title="Room to the class break">
        <BandGauge room={room} table={table} />
        {cheaper !== null && <Banner tone="success" icon="trending-down" title={cheaper} />}
        {dearer !== null && <Banner tone="neutral" icon="trending-up" title={dearer} />}
        <Text variant="caption" color="muted">
          For packing each piece. Declare what you measure.
        </Text>
      </Card>
    </>
  );
}
