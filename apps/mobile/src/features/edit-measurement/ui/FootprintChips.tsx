import { space } from "@cubeslip/design-tokens";
import { PALLET_FOOTPRINTS } from "@cubeslip/freight";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/shared/ui";
import { withFootprint } from "../model/fieldEdits";
import type { FormFields } from "../model/useFields";

/** One tap fills in the length and width of a standard pallet. */
export function FootprintChips({ form, onChosen }: { form: FormFields; onChosen: () => void }) {
  const { length, width } = form.fields;
  return (
    <View role="group" aria-label="Pallet footprints" style={styles.chips}>
      {PALLET_FOOTPRINTS.map((footprint) => (
        <Chip
          key={footprint.id}
          fillsRow
          label={footprint.label}
          selected={length.exact === footprint.lengthIn && width.exact === footprint.widthIn}
          onPress={() => {
            form.change((current) => withFootprint(current, footprint, form.mark));
            onChosen();
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
