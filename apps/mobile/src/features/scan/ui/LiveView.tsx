import { overlayColors } from "@cubeslip/design-tokens";
import { useCallback, useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useDevice, type Shutter } from "@/shared/device";
import type { LiveCamera } from "../model/useLiveCamera";
import { LiveOverlay } from "./LiveOverlay";
import { CAMERA_SHAPE, Stage } from "./Stage";

interface Props {
  live: LiveCamera;
  onUnavailable: () => void;
}

/** The camera's view, which is one large button. */
export function LiveView({ live, onUnavailable }: Props) {
  const { Viewfinder } = useDevice().camera;
  const { setShutter } = live;
  const shutter = useRef<Shutter>(null);
  const onReady = useCallback(() => setShutter(shutter.current), [setShutter]);
  return (
    <Stage shape={CAMERA_SHAPE}>
      {(size) => (
        <View style={size}>
          <Viewfinder ref={shutter} style={size} onReady={onReady} onUnavailable={onUnavailable} />
          <Pressable
            role="button"
            aria-label="Tap the floor"
            accessibilityHint="Holds the picture, so that you can mark the load's corners."
            disabled={!live.isReady || live.isTaking}
            onPress={live.holdPicture}
            style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
          >
            <LiveOverlay live={live} size={size} />
          </Pressable>
        </View>
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({ pressed: { backgroundColor: overlayColors.face } });
