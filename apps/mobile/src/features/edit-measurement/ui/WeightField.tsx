import { quantityText, typeQuantity, WEIGHT_UNITS } from "@cubeslip/freight";
import { useIsFocused } from "expo-router";
import { Segments, TextField } from "@/shared/ui";
import type { FieldFocus } from "../model/useFieldFocus";
import type { FormFields } from "../model/useFields";

export function WeightField({ form, focus }: { form: FormFields; focus: FieldFocus }) {
  const { weight, weightUnit, scan } = form.fields;
  const isOnTop = useIsFocused();
  return (
    <TextField
      // Mounted anew on the way back from a re-scan, so that it takes the focus then too.
      key={String(isOnTop)}
      {...focus.propsOf("weight")}
      autoFocus={isOnTop && scan !== null && weight.text === ""}
      label="Weight per piece"
      hint="One piece, pallet and packaging included"
      keyboardType="decimal-pad"
      selectTextOnFocus
      value={quantityText(weight, weightUnit, form.mark)}
      onChangeText={(text) => form.set({ weight: typeQuantity(text, weightUnit, form.mark) })}
      trailing={
        <Segments
          compact
          label="Weight unit"
          options={WEIGHT_UNITS}
          value={weightUnit}
          onChange={(unit) => form.set({ weightUnit: unit })}
        />
      }
    />
  );
}
