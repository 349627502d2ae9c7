import compress from "@fastify/compress";
import type { FastifyPluginAsync } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { failures } from "../http/openApi.ts";
import { pullRecords } from "./pullService.ts";
import { pushRecords } from "./pushService.ts";
import {
  pullAnswerSchema,
  pullQuerySchema,
  pushAnswerSchema,
  pushBodySchema,
  pushEnvelopeSchema,
  type PullQuery,
} from "./syncSchemas.ts";

const MAX_PUSH_BYTES = 4 * 1024 * 1024;
// On a page of records, this takes half the default level's time for 4% more bytes.
const GZIP_LEVEL = 3;

export const syncRoutes: FastifyPluginAsync = async (api) => {
  await api.register(compress, {
    encodings: ["gzip"],
    zlibOptions: { level: GZIP_LEVEL },
    globalDecompression: false,
  });

  api.route<{ Body: unknown[] }>({
    method: "POST",
    url: "/sync/push",
    bodyLimit: MAX_PUSH_BYTES,
    schema: {
      operationId: "pushRecords",
      summary: "Stores changed records, and answers ok or refused for each",
      body: pushBodySchema,
      response: { 200: pushAnswerSchema, ...failures },
    },
    validatorCompiler: (route) => validatorCompiler({ ...route, schema: pushEnvelopeSchema }),
    handler: ({ userId, body }) => pushRecords(api.backend, userId, body),
  });

  api.route<{ Querystring: PullQuery }>({
    method: "GET",
    url: "/sync/pull",
    schema: {
      operationId: "pullRecords",
      summary: "Gives a page of the records changed since a cursor",
      querystring: pullQuerySchema,
      response: { 200: pullAnswerSchema, ...failures },
    },
    handler: ({ userId, query }, reply) => {
      reply.type("application/json");
      return pullRecords(api.backend, userId, query);
    },
  });
};
