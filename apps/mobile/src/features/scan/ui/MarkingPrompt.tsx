import { size, space } from "@cubeslip/design-tokens";
import { MARK_NAMES } from "@cubeslip/scan-geometry";
import { StyleSheet, View } from "react-native";
import { Text, useAnnouncement } from "@/shared/ui";
import { nextCorner } from "../model/grips";
import { marksOf } from "../model/marking";
import type { Measured } from "../model/measureMarking";
import { promptFor } from "../model/prompts";
import { CornerDiagram } from "./BoxDiagram";

/** What to do next, in a diagram and in words. Its height is fixed, or the picture would shift. */
export function MarkingPrompt({ held }: { held: Measured }) {
  const prompt = promptFor(held);
  const marks = marksOf(held.marking);
  useAnnouncement(prompt);
  return (
    <View style={styles.row}>
      <CornerDiagram
        marked={MARK_NAMES.filter((name) => marks[name])}
        next={nextCorner(held)}
        sizePt={size.target}
      />
      <Text
        role="heading"
        weight="semibold"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.words}
      >
        {prompt}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    height: size.largeTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  words: { flex: 1 },
});
