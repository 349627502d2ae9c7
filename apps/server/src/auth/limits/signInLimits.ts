import type { Backend } from "../../backend.ts";
import { inTransaction } from "../../database/transaction.ts";
import { ApiFailure } from "../../http/failure.ts";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../time.ts";
import { lowerCounter, raiseCounter } from "./counterRepository.ts";

/** Counted in PostgreSQL, so that they hold across processes. A window opens at its first use. */
export const SIGN_IN_LIMITS = {
  resend: { max: 1, windowMs: MINUTE_MS, reason: "A code was just sent." },
  codesPerEmail: { max: 5, windowMs: HOUR_MS, reason: "Too many codes were sent to this email." },
  codesPerIp: { max: 300, windowMs: HOUR_MS, reason: "This network asked for too many codes." },
  wrongCodes: { max: 20, windowMs: DAY_MS, reason: "Too many wrong codes were entered." },
  visitsPerIp: { max: 3000, windowMs: HOUR_MS, reason: "This network began too many sign-ins." },
};

/** A limit, and the email or IP address that it is counted for. */
export type Allowance = [limit: keyof typeof SIGN_IN_LIMITS, subject: string];

/** Spends one use of each allowance, or refuses and spends none. */
export async function spendAllowances({ db, keys, now }: Backend, allowances: Allowance[]) {
  const time = now();
  await inTransaction(db, async (tx) => {
    for (const [limit, subject] of allowances) {
      const { max, windowMs, reason } = SIGN_IN_LIMITS[limit];
      const key = keys.hash(limit, subject);
      const { uses, expiresAt } = await raiseCounter(tx, key, time, addMs(time, windowMs));
      if (uses > max) throw tooMany(reason, expiresAt.getTime() - time.getTime());
    }
  });
}

export async function refundAllowances({ db, keys }: Backend, allowances: Allowance[]) {
  for (const [limit, subject] of allowances) await lowerCounter(db, keys.hash(limit, subject));
}

function tooMany(reason: string, waitMs: number): ApiFailure {
  return new ApiFailure("too_many_requests", `${reason} Try again in ${describeWait(waitMs)}.`, {
    retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
  });
}

function describeWait(waitMs: number): string {
  if (waitMs > HOUR_MS) return `${Math.ceil(waitMs / HOUR_MS)} hours`;
  return waitMs > MINUTE_MS ? `${Math.ceil(waitMs / MINUTE_MS)} minutes` : "a minute";
}
