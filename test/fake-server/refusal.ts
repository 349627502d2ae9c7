import { STATUS_OF_FAILURE } from "../../apps/server/src/http/failure.ts";

/** Thrown by a route to answer in the server's one error shape. */
export class Refusal {
  constructor(code, message, extra = {}) {
    this.status = STATUS_OF_FAILURE[code];
    this.json = { code, message, requestId: "fake", ...extra };
  }
}
