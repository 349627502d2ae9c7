import { space } from "@cubeslip/design-tokens";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { chosenRange, DAY_PRESETS, dayChoiceLabel, type DayChoice } from "@/shared/lib/dayChoice";
import { lastDays, type DayRange } from "@/shared/lib/days";
import { useToday } from "@/shared/lib/useToday";
import { Chip, ChipGroup, useIsLargeText } from "@/shared/ui";
import { RangeEnds } from "./RangeEnds";

interface Props {
  value: DayChoice;
  onChange: (choice: DayChoice) => void;
  isInSheet?: boolean;
}

export function DayRangeChooser({ value, onChange, isInSheet }: Props) {
  const today = useToday();
  const range = chosenRange(value, today);
  const [picking, setPicking] = useState<keyof DayRange | null>(null);
  // In a sheet, large presets would keep the iOS calendar below them out of sight.
  const isCramped = useIsLargeText() && isInSheet;
  const showsPresets = !isCramped || picking === null;

  function choose(choice: DayChoice) {
    setPicking(null);
    onChange(choice);
  }

  return (
    <View style={styles.chooser}>
      {showsPresets && (
        <ChipGroup>
          {DAY_PRESETS.map((preset) => (
            <Chip
              key={preset}
              fillsRow
              label={dayChoiceLabel(preset)}
              selected={preset === value}
              onPress={() => choose(preset)}
            />
          ))}
          <Chip
            fillsRow
            label="Custom"
            selected={typeof value !== "string"}
            onPress={() => choose(range ?? lastDays(1, today))}
          />
        </ChipGroup>
      )}
      {range && (
        <RangeEnds range={range} onChange={onChange} picking={picking} setPicking={setPicking} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chooser: { gap: space.md } });
