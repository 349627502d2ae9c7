import { overlayColors, radius, space, stroke } from "@cubeslip/design-tokens";
import { checkBarcode } from "@cubeslip/freight";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CameraTroubleState, useCameraAccess } from "@/shared/camera";
import { useDevice } from "@/shared/device";
import { Banner, Sheet, Text } from "@/shared/ui";

interface Props {
  onRead: (reference: string) => void;
  onClose: () => void;
}

export function BarcodeSheet({ onRead, onClose }: Props) {
  const { camera, system } = useDevice();
  const { access, reportUnavailable } = useCameraAccess();
  const [problem, setProblem] = useState<string>();
  // The camera reports a barcode many times before the sheet has gone.
  const accepted = useRef(false);

  function consider(text: string) {
    if (accepted.current) return;
    const barcode = checkBarcode(text);
    if (!barcode.ok) return setProblem(barcode.message);
    accepted.current = true;
    system.vibrate("success");
    onRead(barcode.reference);
    onClose();
  }

  return (
    <Sheet title="Read a barcode" onClose={onClose}>
      {access === "denied" || access === "unavailable" ? (
        <CameraTroubleState trouble={access} otherWay="You can type the reference instead." />
      ) : (
        <>
          {problem !== undefined && <Banner tone="danger" title={problem} />}
          <View style={styles.view}>
            {access === "allowed" && (
              <camera.Viewfinder
                style={StyleSheet.absoluteFill}
                onBarcode={consider}
                onUnavailable={reportUnavailable}
              />
            )}
            <View style={styles.aimingLine} />
          </View>
          <Text variant="detail" color="muted" centered>
            Hold the PRO label across the line.
          </Text>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  view: {
    aspectRatio: 4 / 3,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: overlayColors.backdrop,
  },
  aimingLine: {
    height: stroke.bold,
    marginHorizontal: space.xl,
    backgroundColor: overlayColors.edge,
  },
});
