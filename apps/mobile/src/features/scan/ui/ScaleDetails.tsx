import { size, space } from "@cubeslip/design-tokens";
import { readQuantity } from "@cubeslip/freight";
import { useRef, type ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View, type TextInput } from "react-native";
import { useDraftLengthUnit } from "@/entities/draft/model/useDraft";
import { useDevice } from "@/shared/device";
import { Segments, TextField } from "@/shared/ui";
import { EDGE_NAMES, STANDARD_SIZES } from "../model/scaleChoice";
import { CUSTOM_PALLET, type ScaleField, type ScaleForm } from "../model/scaleForm";
import { EdgeDiagram } from "./BoxDiagram";

const EDGES = ["left", "right", "height"] as const;
const SHEETS = STANDARD_SIZES.sheet.map(({ label }) => label);
const PALLETS = [...STANDARD_SIZES.pallet.map(({ label }) => label), CUSTOM_PALLET];
/** Room for "121.92" and its unit. */
const LEAST_FIELD_WIDTH_PT = 2 * size.target;

interface Props {
  form: ScaleForm;
  /** Until then, an empty or half-typed length is no error. */
  wasSubmitted: boolean;
  onChange: (part: Partial<ScaleForm>) => void;
  onSubmit: () => void;
}

/** What the chosen kind of scale needs to know. */
export function ScaleDetails(props: Props) {
  const { form, onChange } = props;
  const widthInput = useRef<TextInput>(null);
  switch (form.kind) {
    case "phoneHeight":
      return null;
    case "sheet":
      return (
        <Segments
          label="Sheet size"
          options={SHEETS}
          value={form.sheet}
          onChange={(sheet) => onChange({ sheet })}
        />
      );
    case "edge":
      return (
        <>
          <Segments
            label="Which edge"
            options={EDGES}
            value={form.edge}
            labelOf={(edge) => EDGE_NAMES[edge]}
            onChange={(edge) => onChange({ edge })}
          />
          <View style={styles.row}>
            <EdgeDiagram edge={form.edge} sizePt={size.emblem} />
            <LengthField {...props} field="edgeLength" label="Edge length" />
          </View>
        </>
      );
    case "pallet":
      return (
        <>
          <Segments
            label="Pallet size"
            options={PALLETS}
            labelOf={(label) => label.replaceAll(" ", "")}
            value={form.pallet}
            onChange={(pallet) => onChange({ pallet })}
          />
          {form.pallet === CUSTOM_PALLET && (
            <View style={styles.row}>
              <LengthField
                {...props}
                field="palletLength"
                label="Long side"
                returnKeyType="next"
                onSubmit={() => widthInput.current?.focus()}
              />
              <LengthField {...props} field="palletWidth" label="Short side" ref={widthInput} />
            </View>
          )}
        </>
      );
  }
}

type FieldProps = Props & { field: ScaleField } & Pick<
    ComponentProps<typeof TextField>,
    "label" | "ref" | "returnKeyType"
  >;

function LengthField({ form, field, wasSubmitted, onChange, onSubmit, ...input }: FieldProps) {
  const { fontScale } = useWindowDimensions();
  const unit = useDraftLengthUnit();
  const reading = readQuantity(form[field], unit, useDevice().system.decimalMark);
  const isWrong = reading.status === "error" || (wasSubmitted && reading.status !== "value");
  const message = "message" in reading ? reading.message : "Enter a length.";
  return (
    <TextField
      returnKeyType="done"
      {...input}
      unit={unit}
      keyboardType="decimal-pad"
      value={form[field]}
      error={isWrong ? message : undefined}
      onChangeText={(text) => onChange({ [field]: text })}
      onSubmitEditing={onSubmit}
      style={[styles.field, { minWidth: LEAST_FIELD_WIDTH_PT * fontScale }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  field: { flex: 1 },
});
