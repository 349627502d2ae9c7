import { space } from "@cubeslip/design-tokens";
import { StyleSheet, View } from "react-native";
import { chosenRange, DAY_PRESETS, dayChoiceLabel, type DayChoice } from "@/shared/lib/dayChoice";
import { lastDays } from "@/shared/lib/days";
import { useToday } from "@/shared/lib/useToday";
import { Chip, ChipGroup } from "@/shared/ui";
import { RangeEnds } from "./RangeEnds";

interface Props {
  value: DayChoice;
  onChange: (choice: DayChoice) => void;
}

export function DayRangeChooser({ value, onChange }: Props) {
  const today = useToday();
  const range = chosenRange(value, today);
  return (
    <View style={styles.chooser}>
      <ChipGroup>
        {DAY_PRESETS.map((preset) => (
          <Chip
            key={preset}
            fillsRow
            label={dayChoiceLabel(preset)}
            selected={preset === value}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          fillsRow
          label="Custom"
          selected={typeof value !== "string"}
          onPress={() => onChange(range ?? lastDays(1, today))}
        />
      </ChipGroup>
      {range && <RangeEnds range={range} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({ chooser: { gap: space.md } });
