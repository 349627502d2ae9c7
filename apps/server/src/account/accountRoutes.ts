import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { failures, noBody } from "../http/openApi.ts";
import { defaultsSchema } from "./accountSchemas.ts";
import { deleteAccount, saveDefaults } from "./accountService.ts";

export const accountRoutes: FastifyPluginAsyncZod = async (api) => {
  api.route({
    method: "PUT",
    url: "/account/defaults",
    schema: {
      operationId: "saveDefaults",
      summary: "Stores the user's defaults if they are newer, and answers with the winner",
      body: defaultsSchema,
      response: { 200: defaultsSchema, ...failures },
    },
    handler: ({ userId, body }) => saveDefaults(api.backend, userId, body),
  });

  api.route({
    method: "DELETE",
    url: "/account",
    schema: {
      operationId: "deleteAccount",
      summary: "Deletes the account with its records, snapshots and tokens",
      response: { 204: noBody, ...failures },
    },
    handler: async ({ userId, log }, reply) => {
      await deleteAccount(api.backend, userId, log);
      return reply.status(204).send();
    },
  });
};
