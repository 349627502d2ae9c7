import { findUser, isUserDeleted } from "../../account/accountRepository.ts";
import { accountDeleted } from "../../account/accountDeleted.ts";
import type { Backend } from "../../backend.ts";
import type { Queryable } from "../../database/transaction.ts";
import { ApiFailure } from "../../http/failure.ts";
import { addMs, DAY_MS } from "../../time.ts";
import { deleteSession, insertSession, rotateSession, sessionExists } from "./sessionRepository.ts";
import type { Session } from "./sessionSchema.ts";
import {
  firstRefreshToken,
  hashRefreshToken,
  nextRefreshToken,
  readAccessToken,
  signAccessToken,
  userIdOfRefreshToken,
  type Caller,
} from "./tokens.ts";

const UNUSED_SESSION_LIFETIME_MS = 365 * DAY_MS;

export async function openSession(backend: Backend, userId: string): Promise<Session> {
  const { db, keys, now } = backend;
  const refreshToken = firstRefreshToken(userId);
  const caller = await insertSession(db, {
    userId,
    tokenHash: hashRefreshToken(keys, refreshToken),
    expiresAt: addMs(now(), UNUSED_SESSION_LIFETIME_MS),
  });
  if (!caller) throw accountDeleted();
  return describeSession(backend, caller, refreshToken);
}

export async function renewSession(backend: Backend, refreshToken: string): Promise<Session> {
  const { db, keys, now } = backend;
  const nextToken = nextRefreshToken(keys, refreshToken);
  const caller = await rotateSession(db, {
    tokenHash: hashRefreshToken(keys, refreshToken),
    nextTokenHash: hashRefreshToken(keys, nextToken),
    now: now(),
    expiresAt: addMs(now(), UNUSED_SESSION_LIFETIME_MS),
  });
  if (!caller) throw await whyNoSession(db, userIdOfRefreshToken(refreshToken));
  return describeSession(backend, caller, nextToken);
}

export function closeSession({ db, keys }: Backend, refreshToken: string): Promise<void> {
  return deleteSession(db, hashRefreshToken(keys, refreshToken));
}

/** The user behind an access token. It asks the database, so a sign-out or deletion acts at once. */
export async function identifyCaller({ db, keys, now }: Backend, accessToken: string) {
  const caller = await readAccessToken(keys, accessToken, now());
  if (caller && (await sessionExists(db, caller.sessionId))) return caller.userId;
  throw await whyNoSession(db, caller?.userId);
}

async function describeSession({ db, keys, now }: Backend, caller: Caller, refreshToken: string) {
  const user = await findUser(db, caller.userId);
  if (!user) throw accountDeleted();
  return { accessToken: await signAccessToken(keys, caller, now()), refreshToken, user };
}

async function whyNoSession(db: Queryable, userId: string | undefined): Promise<ApiFailure> {
  if (userId && (await isUserDeleted(db, userId))) return accountDeleted();
  return new ApiFailure("unauthorized", "Sign in to continue.");
}
