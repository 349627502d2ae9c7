import { radius, size, space } from "@cubeslip/design-tokens";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { useDraftLengthUnit } from "@/entities/draft/model/useDraft";
import { stylesFor } from "@/shared/theme";
import { Icon, Text, useIsLargeText } from "@/shared/ui";
import { describeScale } from "../model/scaleChoice";
import { useScanState } from "../model/useScan";
import { ScaleSheet } from "./ScaleSheet";

/** Shows what the sizes rest on, and opens the chooser. */
export function ScaleButton() {
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const choice = useScanState((state) => state.choice);
  const phoneHeight = useScanState((state) => state.phoneHeight);
  const scale = describeScale(choice, phoneHeight, useDraftLengthUnit());
  const hasOwnRow = useIsLargeText();
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Scale: ${scale.name}, ${scale.size}`}
        onPress={() => setIsChoosing(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View style={hasOwnRow && styles.inOneLine}>
          <Text variant="caption" color="muted">
            {scale.name}
          </Text>
          <Text variant="detail" weight="bold" color="accent">
            {scale.size}
          </Text>
        </View>
        <Icon name="chevron-down" color="muted" size="smallIcon" />
      </Pressable>
      {isChoosing && <ScaleSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const useStyles = stylesFor((colors) => ({
  button: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  pressed: { backgroundColor: colors.pressed },
  inOneLine: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
}));
