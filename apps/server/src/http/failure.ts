import { z } from "zod";

const failureCodeSchema = z.enum([
  "invalid_request",
  "wrong_code",
  "code_expired",
  "unauthorized",
  "not_found",
  "snapshot_mismatch",
  "account_deleted",
  "too_large",
  "unsupported_type",
  "too_many_requests",
  "internal",
  "unavailable",
]);

type FailureCode = z.infer<typeof failureCodeSchema>;

export const STATUS_OF_FAILURE: Record<FailureCode, number> = {
  invalid_request: 400,
  wrong_code: 400,
  code_expired: 400,
  unauthorized: 401,
  not_found: 404,
  snapshot_mismatch: 409,
  account_deleted: 410,
  too_large: 413,
  unsupported_type: 415,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
};

/** The body of every answer with a status of 400 or more. */
export const failureSchema = z
  .object({
    code: failureCodeSchema,
    message: z.string(),
    requestId: z.string(),
    retryAfterSeconds: z.number().optional(),
  })
  .meta({ id: "ApiFailure" });

/** A failure that the caller is told about. Its message is fit to show to a person. */
export class ApiFailure extends Error {
  readonly code: FailureCode;
  readonly retryAfterSeconds?: number;

  constructor(
    code: FailureCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
