import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDevice } from "@/shared/device";
import { onReturnToApp } from "@/shared/lib/onReturnToApp";
import type { Sync } from "./createSync";

/** Syncs once the first screen is drawn, and from then on at each reconnect and return to the app. */
export function useSyncTriggers(sync: Sync): void {
  const { network } = useDevice();
  const queries = useQueryClient();

  useEffect(() => {
    const drawn = firstScreenDrawn(queries);
    const trigger = () => void drawn.then(sync.syncNow);
    const stopWatchingApp = onReturnToApp(trigger);
    // Losing the network triggers a try too: it is a hint, and only a request can tell.
    const stopWatchingNetwork = network.onChange(trigger);
    trigger();

    return () => {
      stopWatchingApp();
      stopWatchingNetwork();
      void sync.stop();
    };
  }, [sync, network, queries]);
}

async function firstScreenDrawn(queries: QueryClient): Promise<void> {
  // This joins the reads that the screen has under way, and starts none.
  await queries.refetchQueries({ fetchStatus: "fetching" }, { cancelRefetch: false });
  await new Promise(requestAnimationFrame);
}
