import type { Http } from "@/shared/api";
import { requiredContext } from "@/shared/lib/requiredContext";
import type { LiveSession } from "./liveSession";
import type { SessionStore } from "./sessionStore";

export const [SessionContext, useSessionStore] = requiredContext<SessionStore>("SessionContext");

/** Holds the session for the signed-in screens, which go when it ends. */
export const [LiveSessionContext, useLiveSession] =
  requiredContext<LiveSession>("LiveSessionContext");

/** What the signed-in user's generated calls take as their last argument. */
export function useUserHttp(): Http {
  return useLiveSession().http;
}
