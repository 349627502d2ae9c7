import type { ReactNode } from "react";
import { useDevice } from "@/shared/device";
import { Button, EmptyState } from "@/shared/ui";
import type { CameraTrouble } from "./useCameraAccess";

const EXPLANATIONS = {
  denied: {
    title: "Camera access is off",
    cause: "Cubeslip may not use the camera. You can allow it in Settings.",
  },
  unavailable: {
    title: "No camera to use",
    cause: "This phone has no camera, or another app is holding it.",
  },
};

interface Props {
  trouble: CameraTrouble;
  /** A sentence on how to go on without the camera. */
  otherWay: string;
  /** The button for that other way. */
  children?: ReactNode;
}

export function CameraTroubleState({ trouble, otherWay, children }: Props) {
  const { system } = useDevice();
  const { title, cause } = EXPLANATIONS[trouble];
  return (
    <EmptyState icon="videocam-off-outline" title={title} message={`${cause} ${otherWay}`}>
      {trouble === "denied" && (
        <Button
          label="Open Settings"
          kind="secondary"
          icon="settings-outline"
          onPress={system.openSettings}
        />
      )}
      {children}
    </EmptyState>
  );
}
