import { overlayColors, radius, space, stroke } from "@cubeslip/design-tokens";
import { floorGrid } from "@cubeslip/scan-geometry";
import { StyleSheet, View } from "react-native";
import { Defs, LinearGradient, Path, Stop, Svg } from "react-native-svg";
import { useStore } from "zustand";
import { BarTextLimit, Icon, Text, type IconName } from "@/shared/ui";
import { gravityInView } from "../model/cameraAxes";
import { coachingLine } from "../model/coaching";
import type { PhoneVector } from "../model/motionLog";
import type { LiveCamera } from "../model/useLiveCamera";
import { useScanState } from "../model/useScan";
import type { ViewSize } from "./Stage";

/** The floor plane as the motion sensors feel it, and one line of coaching. */
export function LiveOverlay({ live, size }: { live: LiveCamera; size: ViewSize }) {
  const attitude = useStore(live.attitudes);
  const isSecondPicture = useScanState((state) => state.first !== null);
  return (
    <View style={styles.overlay}>
      {attitude && <FloorPlane down={attitude.down} size={size} />}
      <BarTextLimit>
        <Caption text={live.isTaking ? "Hold still…" : coachingLine(attitude, isSecondPicture)} />
        {live.isReady && !live.isTaking && <Caption icon="locate" text="Tap the floor" />}
      </BarTextLimit>
    </View>
  );
}

function FloorPlane({ down, size }: { down: PhoneVector; size: ViewSize }) {
  const lines = floorGrid(gravityInView(down), { widthPx: size.width, heightPx: size.height });
  const path = lines.map(({ from, to }) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join("");
  return (
    <Svg testID="floor-plane" {...size} style={styles.floor}>
      <Defs>
        <LinearGradient id="fading" gradientUnits="userSpaceOnUse" x2={0} y2={size.height}>
          <Stop offset={0.2} stopColor={overlayColors.guide} stopOpacity={0} />
          <Stop offset={1} stopColor={overlayColors.guide} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill="none" stroke="url(#fading)" strokeWidth={stroke.bold} />
    </Svg>
  );
}

function Caption({ text, icon }: { text: string; icon?: IconName }) {
  return (
    <View style={styles.caption}>
      {icon && <Icon name={icon} color="action" />}
      <Text weight="semibold" color="onSummary" centered style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.sm,
    pointerEvents: "none",
  },
  floor: { position: "absolute", top: 0, left: 0 },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.summary,
    backgroundColor: overlayColors.caption,
  },
  words: { flexShrink: 1 },
});
