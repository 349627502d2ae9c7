import { overlayColors, radius, size, stroke } from "@cubeslip/design-tokens";
import { Image, StyleSheet, useWindowDimensions } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { Circle, Path, Svg } from "react-native-svg";
import { magnifierPlace } from "../model/magnifierPlace";
import type { Hold } from "../model/touch";
import { GripShape } from "./GripShape";
import type { ViewSize } from "./Stage";

const ZOOM = 3;
const MAGNIFIER_RADIUS = size.magnifier / 2;
/** The lifted mark fades for longer than the full fit takes to draw it for good. */
const FADE_MS = 400;
const CROSSHAIR = "M-20 0H-4M4 0H20M0 -20V-4M0 4V20";

interface Props {
  hold: SharedValue<Hold | null>;
  isDown: SharedValue<boolean>;
  uri: string;
  view: ViewSize;
  pxPerPt: number;
}

/** The mark under the finger and its magnifier. Both move on the UI thread, with no render. */
export function FingerLayer({ hold, isDown, uri, view, pxPerPt }: Props) {
  const screenWidth = useWindowDimensions().width;
  // The magnifier may use the dark bars beside a narrow picture.
  const barPt = (screenWidth - view.width) / 2;
  const markAt = usePlaceInView(hold, "at", pxPerPt);
  const fingerAt = usePlaceInView(hold, "finger", pxPerPt);

  const mark = useAnimatedStyle(() => ({
    opacity: isDown.get() ? 1 : withTiming(0, { duration: FADE_MS }),
    transform: [{ translateX: markAt.get().x }, { translateY: markAt.get().y }],
  }));
  const magnifier = useAnimatedStyle(() => {
    const finger = fingerAt.get();
    const { x, y } = magnifierPlace({ x: finger.x + barPt, y: finger.y }, screenWidth);
    return {
      opacity: isDown.get() ? 1 : 0,
      transform: [{ translateX: x - barPt }, { translateY: y }],
    };
  });
  const enlarged = useAnimatedStyle(() => ({
    transform: [
      { translateX: MAGNIFIER_RADIUS - ZOOM * markAt.get().x },
      { translateY: MAGNIFIER_RADIUS - ZOOM * markAt.get().y },
    ],
  }));

  return (
    <>
      <Animated.View style={[styles.mark, mark]}>
        <GripShape kind="mark" />
      </Animated.View>
      <Animated.View style={[styles.magnifier, magnifier]}>
        <Animated.View style={[styles.layer, enlarged]}>
          <Image
            source={{ uri }}
            fadeDuration={0}
            style={{ width: ZOOM * view.width, height: ZOOM * view.height }}
          />
        </Animated.View>
        <Svg
          width={size.magnifier}
          height={size.magnifier}
          viewBox="-50 -50 100 100"
          fill="none"
          style={styles.layer}
        >
          <Path d={CROSSHAIR} stroke={overlayColors.halo} strokeWidth={stroke.heavy} />
          <Path d={CROSSHAIR} stroke={overlayColors.guide} strokeWidth={stroke.bold} />
          <Circle r={1.5} fill={overlayColors.edge} />
          <Circle r={49} stroke={overlayColors.guide} strokeWidth={stroke.heavy} />
        </Svg>
      </Animated.View>
    </>
  );
}

function usePlaceInView(hold: Props["hold"], part: "at" | "finger", pxPerPt: number) {
  return useDerivedValue(() => {
    const { x, y } = hold.get()?.[part] ?? { x: 0, y: 0 };
    return { x: x / pxPerPt, y: y / pxPerPt };
  });
}

const overStill = { position: "absolute", top: 0, left: 0, pointerEvents: "none" } as const;

const styles = StyleSheet.create({
  layer: overStill,
  mark: { ...overStill, margin: -size.largeIcon / 2 },
  magnifier: {
    ...overStill,
    width: size.magnifier,
    height: size.magnifier,
    margin: -MAGNIFIER_RADIUS,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: overlayColors.backdrop,
  },
});
