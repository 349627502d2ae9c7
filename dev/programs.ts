import { fileURLToPath } from "node:url";

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Nothing here needs Expo's hosted services or its downloadable debugger.
const EXPO_SETTINGS = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

export function apiProgram(settings: Record<string, string>) {
  return {
    name: "api",
    cwd: folder("../apps/server"),
    command: "npx tsx watch --clear-screen=false src/main.ts",
    env: settings,
  };
}

export function phoneMetroProgram(port: number, lanAddress: string, serverUrl: string) {
  return {
    name: "phone",
    cwd: folder("../apps/mobile"),
    command: `npx expo start --dev-client --port ${port}`,
    env: {
      ...EXPO_SETTINGS,
      APP_VARIANT: "development",
      SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
  };
}

export function previewMetroProgram(port: number) {
  return {
    name: "preview",
    cwd: folder("preview"),
    command: `npx expo start --port ${port}`,
    env: { ...EXPO_SETTINGS, REACT_NATIVE_PACKAGER_HOSTNAME: "127.0.0.1" },
  };
}
