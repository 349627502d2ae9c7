import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import type { ReturnQuery } from "@/features/sign-in/model/providerSignIn";
import { useSignIn } from "@/features/sign-in/model/useSignIn";
import { StepAside } from "@/features/sign-in/ui/StepAside";

/** Where the browser's return link lands. It hands the link to the sign-in, and steps aside. */
export function SignInReturnPage() {
  const { code, error } = useLocalSearchParams<ReturnQuery>();
  const { returnFromBrowser } = useSignIn();

  useEffect(() => void returnFromBrowser({ code, error }), [code, error, returnFromBrowser]);

  return <StepAside />;
}
