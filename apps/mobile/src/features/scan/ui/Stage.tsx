import { overlayColors } from "@cubeslip/design-tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** Width over height. iOS crops a still to the live view's shape, so that shape is the sensor's. */
export const CAMERA_SHAPE = 3 / 4;

export type ViewSize = { width: number; height: number };

interface Props {
  /** The width of what is shown over its height. */
  shape: number;
  children: (size: ViewSize) => ReactNode;
}

/** The full-width 3:4 view. On a short phone it gives way to the card, and shows its content whole. */
export function Stage({ shape, children }: Props) {
  const screenWidth = useWindowDimensions().width;
  const full = { width: screenWidth, height: screenWidth / CAMERA_SHAPE };
  const [room, setRoom] = useState(full);
  const width = Math.min(room.width, room.height * shape);
  return (
    <View
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
      style={[styles.stage, { flexBasis: full.height }]}
    >
      {children({ width, height: width / shape })}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: overlayColors.backdrop,
  },
});
