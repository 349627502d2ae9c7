import { useSyncExternalStore } from "react";
import { dayOf, startOfNextDay, type Day } from "./days";
import { onReturnToApp } from "./onReturnToApp";

/** The phone's current day. It moves on at midnight, and when the app comes back on a later day. */
export function useToday(): Day {
  return useSyncExternalStore(watchCalendar, currentDay);
}

function currentDay(): Day {
  return dayOf(Date.now());
}

function watchCalendar(onChange: () => void): () => void {
  let midnight: ReturnType<typeof setTimeout> | undefined;

  function check() {
    onChange();
    clearTimeout(midnight);
    midnight = setTimeout(check, startOfNextDay(currentDay()).getTime() - Date.now());
  }

  check();
  // Timers stand still while the app is in the background.
  const stopWatchingApp = onReturnToApp(check);
  return () => {
    clearTimeout(midnight);
    stopWatchingApp();
  };
}
