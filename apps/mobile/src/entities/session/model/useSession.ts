import { useStore } from "zustand";
import { requiredContext } from "@/shared/lib/requiredContext";
import type { Session, SessionStore } from "./sessionStore";

export const [SessionContext, useSessionStore] = requiredContext<SessionStore>("SessionContext");

export function useSignedInUser(): Session["user"] | undefined {
  return useStore(useSessionStore(), (state) => state.session?.user);
}
