import { MAX_PIECES, MIN_PIECES } from "@cubeslip/freight";
import { IconButton, TextField } from "@/shared/ui";
import { stepPieces } from "../model/fieldEdits";
import type { FieldFocus } from "../model/useFieldFocus";
import type { FormFields } from "../model/useFields";

export function PiecesField({ form, focus }: { form: FormFields; focus: FieldFocus }) {
  const { pieces } = form.readings;
  const count = pieces.status === "value" ? pieces.value : null;
  return (
    <TextField
      {...focus.propsOf("pieces")}
      label="Pieces"
      hint="Identical handling units, not the boxes on them"
      keyboardType="number-pad"
      selectTextOnFocus
      value={form.fields.pieces}
      onChangeText={(text) => form.set({ pieces: text })}
      trailing={
        <>
          <IconButton
            icon="remove"
            label="One piece fewer"
            color="accent"
            disabled={count === MIN_PIECES}
            onPress={() => form.change((fields) => stepPieces(fields, -1))}
          />
          <IconButton
            icon="add"
            label="One piece more"
            color="accent"
            disabled={count === MAX_PIECES}
            onPress={() => form.change((fields) => stepPieces(fields, 1))}
          />
        </>
      }
    />
  );
}
