import { size, space } from "@cubeslip/design-tokens";
import { formatLength, formatMargin, quantityFigure, SIDES, type Side } from "@cubeslip/freight";
import type { Reading } from "@cubeslip/scan-geometry";
import { StyleSheet, View } from "react-native";
import { useDraftLengthUnit } from "@/entities/draft/model/useDraft";
import { OneLineText, Text } from "@/shared/ui";
import { useShownReading } from "../model/useScan";

const LETTERS: Record<Side, string> = { length: "L", width: "W", height: "H" };

/** L, W and H with their margins. Each keeps to its lines, so the row's height never changes. */
export function LiveSizes() {
  const reading = useShownReading();
  return (
    <View style={styles.row}>
      {SIDES.map((side) => (
        <LiveSize key={side} side={side} reading={reading} />
      ))}
    </View>
  );
}

function LiveSize({ side, reading }: { side: Side; reading?: Reading }) {
  const unit = useDraftLengthUnit();
  const margin = reading && formatMargin(reading.marginIn[side], unit);
  const spoken = reading ? `${formatLength(reading[`${side}In`], unit)} ${margin}` : "none yet";
  return (
    <View accessible aria-label={`Scanned ${side}: ${spoken}`} style={styles.size}>
      <OneLineText variant="title" color={reading ? "text" : "muted"}>
        {reading ? quantityFigure(reading[`${side}In`], unit) : "–"}
      </OneLineText>
      <OneLineText variant="caption" color="muted">
        <Text variant="caption" weight="bold">
          {LETTERS[side]}
        </Text>{" "}
        {margin ?? unit}
      </OneLineText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", gap: space.sm },
  // A long figure, such as 121.92, takes room from its neighbours.
  size: { flexGrow: 1, flexShrink: 1, minWidth: size.target },
});
