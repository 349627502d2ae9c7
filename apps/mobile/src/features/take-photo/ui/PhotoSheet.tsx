import { overlayColors, radius } from "@cubeslip/design-tokens";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { keepSnapshot } from "@/entities/snapshot/model/snapshotFiles";
import { CameraTroubleState, useCameraAccess } from "@/shared/camera";
import { useDevice, type Shutter } from "@/shared/device";
import { useUserStorage } from "@/shared/storage";
import { Banner, BarTextLimit, Button, Sheet } from "@/shared/ui";

interface Props {
  onPhoto: (snapshotRef: string) => void;
  onClose: () => void;
}

export function PhotoSheet({ onPhoto, onClose }: Props) {
  const { camera, crypto } = useDevice();
  const { snapshots } = useUserStorage();
  const { access, reportUnavailable } = useCameraAccess();
  const [ready, setReady] = useState(false);
  const viewfinder = useRef<Shutter>(null);

  const capture = useMutation({
    async mutationFn(shutter: Shutter) {
      const picture = await shutter.takePicture();
      const jpeg = await picture.toSnapshot().finally(picture.discard);
      return keepSnapshot(snapshots, crypto, jpeg);
    },
  });

  function takePhoto() {
    if (!viewfinder.current) return;
    capture.mutate(viewfinder.current, {
      onSuccess(snapshotRef) {
        onPhoto(snapshotRef);
        onClose();
      },
    });
  }

  if (access === "denied" || access === "unavailable") {
    return (
      <Sheet title="Photo" onClose={onClose}>
        <CameraTroubleState trouble={access} otherWay="A measurement saves without a photo too." />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Photo"
      onClose={onClose}
      footer={
        <Button
          label="Take photo"
          icon="camera"
          disabled={!ready}
          busy={capture.isPending}
          onPress={takePhoto}
        />
      }
    >
      {capture.isError && (
        <BarTextLimit>
          <Banner
            tone="danger"
            title="The photo could not be taken"
            message="Try again, or save without one."
          />
        </BarTextLimit>
      )}
      <View style={[styles.view, capture.isError && styles.underFailure]}>
        {access === "allowed" && (
          <camera.Viewfinder
            ref={viewfinder}
            style={StyleSheet.absoluteFill}
            onReady={() => setReady(true)}
            onUnavailable={reportUnavailable}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  view: {
    aspectRatio: 3 / 4,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: overlayColors.backdrop,
  },
  // Smaller, so that a short phone still shows all of it.
  underFailure: { width: "65%", alignSelf: "center" },
});
