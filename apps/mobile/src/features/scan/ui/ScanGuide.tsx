import { size, space, stroke } from "@cubeslip/design-tokens";
import { FLOOR_MARKS } from "@cubeslip/scan-geometry";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Ellipse, G, Path } from "react-native-svg";
import { useColors } from "@/shared/theme";
import { Banner, IconButton, Sheet, Text } from "@/shared/ui";
import { useScaleHint } from "../model/useScan";
import { BoxShape, CornerDiagram, Drawing } from "./BoxDiagram";

const STEPS = [
  {
    Picture: Framing,
    title: "1. Frame it from a corner",
    how: "Stand so that two sides show, and fill the picture with the load.",
  },
  {
    Picture: Tapping,
    title: "2. Hold still, tap the floor",
    how: "The picture then stays, and you can lower the phone.",
  },
  {
    Picture: Marking,
    title: "3. Mark four corners",
    how: "Three on the floor, then the near top one. If the box misses the load, mark its other top corners.",
  },
];

/** A scan in three pictures. It sits under the live view, so it is never in the way. */
export function ScanGuide() {
  return (
    <View style={styles.row}>
      {STEPS.map(({ Picture, title }) => (
        <View key={title} style={styles.briefStep}>
          <Picture />
          <Text variant="caption" centered>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Opens the same steps, with how each is done. */
export function ScanGuideButton() {
  const [isOpen, setIsOpen] = useState(false);
  const scaleHint = useScaleHint();
  return (
    <>
      <IconButton icon="help-circle-outline" label="How to scan" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="How to scan" onClose={() => setIsOpen(false)}>
          {STEPS.map(({ Picture, title, how }) => (
            <View key={title} accessible style={styles.row}>
              <Picture />
              <View style={styles.words}>
                <Text weight="semibold">{title}</Text>
                <Text variant="detail" color="secondary">
                  {how}
                </Text>
              </View>
            </View>
          ))}
          <Banner tone="neutral" title="Check the scale first" message={scaleHint} />
        </Sheet>
      )}
    </>
  );
}

function Framing() {
  const colors = useColors();
  return (
    <Drawing sizePt={size.thumbnail}>
      <Path
        d="M4 12V3h9M35 3h9v9M44 36v9h-9M13 45H4v-9"
        stroke={colors.action}
        strokeWidth={stroke.bold}
      />
      <G transform="translate(4.8 5) scale(0.8)">
        <BoxShape />
      </G>
    </Drawing>
  );
}

function Tapping() {
  const colors = useColors();
  return (
    <Drawing sizePt={size.thumbnail}>
      <G transform="translate(-1 -1) scale(0.8)">
        <BoxShape />
      </G>
      <Ellipse cx={33} cy={39} rx={12} ry={6} stroke={colors.action} strokeWidth={stroke.bold} />
      <Ellipse cx={33} cy={39} rx={5} ry={2.5} fill={colors.action} stroke="none" />
    </Drawing>
  );
}

function Marking() {
  return <CornerDiagram marked={FLOOR_MARKS} next="topNear" sizePt={size.thumbnail} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  briefStep: { flex: 1, alignItems: "center", gap: space.xs },
  words: { flex: 1 },
});
