import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useSessionStore } from "@/entities/session/model/useSession";
import type { ReturnQuery } from "@/features/sign-in/model/providerSignIn";
import { useSignIn } from "@/features/sign-in/model/useSignIn";
import { LoadingState } from "@/shared/ui";

/** Where the browser's return link lands. It hands the link to the sign-in, and steps aside. */
export function SignInReturnPage() {
  const { code, error } = useLocalSearchParams<ReturnQuery>();
  const { returnFromBrowser } = useSignIn();
  const { session } = useStore(useSessionStore());

  useFocusEffect(
    useCallback(() => {
      void returnFromBrowser({ code, error });
      if (router.canGoBack()) router.back();
      else router.replace(session ? "/" : "/sign-in");
    }, [code, error, returnFromBrowser, session]),
  );

  return <LoadingState />;
}
