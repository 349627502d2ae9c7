import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { ApiFailure } from "../http/failure.ts";
import { failures } from "../http/openApi.ts";

export const healthRoutes: FastifyPluginAsyncZod = async (api) => {
  api.route({
    method: "GET",
    url: "/health",
    schema: {
      operationId: "checkHealth",
      summary: "Answers 200 when the database does",
      response: { 200: z.object({ ok: z.boolean() }), ...failures },
    },
    handler: async () => {
      await api.backend.db.query("SELECT 1").catch((cause: unknown) => {
        throw new ApiFailure("unavailable", "The database does not answer.", { cause });
      });
      return { ok: true };
    },
  });
};
