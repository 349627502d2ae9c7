import { randomInt } from "node:crypto";
import { findOrCreateUser } from "../../account/accountRepository.ts";
import type { Backend } from "../../backend.ts";
import { ApiFailure } from "../../http/failure.ts";
import { addMs, MINUTE_MS, SECOND_MS } from "../../time.ts";
import {
  refundAllowances,
  SIGN_IN_LIMITS,
  spendAllowances,
  type Allowance,
} from "../limits/signInLimits.ts";
import { openSession } from "../session/sessionService.ts";
import { codeEmail } from "./codeEmail.ts";
import { replaceCode, spendTry, takeCode } from "./emailCodeRepository.ts";
import { sixDigits } from "./emailSchemas.ts";
import { isAddressRefused } from "./mailer.ts";

const CODE_LIFETIME_MINUTES = 10;
const TRIES_PER_CODE = 5;

/** Emails a new code. It never looks for an account, so known and unknown emails answer alike. */
export async function sendCode(backend: Backend, email: string, ip: string) {
  const { db, keys, mailer, now } = backend;
  const emailAllowances: Allowance[] = [
    ["codesPerEmail", email],
    ["resend", email],
  ];
  const allowances: Allowance[] = [...emailAllowances, ["codesPerIp", ip]];
  await spendAllowances(backend, allowances);

  const code = sixDigits(randomInt(1_000_000));
  try {
    await mailer.sendMail({ to: email, ...codeEmail(code, CODE_LIFETIME_MINUTES) });
  } catch (cause) {
    // Nothing was sent, so Retry must work at once and an earlier code must stay valid.
    if (isAddressRefused(cause)) {
      await refundAllowances(backend, emailAllowances);
      throw new ApiFailure("invalid_request", "No email can be sent to that address.", { cause });
    }
    await refundAllowances(backend, allowances);
    throw new ApiFailure("unavailable", "Sign-in is unavailable: the email could not be sent.", {
      cause,
    });
  }

  const expiresAt = addMs(now(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  await replaceCode(db, email, keys.hash("email code", email, code), expiresAt);
  return { resendAfterSeconds: SIGN_IN_LIMITS.resend.windowMs / SECOND_MS };
}

/** Signs in with an emailed code. The first sign-in creates the account. */
export async function verifyCode(backend: Backend, email: string, code: string) {
  const { db, keys, now } = backend;
  if (!(await spendTry(db, email, TRIES_PER_CODE, now()))) {
    throw new ApiFailure("code_expired", "This code is no longer valid. Ask for a new one.");
  }

  // A try counts as wrong until it proves right, so that parallel guesses cannot pass the limit.
  const wrongCodes: Allowance[] = [["wrongCodes", email]];
  await spendAllowances(backend, wrongCodes);
  if (!(await takeCode(db, email, keys.hash("email code", email, code)))) {
    throw new ApiFailure("wrong_code", "That code is not right. Check the newest email.");
  }
  await refundAllowances(backend, wrongCodes);

  return openSession(backend, await findOrCreateUser(db, email, now()));
}
