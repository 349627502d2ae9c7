import type { FastifyInstance } from "fastify";
import { SECOND_MS } from "../time.ts";

const GRACE_MS = 8 * SECOND_MS;
const IDLE_CHECK_MS = 50;

/**
 * Closing drops only the connections that are idle at that moment. This drops the others as
 * their requests finish, and after a grace time those of phones that lost signal halfway.
 */
export function hangUpWhenClosing(api: FastifyInstance): void {
  api.addHook("preClose", async () => {
    const idleCheck = setInterval(() => api.server.closeIdleConnections(), IDLE_CHECK_MS);
    const deadline = setTimeout(() => api.server.closeAllConnections(), GRACE_MS);
    api.server.once("close", () => {
      clearInterval(idleCheck);
      clearTimeout(deadline);
    });
  });
}
