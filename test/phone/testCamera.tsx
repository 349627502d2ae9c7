import { randomUUID } from "node:crypto";
import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";
import { someJpeg } from "../support/someJpeg.ts";

/**
 * A camera that a test steers through its fields. To show it a barcode:
 * `fireEvent(screen.getByTestId("viewfinder"), "barcode", "123-456789")`.
 */
export function testCamera() {
  const camera = {
    allowed: true,
    present: true,
    picture: { widthPx: 1200, heightPx: 1600, focalLength35Mm: 26 },
    /** Runs while the shutter is open. It may move the phone, or throw. */
    duringCapture: async () => {},
    isAllowed: async () => camera.allowed,
    askToUse: async () => camera.allowed,
    Viewfinder,
  };

  async function takePicture(onExposed) {
    await camera.duringCapture();
    onExposed?.();
    const jpeg = someJpeg(randomUUID());
    return {
      ...camera.picture,
      uri: "file:///still.jpg",
      toSnapshot: async () => jpeg,
      discard() {},
    };
  }

  function Viewfinder({ ref, onReady, onUnavailable, ...props }) {
    useImperativeHandle(ref, () => ({ takePicture }), []);
    useEffect(
      () => void (camera.present ? onReady?.() : onUnavailable()),
      [onReady, onUnavailable],
    );
    return <View testID="viewfinder" {...props} />;
  }

  return camera;
}
