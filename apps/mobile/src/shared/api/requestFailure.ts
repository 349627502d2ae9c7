import { isAxiosError, isCancel, type AxiosResponse } from "axios";
import { z } from "zod";
import { ApiFailureCode } from "./generated/client";

const refusalSchema = z.object({
  code: z.enum(ApiFailureCode).catch("internal"),
  message: z.string(),
  requestId: z.string(),
  retryAfterSeconds: z.number().optional(),
});

type Refusal = z.infer<typeof refusalSchema>;

/** Why a request failed. Its `message` is fit to show. */
export type RequestFailure =
  | ({ kind: "refused" } & Refusal)
  | { kind: "unreachable" | "signedOut" | "accountDeleted" | "unexpected"; message: string };

/** The person has signed out, or the server no longer takes the refresh token. */
export class SignInEnded extends Error {}

export function failureOf(error: unknown): RequestFailure {
  // A request is cancelled only when its sign-in ends or the signed-in screens close.
  if (error instanceof SignInEnded || isCancel(error)) {
    return { kind: "signedOut", message: "Sign in to continue." };
  }
  if (!isAxiosError(error)) {
    return { kind: "unexpected", message: "Something went wrong on this phone." };
  }

  const refusal = error.response && readRefusal(error.response);
  if (!refusal) {
    return { kind: "unreachable", message: "The server cannot be reached. Check your connection." };
  }
  return refusal.code === "account_deleted"
    ? { kind: "accountDeleted", message: refusal.message }
    : { kind: "refused", ...refusal };
}

export function wasRefusedAs(code: ApiFailureCode, error: unknown): boolean {
  const failure = failureOf(error);
  return failure.kind === "refused" && failure.code === code;
}

/** Only our server's own body counts: a proxy's bare 401 or 410 must not sign out or wipe. */
function readRefusal({ config, data }: AxiosResponse): Refusal | undefined {
  try {
    const isBytes = config.responseType === "arraybuffer";
    return refusalSchema.parse(isBytes ? JSON.parse(new TextDecoder().decode(data)) : data);
  } catch {
    return undefined;
  }
}
