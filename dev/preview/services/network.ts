import { AxiosError, getAdapter } from "axios";
import type { Network } from "@/shared/device";
import { useControls } from "../controls";

const xhr = getAdapter("xhr");
const isOnline = () => useControls.getState().network === "online";

export const network: Network = {
  serverUrl: `${location.origin}/api`,
  async adapter(config) {
    if (!isOnline()) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    return xhr(config);
  },
  isConnected: async () => isOnline(),
  onChange: (listener) =>
    useControls.subscribe((now, before) => {
      if (now.network !== before.network) listener(isOnline());
    }),
};
