import { space } from "@cubeslip/design-tokens";
import { classesOf, compareClasses } from "@cubeslip/freight";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useClassTables, type ClassTables } from "@/entities/class-table/model/classTables";
import { Chip, Loaded, useIsLargeText } from "@/shared/ui";

interface Props {
  /** None stands for all classes. */
  value: string[];
  onChange: (classes: string[]) => void;
}

export function ClassChooser({ value, onChange }: Props) {
  const columnCount = useIsLargeText() ? 3 : 4;
  const cellOf = (span: number): ViewStyle => ({
    minWidth: `${span * Math.floor(100 / columnCount)}%`,
  });

  function toggle(freightClass: string) {
    const others = value.filter((other) => other !== freightClass);
    onChange(
      value.includes(freightClass) ? others : [...others, freightClass].sort(compareClasses),
    );
  }

  return (
    <Loaded query={useClassTables()}>
      {(tables) => (
        <View style={styles.grid}>
          <View style={[styles.cell, cellOf(2)]}>
            <Chip label="All classes" selected={value.length === 0} onPress={() => onChange([])} />
          </View>
          {classesOfEveryVersion(tables).map((freightClass) => (
            <View key={freightClass} style={[styles.cell, cellOf(1)]}>
              <Chip
                fillsRow
                label={freightClass}
                spokenLabel={`Class ${freightClass}`}
                selected={value.includes(freightClass)}
                onPress={() => toggle(freightClass)}
              />
            </View>
          ))}
        </View>
      )}
    </Loaded>
  );
}

/** An old measurement can have a class that the newest table has dropped. */
function classesOfEveryVersion({ byVersion }: ClassTables): string[] {
  return [...new Set([...byVersion.values()].flatMap(classesOf))].sort(compareClasses);
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { padding: space.xs },
});
