import { useCallback, useEffect, useState } from "react";
import { useDevice } from "@/shared/device";
import { onReturnToApp } from "@/shared/lib/onReturnToApp";

export type CameraTrouble = "denied" | "unavailable";

/** Asks for the camera, and looks again whenever the person comes back, perhaps from Settings. */
export function useCameraAccess() {
  const { camera } = useDevice();
  const [access, setAccess] = useState<"asking" | "allowed" | CameraTrouble>("asking");
  const reportUnavailable = useCallback(() => setAccess("unavailable"), []);

  useEffect(() => {
    const take = (allowed: boolean) => setAccess(allowed ? "allowed" : "denied");
    camera.askToUse().then(take, reportUnavailable);
    // Android's prompt itself sends the app away and back, so asking here would loop.
    return onReturnToApp(() => void camera.isAllowed().then(take, reportUnavailable));
  }, [camera, reportUnavailable]);

  return { access, reportUnavailable };
}
