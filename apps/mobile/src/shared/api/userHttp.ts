import type { AxiosRequestConfig } from "axios";
import { refreshSession } from "./generated/client";
import { createHttp, type Http, type ServerLink } from "./http";
import { failureOf, SignInEnded, wasRefusedAs } from "./requestFailure";

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface SignInEvents {
  /** Cancels the requests under way and refuses all later ones. */
  ended?: AbortSignal;
  /** Stores new tokens. If it rejects, the old ones stay in use, which the server allows. */
  onRenewed?: (tokens: Tokens) => Promise<void>;
  /** The server has ended this sign-in. */
  onLost?: (reason: "signedOut" | "accountDeleted") => void;
}

/** Carries the calls of one sign-in. It holds its own tokens, so it can never send another's. */
export function createUserHttp(
  link: ServerLink,
  firstTokens: Tokens,
  { ended, onRenewed, onLost }: SignInEvents = {},
): Http {
  const http = createHttp(link, ended);
  let tokens = firstTokens;
  let renewal: Promise<void> | null = null;

  function sendWith({ accessToken }: Tokens, request: AxiosRequestConfig) {
    // A request that brings a signal of its own would not hear `ended`.
    if (ended?.aborted) throw new SignInEnded();
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return http({ ...request, headers });
  }

  async function renew() {
    try {
      const answer = await refreshSession({ refreshToken: tokens.refreshToken }, http);
      const renewed = { accessToken: answer.accessToken, refreshToken: answer.refreshToken };
      await onRenewed?.(renewed);
      tokens = renewed;
    } catch (error) {
      if (!wasRefusedAs("unauthorized", error)) throw error;
      onLost?.("signedOut");
      throw new SignInEnded();
    } finally {
      renewal = null;
    }
  }

  async function sendRenewingOnce(request: AxiosRequestConfig) {
    const sent = tokens;
    try {
      return await sendWith(sent, request);
    } catch (error) {
      if (!wasRefusedAs("unauthorized", error)) throw error;
      // Parallel 401s share one refresh, and a late one finds it done.
      if (tokens === sent) await (renewal ??= renew());
      return sendWith(tokens, request);
    }
  }

  return (request) =>
    sendRenewingOnce(request).catch((error: unknown) => {
      if (failureOf(error).kind === "accountDeleted") onLost?.("accountDeleted");
      throw error;
    });
}
