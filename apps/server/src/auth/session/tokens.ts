import { jwtVerify, SignJWT } from "jose";
import { z } from "zod";
import { addMs, MINUTE_MS } from "../../time.ts";
import { randomSecret, type Keys } from "../keys.ts";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

/** A user on one phone. */
export interface Caller {
  userId: string;
  sessionId: string;
}

export function signAccessToken(keys: Keys, { userId, sessionId }: Caller, now: Date) {
  return new SignJWT({ sub: userId, sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setExpirationTime(addMs(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(keys.accessTokenKey);
}

/** Who an access token was given to, or null if it is forged or has expired. */
export function readAccessToken(keys: Keys, token: string, now: Date): Promise<Caller | null> {
  return jwtVerify<{ sub: string; sid: string }>(token, keys.accessTokenKey, {
    algorithms: ["HS256"],
    currentDate: now,
  }).then(
    ({ payload }) => ({ userId: payload.sub, sessionId: payload.sid }),
    () => null,
  );
}

/** A refresh token starts with its user's id, which outlives the sessions of a deleted account. */
export function firstRefreshToken(userId: string): string {
  return `${userId}.${randomSecret()}`;
}

/** Derived, not random: a repeated refresh gets the same token, though only hashes are stored. */
export function nextRefreshToken(keys: Keys, token: string): string {
  return `${userIdOfRefreshToken(token)}.${keys.hash("next refresh token", token)}`;
}

export function userIdOfRefreshToken(token: string): string | undefined {
  return z.guid().safeParse(token.split(".")[0]).data;
}

export function hashRefreshToken(keys: Keys, token: string): string {
  return keys.hash("refresh token", token);
}
