import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDevice } from "@/shared/device";
import { onReturnToApp } from "@/shared/lib/onReturnToApp";
import { useSync } from "../model/useSync";

/**
 * Mounted beside the screens. Syncs once the first of them is drawn, and from then on at each
 * reconnect and return to the app.
 */
export function SyncTriggers() {
  const sync = useSync();
  const { network } = useDevice();
  const queries = useQueryClient();

  useEffect(() => {
    const drawn = firstScreenDrawn(queries);
    const trigger = () => void drawn.then(sync.syncNow);
    const stopWatchingApp = onReturnToApp(trigger);
    const stopWatchingNetwork = network.onChange((isConnected) => {
      // Only a hint. When it disagrees with how the last sync went, a request finds out.
      const lastSyncWorked = sync.lastFailure.getState() === null;
      if (isConnected !== lastSyncWorked) trigger();
    });
    trigger();

    return () => {
      stopWatchingApp();
      stopWatchingNetwork();
    };
  }, [sync, network, queries]);

  return null;
}

async function firstScreenDrawn(queries: QueryClient): Promise<void> {
  // This joins the reads that the screen has under way, and starts none.
  await queries.refetchQueries({ fetchStatus: "fetching" }, { cancelRefetch: false });
  await new Promise((resolve) => requestAnimationFrame(resolve));
}
