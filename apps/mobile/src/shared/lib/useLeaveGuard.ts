import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

/** Holds a guarded screen until `mayLeave` agrees, against a button, Android's back and the iOS swipe. */
export function useLeaveGuard(isGuarded: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  const isAsking = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isAsking.current) return;
    isAsking.current = true;
    const leaves = await mayLeave();
    isAsking.current = false;
    if (leaves) navigation.dispatch(data.action);
  });
}
