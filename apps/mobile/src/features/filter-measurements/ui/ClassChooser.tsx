import { classesOf, compareClasses } from "@cubeslip/freight";
import { useClassTables, type ClassTables } from "@/entities/class-table/model/classTables";
import { Chip, ChipGroup, Loaded } from "@/shared/ui";

interface Props {
  /** None stands for all classes. */
  value: string[];
  onChange: (classes: string[]) => void;
}

export function ClassChooser({ value, onChange }: Props) {
  function toggle(freightClass: string) {
    const others = value.filter((other) => other !== freightClass);
    onChange(
      value.includes(freightClass) ? others : [...others, freightClass].sort(compareClasses),
    );
  }

  return (
    <Loaded query={useClassTables()}>
      {(tables) => (
        <ChipGroup>
          <Chip label="All classes" selected={value.length === 0} onPress={() => onChange([])} />
          {classesOfEveryVersion(tables).map((freightClass) => (
            <Chip
              key={freightClass}
              label={freightClass}
              selected={value.includes(freightClass)}
              onPress={() => toggle(freightClass)}
            />
          ))}
        </ChipGroup>
      )}
    </Loaded>
  );
}

/** An old measurement can have a class that the newest table has dropped. */
function classesOfEveryVersion({ byVersion }: ClassTables): string[] {
  return [...new Set([...byVersion.values()].flatMap(classesOf))].sort(compareClasses);
}
