import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import type { System } from "@/shared/device";
import { buildConfig } from "./buildConfig";

export const system: System = {
  appVersion: buildConfig.version,
  decimalMark: getLocales()[0].decimalSeparator === "," ? "," : ".",
  openSettings: () => void openSettings(),
  keepAwake() {
    void activateKeepAwakeAsync();
    return () => void deactivateKeepAwake();
  },
  vibrate: (feel) =>
    void (feel === "tick" ? selectionAsync() : notificationAsync(NotificationFeedbackType.Success)),
};
