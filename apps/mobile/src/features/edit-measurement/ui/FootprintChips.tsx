import { space } from "@cubeslip/design-tokens";
import { PALLET_FOOTPRINTS } from "@cubeslip/freight";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/shared/ui";
import { withFootprint } from "../model/fieldEdits";
import type { FormFields } from "../model/useFields";

/** One tap fills in the length and width of a standard pallet. */
export function FootprintChips({ form, onChosen }: { form: FormFields; onChosen: () => void }) {
  const { length, width } = form.fields;
  return (
    <ScrollView
      horizontal
      aria-label="Pallet footprints"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.toCardEdges}
      contentContainerStyle={styles.chips}
    >
      {PALLET_FOOTPRINTS.map((footprint) => (
        <Chip
          key={footprint.id}
          label={footprint.label}
          selected={length.exact === footprint.lengthIn && width.exact === footprint.widthIn}
          onPress={() => {
            form.change((current) => withFootprint(current, footprint, form.mark));
            onChosen();
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toCardEdges: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
