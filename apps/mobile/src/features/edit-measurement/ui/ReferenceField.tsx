import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Text, TextField } from "@/shared/ui";
import type { FieldFocus } from "../model/useFieldFocus";
import type { FormFields } from "../model/useFields";

/** What the field shows at once on a small phone. A longer reference is repeated whole below it. */
const CHARACTERS_IN_VIEW = 18;

interface Props {
  form: FormFields;
  focus: FieldFocus;
  barcodeButton: ReactNode;
}

export function ReferenceField({ form, focus, barcodeButton }: Props) {
  const { fontScale } = useWindowDimensions();
  const { reference } = form.fields;
  const isLong =
    form.readings.reference.status === "value" && reference.length * fontScale > CHARACTERS_IN_VIEW;
  return (
    <>
      <TextField
        {...focus.propsOf("reference")}
        label="Reference / PRO"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        value={reference}
        onChangeText={(text) => form.set({ reference: text })}
        trailing={barcodeButton}
      />
      {isLong && (
        <Text aria-hidden variant="caption" color="muted">
          {reference}
        </Text>
      )}
    </>
  );
}
