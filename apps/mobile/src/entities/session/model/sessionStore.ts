import { createStore } from "zustand";
import type { Secrets } from "@/shared/device";

const SESSION_KEY = "session";

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: { id: string; email: string };
}

interface SessionState {
  /** "unreadable" is a locked phone, not a sign-out. */
  status: "loading" | "unreadable" | "ready";
  session: Session | null;
  restore(): Promise<void>;
  begin(session: Session): Promise<void>;
  end(): Promise<void>;
}

export function createSessionStore(secrets: Secrets) {
  return createStore<SessionState>((set) => ({
    status: "loading",
    session: null,
    async restore() {
      try {
        const json = await secrets.get(SESSION_KEY);
        set({ status: "ready", session: json === null ? null : (JSON.parse(json) as Session) });
      } catch {
        set({ status: "unreadable" });
      }
    },
    async begin(session) {
      await secrets.set(SESSION_KEY, JSON.stringify(session));
      set({ session });
    },
    async end() {
      await secrets.remove(SESSION_KEY);
      set({ session: null });
    },
  }));
}

export type SessionStore = ReturnType<typeof createSessionStore>;
