import { randomInt, randomUUID } from "node:crypto";
import { Refusal } from "./refusal.ts";

/** Emailed codes and tokens. `accountOf` finds or creates an email's account. */
export function fakeSignIn(accountOf) {
  const codes = new Map();
  const byAccessToken = new Map();
  /** A refresh token is its session's id and its place in that session's chain. */
  const sessions = new Map();

  function clean(typed) {
    const email = String(typed).replace(/\s/g, "").toLowerCase();
    if (/^[^@]+@[^@]+\.[^@]+$/.test(email)) return email;
    throw new Refusal("invalid_request", "Enter an email address like name@company.com.");
  }

  function issueTokens(session) {
    const accessToken = randomUUID();
    byAccessToken.set(accessToken, session);
    const refreshToken = `${session.id}.${session.place}`;
    return { accessToken, refreshToken, user: session.account.describe() };
  }

  function open(email) {
    const session = { id: randomUUID(), account: accountOf(clean(email)), place: 0 };
    sessions.set(session.id, session);
    return issueTokens(session);
  }

  function requireLive(session) {
    if (session?.account.isDeleted)
      throw new Refusal("account_deleted", "This account was deleted.");
    if (!sessions.has(session?.id)) throw new Refusal("unauthorized", "Sign in to continue.");
    return session;
  }

  return {
    open,
    lastCode: (email) => codes.get(clean(email)),
    expireAccessTokens: () => byAccessToken.clear(),
    expireSessions: () => sessions.clear(),
    callerOf: (accessToken) => requireLive(byAccessToken.get(accessToken)).account,

    start({ email }) {
      codes.set(clean(email), String(randomInt(100_000, 1_000_000)));
      return { resendAfterSeconds: 60 };
    },

    verify({ email, code }) {
      const sent = codes.get(clean(email));
      if (!sent)
        throw new Refusal("code_expired", "This code is no longer valid. Ask for a new one.");
      if (code !== sent)
        throw new Refusal("wrong_code", "That code is not right. Check the newest email.");
      codes.delete(clean(email));
      return open(email);
    },

    /** The token before the newest still works, and gives the same successor. */
    refresh({ refreshToken }) {
      const [id, place] = refreshToken.split(".");
      const session = sessions.get(id);
      requireLive(Number(place) >= session?.place - 1 ? session : undefined);
      session.place = Number(place) + 1;
      return issueTokens(session);
    },

    signOut({ refreshToken }) {
      sessions.delete(refreshToken.split(".")[0]);
    },
  };
}
