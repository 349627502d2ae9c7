import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { Secrets } from "@/shared/device";

export const secrets: Secrets = { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync };
