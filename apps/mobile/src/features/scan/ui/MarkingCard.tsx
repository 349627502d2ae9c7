import { space } from "@cubeslip/design-tokens";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/shared/ui";
import type { Marking } from "../model/marking";
import type { Measured } from "../model/measureMarking";
import { useScan } from "../model/useScan";
import { LiveSizes } from "./LiveSizes";
import { ScanCard } from "./ScanCard";
import { ScanVerdict } from "./ScanVerdict";

export function MarkingCard({ held }: { held: Measured }) {
  return (
    <ScanCard besideScale={<LiveSizes />} controls={<LoadChips marking={held.marking} />}>
      <ScanVerdict held={held} />
    </ScanCard>
  );
}

function LoadChips({ marking: { choice, isBox, load } }: { marking: Marking }) {
  const { describeLoad } = useScan();
  const onPallet = choice.kind === "pallet";

  const loadChip = (label: string, said: Marking["load"]) => (
    <Chip
      fillsRow
      oneLine
      label={label}
      selected={load === said}
      onPress={() => describeLoad({ load: load === said ? "unstated" : said })}
    />
  );

  return (
    <View style={styles.row}>
      {onPallet && loadChip("Within pallet", "within")}
      {onPallet && isBox && loadChip("Overhang", "overhangs")}
      <Chip
        fillsRow={onPallet}
        oneLine
        label="Not a box"
        selected={!isBox}
        onPress={() => describeLoad({ isBox: !isBox })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: space.sm } });
