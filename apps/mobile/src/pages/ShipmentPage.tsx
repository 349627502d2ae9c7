import { useLocalSearchParams } from "expo-router";
import { NoLongerHere } from "@/entities/receipt/ui/NoLongerHere";
import { useShipment } from "@/entities/shipment/model/readShipment";
import { ShipmentList } from "@/entities/shipment/ui/ShipmentList";
import { SurchargeNotes } from "@/features/surcharge-notes/ui/SurchargeNotes";
import { Loaded } from "@/shared/ui";
import { RestoreWarning } from "@/widgets/restore-warning/RestoreWarning";
import { ScreenFrame } from "@/widgets/screen-frame";
import { ShareButton } from "@/widgets/share-panel/ShareButton";

/** The route names any one of the shipment's measurements. */
export function ShipmentPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShipment(id);
  return (
    <ScreenFrame
      bare={Boolean(query.data)}
      title="Shipment"
      actionBar={query.data && <ShareButton subject={query.data} />}
    >
      <Loaded query={query}>
        {(shipment) =>
          shipment ? (
            <ShipmentList shipment={shipment}>
              <RestoreWarning />
              <SurchargeNotes loads={shipment.units} />
            </ShipmentList>
          ) : (
            <NoLongerHere
              subject="shipment"
              reason="Its measurements were deleted, or the reference was removed."
            />
          )
        }
      </Loaded>
    </ScreenFrame>
  );
}
