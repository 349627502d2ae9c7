import { useMemo, type ReactNode } from "react";
import { useStore } from "zustand";
import { useSessionStore } from "@/entities/session/model/useSession";
import { useDevice } from "@/shared/device";
import { createSignIn } from "../model/createSignIn";
import { SignInContext } from "../model/useSignIn";

/** Shares one sign-in between its screen and the return link's route, afresh after each session. */
export function SignInProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const sessions = useSessionStore();
  const { ending } = useStore(sessions);
  const signIn = useMemo(
    () => createSignIn(device, sessions, ending?.reason === "expired" ? ending.email : ""),
    [device, sessions, ending],
  );
  return <SignInContext value={signIn}>{children}</SignInContext>;
}
