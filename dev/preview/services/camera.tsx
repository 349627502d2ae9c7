import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Image, StyleSheet, View } from "react-native";
import { fitSnapshot } from "@/shared/camera/fitSnapshot";
import type { Camera, Picture, ViewfinderProps } from "@/shared/device";
import { useControls } from "../controls";
import { encodeJpeg } from "../encodeJpeg";
import { DOCK_SCENES, SCENE_LENS_MM } from "../scene/dockScenes";

const EXPOSURE_MS = 300;
const BARCODE_READ_MS = 1000;

async function takePicture(onExposed?: () => void): Promise<Picture> {
  const { camera, photo, scene } = useControls.getState();
  if (camera === "failing") throw new Error("The capture failed, as the Camera control asks.");
  const still = await encodeJpeg((photo ?? DOCK_SCENES[scene].photo).uri);
  await new Promise((resolve) => setTimeout(resolve, EXPOSURE_MS));
  onExposed?.();
  return {
    ...still,
    focalLength35Mm: photo ? null : SCENE_LENS_MM,
    toSnapshot: () =>
      fitSnapshot(async (encoding) => {
        const jpeg = await fetch((await encodeJpeg(still.uri, encoding)).uri);
        return new Uint8Array(await jpeg.arrayBuffer());
      }),
    discard: () => {},
  };
}

function Viewfinder({ ref, style, onReady, onUnavailable, onBarcode }: ViewfinderProps) {
  const { camera, photo, scene, barcode } = useControls();
  const report = useEffectEvent((missing: boolean) => (missing ? onUnavailable() : onReady?.()));
  const readBarcode = useEffectEvent(() => barcode && onBarcode?.(barcode));

  useImperativeHandle(ref, () => ({ takePicture }), []);
  useEffect(() => report(camera === "missing"), [camera]);
  useEffect(() => {
    const reading = setInterval(() => readBarcode(), BARCODE_READ_MS);
    return () => clearInterval(reading);
  }, []);

  return (
    <View style={style}>
      <Image
        source={{ uri: (photo ?? DOCK_SCENES[scene].photo).uri }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

// A permission is changed in Settings, so the app learns of it on coming back to the front.
useControls.subscribe((now, before) => {
  if (now.camera !== before.camera) document.dispatchEvent(new Event("visibilitychange"));
});

const isAllowed = async () => useControls.getState().camera !== "denied";

export const camera: Camera = { isAllowed, askToUse: isAllowed, Viewfinder };
