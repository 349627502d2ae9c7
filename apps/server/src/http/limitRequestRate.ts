import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";
import { MINUTE_MS, SECOND_MS } from "../time.ts";
import { ApiFailure } from "./failure.ts";

/** A brake on runaway clients, counted in this process: by account, or else by address. */
export function limitRequestRate(api: FastifyInstance, requestsPerMinute: number): void {
  api.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.userId || normalizeIP(request.ip),
    errorResponseBuilder: (_request, { after, ttl }) =>
      new ApiFailure("too_many_requests", `Too many requests. Try again in ${after}.`, {
        retryAfterSeconds: Math.ceil(ttl / SECOND_MS),
      }),
  });
}
