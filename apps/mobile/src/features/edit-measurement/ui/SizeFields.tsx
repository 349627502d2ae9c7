import { size, space } from "@cubeslip/design-tokens";
import { formatMargin, LENGTH_UNITS, quantityText, SIDES, type Side } from "@cubeslip/freight";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Segments, Text, TextField } from "@/shared/ui";
import { spreadSizes, typeSize } from "../model/fieldEdits";
import { scanClaims } from "../model/scanClaims";
import type { FieldFocus } from "../model/useFieldFocus";
import type { FormFields } from "../model/useFields";
import { FootprintChips } from "./FootprintChips";

const SIDE_LABELS: Record<Side, string> = { length: "Length", width: "Width", height: "Height" };
const UNIT_HINTS = { in: "inches", cm: "cm" };

interface Props {
  form: FormFields;
  focus: FieldFocus;
}

export function SizeFields({ form, focus }: Props) {
  const { handlingUnit } = form.fields;
  return (
    <>
      <View style={[styles.row, styles.header]}>
        {/* It names the handling unit, whose own field the keyboard hides. */}
        <Text role="heading" variant="heading">
          Size of one {handlingUnit === "other" ? "piece" : handlingUnit}
        </Text>
        <Segments
          compact
          label="Size unit"
          options={LENGTH_UNITS}
          value={form.fields.lengthUnit}
          onChange={(lengthUnit) => form.set({ lengthUnit })}
        />
      </View>
      {form.fields.scan === null && (
        <FootprintChips form={form} onChosen={() => focus.moveTo("height")} />
      )}
      <View style={styles.row}>
        {SIDES.map((side) => (
          <SideField key={side} side={side} form={form} focus={focus} />
        ))}
      </View>
    </>
  );
}

function SideField({ side, form: { fields, mark, change }, focus }: Props & { side: Side }) {
  const { fontScale } = useWindowDimensions();
  const input = focus.propsOf(side);
  const marginIn = scanClaims(fields.scan).scan?.marginIn[side];
  return (
    <TextField
      {...input}
      label={SIDE_LABELS[side]}
      keyboardType="decimal-pad"
      selectTextOnFocus
      hint={marginIn ? formatMargin(marginIn, fields.lengthUnit) : UNIT_HINTS[fields.lengthUnit]}
      value={quantityText(fields[side], fields.lengthUnit, mark)}
      onChangeText={(text) => change((current) => typeSize(current, side, text, mark))}
      onBlur={() => {
        input.onBlur();
        change((current) => spreadSizes(current, side, mark));
      }}
      style={[styles.side, { minWidth: size.tile * fontScale }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  header: { alignItems: "center", justifyContent: "space-between" },
  side: { flex: 1 },
});
