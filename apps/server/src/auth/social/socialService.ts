import type { FastifyBaseLogger } from "fastify";
import { calculatePKCECodeChallenge } from "openid-client";
import type { Backend } from "../../backend.ts";
import { ApiFailure } from "../../http/failure.ts";
import { addMs, MINUTE_MS } from "../../time.ts";
import { randomSecret, type Keys } from "../keys.ts";
import { spendAllowances } from "../limits/signInLimits.ts";
import { openSession } from "../session/sessionService.ts";
import { linkIdentity } from "./identityService.ts";
import type { ProviderName, VisitChecks } from "./signInProvider.ts";
import {
  insertReturnCode,
  insertVisit,
  takeReturnCode,
  takeVisit,
  type Visit,
} from "./visitRepository.ts";

const VISIT_LIFETIME_MS = 30 * MINUTE_MS;
const RETURN_CODE_LIFETIME_MS = MINUTE_MS;
const SIGN_IN_EXPIRED = "This sign-in has expired. Start again from the app.";

// The standard's word for a person's "no", and Apple's.
const CANCEL_ERRORS = ["access_denied", "user_cancelled_authorize"];

type Outcome = { code: string } | { error: "cancelled" | "unverified_email" | "unavailable" };

/** Where to send the browser: to the provider or, if that fails, back to the app with an error. */
export async function beginVisit(
  backend: Backend,
  visit: Visit,
  ip: string,
  log: FastifyBaseLogger,
): Promise<string> {
  const { db, keys, appLinks, now } = backend;
  if (!appLinks.includes(visit.returnTo)) {
    throw new ApiFailure("invalid_request", "returnTo is not one of this server's app links.");
  }

  try {
    await spendAllowances(backend, [["visitsPerIp", ip]]);
    const state = randomSecret();
    await insertVisit(db, keys.hash("state", state), visit, addMs(now(), VISIT_LIFETIME_MS));
    return await providerOf(backend, visit).signInPage(checksOf(keys, state));
  } catch (err) {
    log.error({ err }, "A provider's sign-in could not begin");
    return appLink(visit, { error: "unavailable" });
  }
}

/** Takes the provider's answer and gives the app link to send the browser to. */
export async function endVisit(
  backend: Backend,
  provider: ProviderName,
  answer: { state: string } & Record<string, string>,
  log: FastifyBaseLogger,
): Promise<string> {
  const { db, keys, now } = backend;
  const visit = await takeVisit(db, keys.hash("state", answer.state), now());
  if (visit?.provider !== provider) throw new ApiFailure("code_expired", SIGN_IN_EXPIRED);
  if (CANCEL_ERRORS.includes(answer.error ?? "")) return appLink(visit, { error: "cancelled" });

  try {
    const checks = checksOf(keys, answer.state);
    const identity = await providerOf(backend, visit).identify(answer, checks);
    const userId = await linkIdentity(backend, provider, identity);
    if (!userId) return appLink(visit, { error: "unverified_email" });

    const code = randomSecret();
    const expiresAt = addMs(now(), RETURN_CODE_LIFETIME_MS);
    await insertReturnCode(db, keys.hash("return code", code), { ...visit, userId }, expiresAt);
    return appLink(visit, { code });
  } catch (err) {
    log.error({ err }, "A provider's sign-in could not finish");
    return appLink(visit, { error: "unavailable" });
  }
}

/** Signs in the app that began the visit. Another app that caught the link lacks the verifier. */
export async function redeemReturnCode(backend: Backend, code: string, codeVerifier: string) {
  const { db, keys, now } = backend;
  const returnCode = await takeReturnCode(db, keys.hash("return code", code), now());
  if (returnCode?.codeChallenge !== (await calculatePKCECodeChallenge(codeVerifier))) {
    throw new ApiFailure("code_expired", SIGN_IN_EXPIRED);
  }
  return openSession(backend, returnCode.userId);
}

function providerOf({ providers }: Backend, visit: Visit) {
  const provider = providers.get(visit.provider);
  if (!provider) throw new Error(`This server has no settings for ${visit.provider}.`);
  return provider;
}

// Derived from the state, so that the database holds neither of the other two.
function checksOf(keys: Keys, state: string): VisitChecks {
  return { state, nonce: keys.hash("nonce", state), codeVerifier: keys.hash("verifier", state) };
}

function appLink({ returnTo }: Visit, outcome: Outcome): string {
  return `${returnTo}?${new URLSearchParams(outcome)}`;
}
