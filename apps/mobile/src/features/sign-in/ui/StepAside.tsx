import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useSessionStore } from "@/entities/session/model/useSession";
import { LoadingState } from "@/shared/ui";

/** For a link with no screen of its own: leaves for the screen behind it, or else the first one. */
export function StepAside() {
  const { session } = useStore(useSessionStore());

  useFocusEffect(
    useCallback(() => {
      if (router.canGoBack()) router.back();
      else router.replace(session ? "/" : "/sign-in");
    }, [session]),
  );

  return <LoadingState />;
}
