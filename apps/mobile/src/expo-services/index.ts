import { browser } from "./browser";
import { camera } from "./camera";
import { cryptography } from "./cryptography";
import { dialogs } from "./dialogs";
import { files } from "./files";
import { motion } from "./motion";
import { network } from "./network";
import { secrets } from "./secrets";
import { sharing } from "./sharing";
import { sqlite } from "./sqlite";
import { system } from "./system";
import type { DeviceServices } from "@/shared/device";

export const expoServices: DeviceServices = {
  browser,
  camera,
  crypto: cryptography,
  dialogs,
  files,
  motion,
  network,
  secrets,
  sharing,
  sqlite,
  system,
};
