import { size, space, stroke } from "@cubeslip/design-tokens";
import { FLOOR_MARKS } from "@cubeslip/scan-geometry";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Ellipse, G, Path } from "react-native-svg";
import { useColors } from "@/shared/theme";
import { Text, useIsLargeText } from "@/shared/ui";
import { BoxShape, CornerDiagram, Drawing } from "./BoxDiagram";

const DRAWING_PT = size.tile / 2;

/** A scan in three pictures. It sits under the live view, so it is never in the way. */
export function ScanGuide() {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.steps, !isLargeText && styles.row]}>
      <Step words="1. Frame it from a corner">
        <Drawing sizePt={DRAWING_PT}>
          <Path
            d="M4 12V3h9M35 3h9v9M44 36v9h-9M13 45H4v-9"
            stroke={colors.action}
            strokeWidth={stroke.bold}
          />
          <G transform="translate(4.8 5) scale(0.8)">
            <BoxShape />
          </G>
        </Drawing>
      </Step>
      <Step words="2. Hold still, tap the floor">
        <Drawing sizePt={DRAWING_PT}>
          <G transform="translate(-1 -1) scale(0.8)">
            <BoxShape />
          </G>
          <Ellipse
            cx={33}
            cy={39}
            rx={12}
            ry={6}
            stroke={colors.action}
            strokeWidth={stroke.bold}
          />
          <Ellipse cx={33} cy={39} rx={5} ry={2.5} fill={colors.action} stroke="none" />
        </Drawing>
      </Step>
      <Step words="3. Mark four corners">
        <CornerDiagram marked={FLOOR_MARKS} next="topNear" sizePt={DRAWING_PT} />
      </Step>
    </View>
  );
}

function Step({ words, children }: { words: string; children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.wideStep : styles.step}>
      {children}
      <Text variant="caption" centered={!isLargeText} style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.sm },
  row: { flexDirection: "row", justifyContent: "space-around" },
  step: { width: size.tile, alignItems: "center" },
  wideStep: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flexShrink: 1 },
});
