import { useSyncExternalStore } from "react";

const TICK_MS = 250;

function onTick(listener: () => void) {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** Read from the clock, since timers stand still while the person is in their mail app. */
export function useSecondsUntil(instantMs: number): number {
  return useSyncExternalStore(onTick, () =>
    Math.max(0, Math.ceil((instantMs - Date.now()) / 1000)),
  );
}
