import { createStore } from "zustand";
import type { DeviceServices } from "@/shared/device";
import { openLiveSession, type EndReason, type LiveSession } from "./liveSession";
import { createSessionVault, type StoredSession } from "./sessionVault";

interface SessionState {
  /** "unreadable" is a locked phone, not a sign-out. */
  status: "loading" | "unreadable" | "ready";
  session: LiveSession | null;
  /** The session's account is deleted, and this phone's copy of it is still to be erased. */
  mustErase: boolean;
  /** How the last session ended, for Sign-in to explain. */
  ending: { reason: EndReason; email: string } | null;
  restore(): Promise<void>;
  /** The way out for a phone whose secure store stays unreadable. */
  giveUpRestoring(): void;
  begin(session: StoredSession): Promise<void>;
}

export function createSessionStore(device: Pick<DeviceServices, "secrets" | "files" | "network">) {
  const vault = createSessionVault(device);

  return createStore<SessionState>((set, get) => {
    function open(stored: StoredSession) {
      const session = openLiveSession(stored, {
        network: device.network,
        vault,
        onAccountDeleted: () => set({ mustErase: true }),
        onEnd: (reason) =>
          set({ session: null, mustErase: false, ending: { reason, email: stored.user.email } }),
      });
      set({ session, mustErase: stored.accountDeleted === true, ending: null });
    }

    return {
      status: "loading",
      session: null,
      mustErase: false,
      ending: null,
      async restore() {
        const stored = await vault.read().catch(() => "unreadable" as const);
        if (get().status === "ready") return;
        if (stored === "unreadable") return set({ status: "unreadable" });
        if (stored) open(stored);
        set({ status: "ready" });
      },
      giveUpRestoring: () => set({ status: "ready" }),
      async begin({ accessToken, refreshToken, user: { id, email } }) {
        const stored = { accessToken, refreshToken, user: { id, email } };
        await get().session?.signOut();
        await vault.write(stored);
        open(stored);
      },
    };
  });
}

export type SessionStore = ReturnType<typeof createSessionStore>;
