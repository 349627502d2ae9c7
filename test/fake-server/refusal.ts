const STATUS_OF_CODE = {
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

/** Thrown by a route to answer in the server's one error shape. */
export class Refusal {
  constructor(code, message, extra = {}) {
    this.status = STATUS_OF_CODE[code];
    this.json = { code, message, requestId: "fake", ...extra };
  }
}
