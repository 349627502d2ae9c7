import { classDoubt, type ClassTable, type Load, type Measurement } from "@cubeslip/freight";
import { Banner } from "@/shared/ui";
import { doubtSentence } from "../model/breakAdvice";

interface Props {
  measurement: Load & Pick<Measurement, "enteredLengthUnit" | "scan">;
  table: ClassTable;
}

/** Shown when a scan's margins, or one more inch on a typed height, reach a dearer class. */
export function DoubtWarning({ measurement, table }: Props) {
  const doubt = classDoubt(measurement, measurement.scan?.marginIn, table);
  if (!doubt) return null;
  return (
    <Banner
      tone="warning"
      title={`This could be class ${doubt.freightClass}`}
      message={doubtSentence(doubt, measurement.enteredLengthUnit)}
    />
  );
}
