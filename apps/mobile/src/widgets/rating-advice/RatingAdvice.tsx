import type { ClassTable, Load, Measurement } from "@cubeslip/freight";
import { ClassBreak } from "@/features/class-break/ui/ClassBreak";
import { ParcelWeight } from "@/features/parcel-weight/ui/ParcelWeight";
import { SurchargeNotes } from "@/features/surcharge-notes/ui/SurchargeNotes";

interface Props {
  measurement: Load &
    Pick<Measurement, "handlingUnit" | "enteredLengthUnit" | "enteredWeightUnit" | "scan">;
  table: ClassTable;
}

/** What a shipper should know beside the class. None of it changes the class. */
export function RatingAdvice({ measurement, table }: Props) {
  const { handlingUnit, enteredLengthUnit, enteredWeightUnit, scan } = measurement;
  const units = { lengthUnit: enteredLengthUnit, weightUnit: enteredWeightUnit };
  return (
    <>
      <ClassBreak load={measurement} marginIn={scan?.marginIn} units={units} table={table} />
      {handlingUnit === "carton" && <ParcelWeight load={measurement} />}
      <SurchargeNotes loads={[measurement]} />
    </>
  );
}
