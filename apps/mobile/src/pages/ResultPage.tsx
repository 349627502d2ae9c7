import { router } from "expo-router";
import { useState } from "react";
import { useClassTables } from "@/entities/class-table/model/classTables";
import type { Draft } from "@/entities/draft/model/draft";
import { useDraft } from "@/entities/draft/model/useDraft";
import { DoubtWarning } from "@/features/class-break/ui/DoubtWarning";
import { entryToAdviseOn } from "@/features/edit-measurement/model/entryOf";
import { withPhoto } from "@/features/edit-measurement/model/fieldEdits";
import { tableOfDraft } from "@/features/edit-measurement/model/tableOfDraft";
import { useDiscardGuard } from "@/features/edit-measurement/model/useDiscardGuard";
import { useFields } from "@/features/edit-measurement/model/useFields";
import { useSavedWords } from "@/features/edit-measurement/model/useSavedWords";
import { MeasurementForm } from "@/features/edit-measurement/ui/MeasurementForm";
import { SaveBar } from "@/features/edit-measurement/ui/SaveBar";
import { SavedNotice } from "@/features/edit-measurement/ui/SavedNotice";
import { BarcodeButton } from "@/features/read-barcode/ui/BarcodeButton";
import { PhotoSheet } from "@/features/take-photo/ui/PhotoSheet";
import { IconButton, Loaded } from "@/shared/ui";
import { CostAdvice } from "@/widgets/cost-advice/CostAdvice";
import { ScreenFrame } from "@/widgets/screen-frame";

export function ResultPage() {
  const draft = useDraft((state) => state.draft);
  const form = useFields();
  const { data: tables, isError, refetch } = useClassTables();
  const [takingPhoto, setTakingPhoto] = useState(false);
  const savedWords = useSavedWords();
  useDiscardGuard();

  const classTable = { data: tables && tableOfDraft(draft, tables), isError, refetch };
  const entry = entryToAdviseOn(form.fields, form.mark);
  return (
    <ScreenFrame
      // The form that follows "Save & next" starts afresh, at its top.
      key={draft.id}
      bare
      title={savedWords ? <SavedNotice words={savedWords} /> : titleOf(draft)}
      trailing={
        <IconButton
          icon={draft.editOf ? "close" : "trash-outline"}
          label="Discard"
          onPress={router.back}
        />
      }
      actionBar={classTable.data && <SaveBar form={form} table={classTable.data} />}
    >
      <Loaded query={classTable}>
        {(table) => (
          <MeasurementForm
            form={form}
            barcodeButton={<BarcodeButton onRead={(reference) => form.set({ reference })} />}
            doubt={entry && <DoubtWarning measurement={entry} table={table} />}
            advice={entry && <CostAdvice measurement={entry} table={table} />}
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

function titleOf({ editOf, fields }: Draft): string {
  if (editOf) return "Edit";
  return fields.scan ? "Result" : "Manual entry";
}
