import { cryptography } from "@/expo-services/cryptography";
import { sqlite } from "@/expo-services/sqlite";
import type { DeviceServices } from "@/shared/device";
import mobilePackage from "../../../apps/mobile/package.json";
import { browser } from "./browser";
import { camera } from "./camera";
import { dialogs } from "./dialogs";
import { files } from "./files";
import { motion } from "./motion";
import { network } from "./network";
import { sharing } from "./sharing";

/** Stand-ins for a phone, in a browser. SQLite and cryptography are the phone's own. */
export const previewServices: DeviceServices = {
  browser,
  camera,
  crypto: cryptography,
  dialogs,
  files,
  motion,
  network,
  sharing,
  sqlite,
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  system: {
    appVersion: mobilePackage.version,
    decimalMark: (0.5).toLocaleString().includes(",") ? "," : ".",
    openSettings: () =>
      alert("A phone would open Settings. Use the Camera control beside the frame."),
    keepAwake: () => () => {},
    vibrate: () => {},
  },
};
