import { space } from "@cubeslip/design-tokens";
import type { ClassTable } from "@cubeslip/freight";
import { StyleSheet, View } from "react-native";
import { useDraft } from "@/entities/draft/model/useDraft";
import { Banner, BarTextLimit, Button } from "@/shared/ui";
import type { FormFields } from "../model/useFields";
import { useSave } from "../model/useSave";
import { whatIsMissing } from "../model/whatIsMissing";
import { LiveRating } from "./LiveRating";

export function SaveBar({ form, table }: { form: FormFields; table: ClassTable }) {
  const isNew = useDraft((state) => state.draft.editOf === null);
  const { save, saveAndNext, failure } = useSave(table);
  const disabled = whatIsMissing(form.readings) !== null;
  return (
    <>
      <BarTextLimit>
        {failure !== undefined && <Banner tone="danger" title="Not saved" message={failure} />}
        <LiveRating form={form} table={table} />
      </BarTextLimit>
      <View style={styles.buttons}>
        {isNew && (
          <Button
            label="Save & next"
            kind="secondary"
            compact
            disabled={disabled}
            onPress={saveAndNext}
            style={styles.next}
          />
        )}
        <Button label="Save" compact disabled={disabled} onPress={save} style={styles.save} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: space.sm },
  next: { flexGrow: 1, flexShrink: 1 },
  save: { flexGrow: 4 },
});
