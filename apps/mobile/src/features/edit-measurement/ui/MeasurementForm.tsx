import { space } from "@cubeslip/design-tokens";
import { HANDLING_UNITS } from "@cubeslip/freight";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COMMODITY_NOTE, HANDLING_UNIT_LABELS } from "@/entities/measurement/model/labels";
import { Card, Segments, Text, TextField } from "@/shared/ui";
import { useFieldFocus } from "../model/useFieldFocus";
import type { FormFields } from "../model/useFields";
import { FormScroll } from "./FormScroll";
import { LowConfidenceWarning } from "./LowConfidenceWarning";
import { PhotoField } from "./PhotoField";
import { PiecesField } from "./PiecesField";
import { ReferenceField } from "./ReferenceField";
import { SizeFields } from "./SizeFields";
import { WeightField } from "./WeightField";

interface Props {
  form: FormFields;
  barcodeButton: ReactNode;
  doubt: ReactNode;
  advice: ReactNode;
  onTakePhoto: () => void;
}

export function MeasurementForm({ form, barcodeButton, doubt, advice, onTakePhoto }: Props) {
  const { fields, readings, set } = form;
  const focus = useFieldFocus(readings);
  return (
    <FormScroll focusedInput={focus.focusedInput}>
      {fields.scan && <LowConfidenceWarning scan={fields.scan} />}
      <Card>
        <SizeFields form={form} focus={focus} />
        <WeightField form={form} focus={focus} />
      </Card>
      <Text variant="caption" color="muted" centered>
        {COMMODITY_NOTE}
      </Text>
      {doubt}
      <Card>
        <ReferenceField form={form} focus={focus} barcodeButton={barcodeButton} />
        <View style={styles.labelled}>
          <Text aria-hidden variant="detail" weight="medium" color="secondary">
            Handling unit
          </Text>
          <Segments
            label="Handling unit"
            options={HANDLING_UNITS}
            labelOf={(unit) => HANDLING_UNIT_LABELS[unit]}
            value={fields.handlingUnit}
            onChange={(handlingUnit) => set({ handlingUnit })}
          />
        </View>
        <PiecesField form={form} focus={focus} />
      </Card>
      {advice}
      <Card>
        <TextField
          {...focus.propsOf("notes")}
          label="Notes"
          placeholder="Optional"
          multiline
          value={fields.notes}
          onChangeText={(notes) => set({ notes })}
        />
        <PhotoField form={form} onTakePhoto={onTakePhoto} />
      </Card>
    </FormScroll>
  );
}

const styles = StyleSheet.create({ labelled: { gap: space.xs } });
