import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import { z } from "zod";
import { failureSchema } from "./failure.ts";

/** The schema of an answer without a body. */
export const noBody = z.undefined();

/** Every route lists these beside its own answer. */
export const failures = { default: failureSchema };

/** Collects the routes' zod schemas, so that `api.swagger()` gives the OpenAPI document. */
export function describeRoutes(api: FastifyInstance): void {
  api.register(swagger, {
    openapi: {
      openapi: "3.0.3",
      info: { title: "Cubeslip API", version: "1.0.0" },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}
