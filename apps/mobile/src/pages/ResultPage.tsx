import { router } from "expo-router";
import { useState } from "react";
import { useClassTables } from "@/entities/class-table/model/classTables";
import { useDraft } from "@/entities/draft/model/useDraft";
import { entryOf } from "@/features/edit-measurement/model/entryOf";
import { withPhoto } from "@/features/edit-measurement/model/fieldEdits";
import { tableOfDraft } from "@/features/edit-measurement/model/tableOfDraft";
import { useDiscardGuard } from "@/features/edit-measurement/model/useDiscardGuard";
import { useFields } from "@/features/edit-measurement/model/useFields";
import { MeasurementForm } from "@/features/edit-measurement/ui/MeasurementForm";
import { SaveBar } from "@/features/edit-measurement/ui/SaveBar";
import { BarcodeButton } from "@/features/read-barcode/ui/BarcodeButton";
import { PhotoSheet } from "@/features/take-photo/ui/PhotoSheet";
import { IconButton, Loaded } from "@/shared/ui";
import { RatingAdvice } from "@/widgets/rating-advice/RatingAdvice";
import { ScreenFrame } from "@/widgets/screen-frame";

export function ResultPage() {
  const draft = useDraft((state) => state.draft);
  const form = useFields();
  const tables = useClassTables();
  const [takingPhoto, setTakingPhoto] = useState(false);
  useDiscardGuard();

  const table = tables.data && tableOfDraft(draft, tables.data);
  const entry = entryOf(form.fields, form.mark);
  return (
    <ScreenFrame
      // The form that follows "Save & next" starts afresh, at its top.
      key={draft.id}
      bare
      title={draft.editOf ? "Edit" : draft.fields.scan ? "Result" : "Manual entry"}
      trailing={<IconButton icon="trash-outline" label="Discard" onPress={router.back} />}
      actionBar={table && <SaveBar form={form} table={table} />}
    >
      <Loaded query={tables}>
        {() => (
          <MeasurementForm
            form={form}
            barcodeButton={<BarcodeButton onRead={(reference) => form.set({ reference })} />}
            advice={entry && table && <RatingAdvice measurement={entry} table={table} />}
            onTakePhoto={() => setTakingPhoto(true)}
          />
        )}
      </Loaded>
      {takingPhoto && (
        <PhotoSheet
          onPhoto={(snapshotRef) => form.change((fields) => withPhoto(fields, snapshotRef))}
          onClose={() => setTakingPhoto(false)}
        />
      )}
    </ScreenFrame>
  );
}
