import { getAdapter } from "axios";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { Network } from "@/shared/device";
import { buildConfig } from "./buildConfig";

// Not `isInternetReachable`: on Android that is false on a warehouse LAN that holds the server.
export const network: Network = {
  serverUrl: buildConfig.extra.serverUrl,
  adapter: getAdapter("xhr"),
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
