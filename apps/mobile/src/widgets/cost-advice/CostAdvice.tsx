import type { ClassTable, Load, Measurement } from "@cubeslip/freight";
import { ClassBreak } from "@/features/class-break/ui/ClassBreak";
import { ParcelWeight } from "@/features/parcel-weight/ui/ParcelWeight";
import { SurchargeNotes } from "@/features/surcharge-notes/ui/SurchargeNotes";

interface Props {
  measurement: Load & Pick<Measurement, "handlingUnit" | "enteredLengthUnit" | "enteredWeightUnit">;
  table: ClassTable;
}

/** What a shipper should know beside the class. None of it changes the class. */
export function CostAdvice({ measurement, table }: Props) {
  return (
    <>
      <SurchargeNotes loads={[measurement]} />
      {measurement.handlingUnit === "carton" && <ParcelWeight load={measurement} />}
      <ClassBreak measurement={measurement} table={table} />
    </>
  );
}
