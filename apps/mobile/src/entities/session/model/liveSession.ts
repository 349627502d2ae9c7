import { createHttp, createUserHttp, signOut, type Http } from "@/shared/api";
import type { Network } from "@/shared/device";
import type { SessionVault, StoredSession } from "./sessionVault";

export type EndReason = "signedOut" | "expired" | "accountDeleted";

/** One person's sign-in. Once it has ended, nothing that it began can touch the next person's. */
export interface LiveSession {
  user: StoredSession["user"];
  http: Http;
  hasEnded(): boolean;
  /** Works offline. Rejects, still signed in, if the tokens cannot be taken off the phone. */
  signOut(): Promise<void>;
  /** Stops all requests and notes, also for the next start, that the phone's copy must go. */
  markAccountDeleted(): Promise<void>;
  /** Ends the session of a deleted account, once the phone's copy is gone. */
  finishDeletion(): Promise<void>;
}

interface Surroundings {
  network: Network;
  vault: SessionVault;
  onAccountDeleted(): void;
  onEnd(reason: EndReason): void;
}

export function openLiveSession(first: StoredSession, surroundings: Surroundings): LiveSession {
  const { network, vault, onAccountDeleted, onEnd } = surroundings;
  const requests = new AbortController();
  let stored = first;
  let isEnding = false;

  const http = createUserHttp(network, first, {
    ended: requests.signal,
    async onRenewed(tokens) {
      if (isEnding) return;
      stored = { ...stored, ...tokens };
      await vault.write(stored);
    },
    onLost: (reason) => void (reason === "accountDeleted" ? markAccountDeleted() : expire()),
  });

  function stopRequests() {
    isEnding = true;
    requests.abort();
  }

  async function endByServer(reason: EndReason) {
    // Dead tokens that stay behind do no harm: the next start ends in the same way.
    await vault.clear().catch(() => undefined);
    onEnd(reason);
  }

  async function expire() {
    if (isEnding) return;
    stopRequests();
    await endByServer("expired");
  }

  async function markAccountDeleted() {
    if (isEnding) return;
    stopRequests();
    // If the note cannot be written, the server's next 410 stands in for it.
    await vault.write({ ...stored, accountDeleted: true }).catch(() => undefined);
    onAccountDeleted();
  }

  if (first.accountDeleted) stopRequests();

  return {
    user: first.user,
    http,
    hasEnded: () => isEnding,
    markAccountDeleted,
    async signOut() {
      if (isEnding) return;
      isEnding = true;
      await vault.clear().catch((error: unknown) => {
        isEnding = false;
        throw error;
      });
      stopRequests();
      onEnd("signedOut");
      // Not waited for: offline the token stays valid, but the only copy of it is gone.
      signOut({ refreshToken: stored.refreshToken }, createHttp(network)).catch(() => undefined);
    },
    finishDeletion: () => endByServer("accountDeleted"),
  };
}
