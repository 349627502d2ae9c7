import { size, space } from "@cubeslip/design-tokens";
import { useSyncExternalStore } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { BrandMark, Text, useIsLargeText } from "@/shared/ui";

const SHARE_OF_SCREEN = 0.25;

/** Gives way to the keyboard and to large text, so that a small phone still shows the field. */
export function Brand() {
  const isTyping = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (isTyping) return null;
  return (
    <View style={[styles.brand, !isLargeText && { minHeight: SHARE_OF_SCREEN * height }]}>
      <View style={styles.name}>
        <BrandMark size={size.thumbnail} />
        <Text role="heading" variant="display">
          Cubeslip
        </Text>
      </View>
      {!isLargeText && (
        <Text color="secondary" centered>
          Scan a pallet. Know its freight class.
        </Text>
      )}
    </View>
  );
}

function onKeyboardChange(listener: () => void) {
  const shown = Keyboard.addListener("keyboardDidShow", listener);
  const hidden = Keyboard.addListener("keyboardDidHide", listener);
  return () => [shown, hidden].forEach((subscription) => subscription.remove());
}

const styles = StyleSheet.create({
  brand: { justifyContent: "flex-end", gap: space.md, paddingVertical: space.md },
  name: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
  },
});
