import type { Measurement } from "@cubeslip/freight";
import { format } from "date-fns/format";
import type { Shipment } from "@/entities/shipment/model/readShipment";
import {
  billOfLadingFile,
  billOfLadingText,
  MOST_LINES_IN_A_MESSAGE,
} from "@/features/bill-of-lading/model/billOfLading";
import { spreadsheetOf } from "@/features/export-spreadsheet/model/spreadsheetOf";
import { slipsOf } from "@/features/measurement-slip/model/slipsOf";
import { useFileSharing } from "@/features/share-files/model/useFileSharing";
import { FileParts } from "@/features/share-files/ui/FileParts";
import { FileProgress } from "@/features/share-files/ui/FileProgress";
import { SharingFailure } from "@/features/share-files/ui/SharingFailure";
import { useDevice } from "@/shared/device";
import { counted, nounFor } from "@/shared/lib/counts";
import { dayOf } from "@/shared/lib/days";
import { ActionCard, BarTextLimit, Sheet, useIsLargeText } from "@/shared/ui";

interface Props {
  subject: Measurement | Shipment;
  onClose: () => void;
}

/**
 * Offers each form that a measurement or a shipment can be shared in. Only the person closes it:
 * iOS can report a share as over while its sheet is still up, and a panel removed from under that
 * sheet stays on screen and blocks every touch.
 */
export function SharePanel({ subject, onClose }: Props) {
  const { sharing } = useDevice();
  const { state, shareFiles, shareText, cancel } = useFileSharing();
  const isLargeText = useIsLargeText();
  const isShipment = "units" in subject;
  const units = isShipment ? subject.units : [subject];
  const nameWords = isShipment
    ? ["shipment", subject.reference, subject.days.from]
    : [subject.reference, dayOf(subject.createdAt), format(subject.createdAt, "HHmmss")];
  const isBusy = state.stage === "making" || state.stage === "sharing";

  function shareBillOfLading(shipment: Shipment) {
    if (shipment.units.length > MOST_LINES_IN_A_MESSAGE) shareFiles(billOfLadingFile(shipment));
    else shareText(billOfLadingText(shipment));
  }

  const hasFailed = state.stage === "notMade" || state.stage === "notShared";
  const status =
    state.stage === "making" ? (
      <FileProgress label="Preparing" fractionDone={state.fractionDone} onCancel={cancel} />
    ) : (
      hasFailed && <SharingFailure stage={state.stage} />
    );
  // Large text makes the choices scroll, and a status above them would be out of sight.
  const footer = isLargeText && status ? <BarTextLimit>{status}</BarTextLimit> : undefined;
  return (
    <Sheet
      footer={footer}
      title={isShipment ? "Share shipment" : "Share measurement"}
      onClose={onClose}
    >
      {!isLargeText && status}
      {state.stage === "several" ? (
        <FileParts files={state.files} />
      ) : (
        <>
          <ActionCard
            icon="grid-outline"
            title="Spreadsheet"
            detail={`XLSX, ${counted(units.length, "row")}`}
            disabled={isBusy}
            onPress={() => shareFiles(spreadsheetOf(units, nameWords))}
          />
          <ActionCard
            icon="receipt-outline"
            title={`Measurement ${nounFor(units.length, "slip")}`}
            detail={`PDF, ${counted(units.length, "page")}, to answer a reclass`}
            disabled={isBusy}
            onPress={() => shareFiles(slipsOf(units, nameWords, sharing))}
          />
          {isShipment && (
            <ActionCard
              icon="list-outline"
              title="Bill of lading lines"
              detail="Text to paste or send"
              disabled={isBusy}
              onPress={() => shareBillOfLading(subject)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
