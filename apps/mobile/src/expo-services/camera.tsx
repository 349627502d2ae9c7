import { CameraView, Camera as ExpoCamera, type BarcodeSettings } from "expo-camera";
import pTimeout from "p-timeout";
import { useImperativeHandle, useRef } from "react";
import type { Camera, ViewfinderProps } from "@/shared/device";
import { uprightPicture } from "./picture";

// On Android a capture can stay unanswered for good.
const CAPTURE_TIMEOUT_MS = 10_000;

const LABEL_BARCODES: BarcodeSettings = {
  barcodeTypes: ["code128", "code39", "code93", "codabar", "itf14", "datamatrix", "pdf417", "qr"],
};

function Viewfinder({ ref, style, onReady, onUnavailable, onBarcode }: ViewfinderProps) {
  const view = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePicture(onExposed) {
        if (!view.current) throw new Error("The camera is not running.");
        const capture = view.current.takePictureAsync({
          exif: true,
          quality: 0.9,
          shutterSound: false,
        });
        const still = await pTimeout(capture, { milliseconds: CAPTURE_TIMEOUT_MS });
        onExposed?.();
        return uprightPicture(still);
      },
    }),
    [],
  );

  return (
    <CameraView
      ref={view}
      style={style}
      animateShutter={false}
      // Or an iPhone with its rotation lock on would not turn a sideways still upright.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onUnavailable}
      barcodeScannerSettings={onBarcode && LABEL_BARCODES}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
    />
  );
}

export const camera: Camera = {
  isAllowed: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  askToUse: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
