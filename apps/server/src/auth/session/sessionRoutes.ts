import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { failures, noBody } from "../../http/openApi.ts";
import { sessionSchema } from "./sessionSchema.ts";
import { closeSession, renewSession } from "./sessionService.ts";

const refreshTokenBody = z.object({ refreshToken: z.string() });

export const sessionRoutes: FastifyPluginAsyncZod = async (api) => {
  api.route({
    method: "POST",
    url: "/auth/refresh",
    schema: {
      operationId: "refreshSession",
      summary: "Trades a refresh token for new tokens",
      body: refreshTokenBody,
      response: { 200: sessionSchema, ...failures },
    },
    handler: ({ body }) => renewSession(api.backend, body.refreshToken),
  });

  api.route({
    method: "POST",
    url: "/auth/sign-out",
    schema: {
      operationId: "signOut",
      summary: "Revokes a refresh token and its access tokens",
      body: refreshTokenBody,
      response: { 204: noBody, ...failures },
    },
    handler: async ({ body }, reply) => {
      await closeSession(api.backend, body.refreshToken);
      return reply.status(204).send();
    },
  });
};
