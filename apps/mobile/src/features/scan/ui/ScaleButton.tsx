import { radius, size, space } from "@cubeslip/design-tokens";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { useDraftLengthUnit } from "@/entities/draft/model/useDraft";
import { stylesFor } from "@/shared/theme";
import { Icon, OneLineText } from "@/shared/ui";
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
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Scale: ${scale.name}, ${scale.size}`}
        onPress={() => setIsChoosing(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View style={styles.nameRow}>
          <OneLineText variant="caption" color="muted" style={styles.name}>
            {scale.name}
          </OneLineText>
          <Icon name="chevron-down" color="muted" size="smallIcon" />
        </View>
        <OneLineText variant="detail" weight="bold" color="accent">
          {scale.size}
        </OneLineText>
      </Pressable>
      {isChoosing && <ScaleSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const useStyles = stylesFor((colors) => ({
  button: {
    minHeight: size.target,
    minWidth: size.tile,
    // A long custom size must leave room for the three sizes beside it.
    maxWidth: "35%",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  nameRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
  },
  name: { flexShrink: 1 },
  pressed: { backgroundColor: colors.pressed },
}));
