import { formatWeight } from "@cubeslip/freight";
import { router } from "expo-router";
import { counted } from "@/shared/lib/counts";
import { ActionCard } from "@/shared/ui";
import { useShipment } from "../model/readShipment";

/** Leads to a measurement's shipment. A lone unit has one too, for its bill of lading. */
export function ShipmentLink({ measurementId }: { measurementId: string }) {
  const { data: shipment } = useShipment(measurementId);
  if (!shipment) return null;
  const { units, totals } = shipment;
  return (
    <ActionCard
      icon="albums-outline"
      title="View shipment"
      detail={`${counted(units.length, "measurement")} · ${formatWeight(totals.totalWeightLb, "lb")}`}
      onPress={() => router.navigate(`/shipment/${measurementId}`)}
    />
  );
}
