import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { failures, noBody } from "../http/openApi.ts";
import { loadSnapshot, storeSnapshot } from "./mediaService.ts";

const MAX_SNAPSHOT_BYTES = 300 * 1024;
const JPEG = "image/jpeg";

const measurementParams = z.object({ measurementId: z.guid() });

const jpegSchema = z
  .custom<Buffer>(Buffer.isBuffer, "A snapshot must be a JPEG.")
  .meta({ type: "string", format: "binary" });

export const mediaRoutes: FastifyPluginAsyncZod = async (api) => {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(JPEG, { parseAs: "buffer" }, (_request, body, done) => done(null, body));

  api.route({
    method: "PUT",
    url: "/media/:measurementId",
    bodyLimit: MAX_SNAPSHOT_BYTES,
    schema: {
      operationId: "uploadSnapshot",
      summary: "Stores the JPEG whose SHA-256 the record names",
      consumes: [JPEG],
      params: measurementParams,
      body: jpegSchema,
      response: { 204: noBody, ...failures },
    },
    handler: async ({ userId, params, body }, reply) => {
      await storeSnapshot(api.backend, userId, params.measurementId, body);
      return reply.status(204).send();
    },
  });

  api.route({
    method: "GET",
    url: "/media/:measurementId",
    schema: {
      operationId: "downloadSnapshot",
      summary: "Gives the record's JPEG, with its SHA-256 as the ETag",
      params: measurementParams,
      response: { 200: { content: { [JPEG]: { schema: jpegSchema } } }, ...failures },
    },
    handler: async ({ userId, params }, reply) => {
      const { snapshotRef, jpeg } = await loadSnapshot(api.backend, userId, params.measurementId);
      return reply.type(JPEG).header("etag", `"${snapshotRef}"`).send(jpeg);
    },
  });
};
