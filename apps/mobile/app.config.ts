import type { ExpoConfig } from "expo/config";
import "tsx/cjs";
import { darkColors, lightColors, brandMark } from "@cubeslip/design-tokens";
import { version } from "./package.json";

const isDevelopment = process.env.APP_VARIANT === "development";

const variant = isDevelopment
  ? { name: "Cubeslip Dev", id: "com.cubeslip.app.dev", scheme: "cubeslip-dev" }
  : { name: "Cubeslip", id: "com.cubeslip.app", scheme: "cubeslip" };

/** Libraries and Expo's template ask for these, and Cubeslip uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  "ACTIVITY_RECOGNITION",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "WRITE_EXTERNAL_STORAGE",
];

function serverUrl(): string {
  const url = process.env.SERVER_URL?.trim() ?? "";
  const allowed = isDevelopment ? /^https?:\/\// : /^https:\/\//;
  if (allowed.test(url) && URL.canParse(url)) return url.replace(/\/+$/, "");
  throw new Error(
    "Set SERVER_URL to the Cubeslip server's address. Only a development build may use http; others need https.",
  );
}

export default (): ExpoConfig => ({
  name: variant.name,
  slug: "cubeslip",
  scheme: variant.scheme,
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: variant.id,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
  },
  android: {
    package: variant.id,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: brandMark.tile.fill,
    },
    // Without it, Android 12 and later sample the motion sensors slowly.
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    [
      "expo-camera",
      {
        cameraPermission: "Cubeslip uses the camera to measure freight and to read PRO barcodes.",
        // Never shown: the App Store wants a purpose for each API that a library links.
        microphonePermission: "Cubeslip takes still pictures only and never records sound.",
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-sensors",
      { motionPermission: "Cubeslip uses the phone's tilt to find the floor while measuring." },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: lightColors.page,
        dark: { backgroundColor: darkColors.page },
      },
    ],
  ],
  extra: { serverUrl: serverUrl() },
});
