import type { FastifyInstance } from "fastify";
import { identifyCaller } from "../auth/session/sessionService.ts";

declare module "fastify" {
  interface FastifyRequest {
    /** The caller, by the access token. Set on the routes behind `requireSignIn`. */
    userId: string;
  }
}

/** Makes every route in this scope take an access token, before its body is read. */
export function requireSignIn(scope: FastifyInstance): void {
  scope.decorateRequest("userId", "");
  scope.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook("onRequest", async (request) => {
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? "";
    request.userId = await identifyCaller(scope.backend, accessToken);
  });
}
