import { space } from "@cubeslip/design-tokens";
import { MAX_NOTES_LENGTH } from "@cubeslip/freight";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { dayChoiceLabel } from "@/shared/lib/dayChoice";
import { ChipGroup, IconButton, TextField, useIsLargeText } from "@/shared/ui";
import type { FilterChoices } from "../model/useFilterChoices";
import { ChipWithSheet } from "./ChipWithSheet";
import { ClassChooser } from "./ClassChooser";
import { DayRangeChooser } from "./DayRangeChooser";

const MOST_CLASSES_NAMED = 2;

interface Props {
  choices: FilterChoices;
  onChange: (change: Partial<FilterChoices>) => void;
  /** An icon button that fills the search in some other way than by typing. */
  searchShortcut: ReactNode;
}

export function FilterControls({ choices, onChange, searchShortcut }: Props) {
  // With large text, a PRO number needs the icon's room.
  const searchIcon = useIsLargeText() ? undefined : "search-outline";
  return (
    <View style={styles.controls}>
      <TextField
        label="Search"
        labelHidden
        icon={searchIcon}
        placeholder="PRO or notes"
        value={choices.search}
        onChangeText={(search) => onChange({ search })}
        maxLength={MAX_NOTES_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          <>
            {choices.search !== "" && (
              <IconButton
                icon="close-circle"
                color="muted"
                label="Clear search"
                onPress={() => onChange({ search: "" })}
              />
            )}
            {searchShortcut}
          </>
        }
      />
      <ChipGroup>
        <ChipWithSheet
          icon="calendar-outline"
          label={dayChoiceLabel(choices.days)}
          selected={choices.days !== "all"}
          title="Date range"
        >
          <DayRangeChooser isInSheet value={choices.days} onChange={(days) => onChange({ days })} />
        </ChipWithSheet>
        <ChipWithSheet
          icon="pricetag-outline"
          label={classesLabel(choices.classes)}
          selected={choices.classes.length > 0}
          title="Freight class"
        >
          <ClassChooser value={choices.classes} onChange={(classes) => onChange({ classes })} />
        </ChipWithSheet>
      </ChipGroup>
    </View>
  );
}

function classesLabel(classes: string[]): string {
  if (classes.length === 0) return "All classes";
  if (classes.length > MOST_CLASSES_NAMED) return `${classes.length} classes`;
  return `Class ${classes.join(", ")}`;
}

const styles = StyleSheet.create({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
});
