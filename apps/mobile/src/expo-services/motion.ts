import { DeviceMotion } from "expo-sensors";
import type { Motion } from "@/shared/device";

const UPDATE_INTERVAL_MS = 33;

// Listening needs no permission: the library's permission calls are for counting steps.
export const motion: Motion = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  listen(onReading) {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(onReading);
    return () => subscription.remove();
  },
};
