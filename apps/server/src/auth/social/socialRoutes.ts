import formBody from "@fastify/formbody";
import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { failures, noBody } from "../../http/openApi.ts";
import { sessionSchema } from "../session/sessionSchema.ts";
import { providerNameSchema } from "./signInProvider.ts";
import { beginVisit, endVisit, redeemReturnCode } from "./socialService.ts";

const providerParams = z.object({ provider: providerNameSchema });
const providerAnswer = z.object({ state: z.string() }).catchall(z.string());
const redirection = { 303: noBody, ...failures };

export const socialRoutes: FastifyPluginAsyncZod = async (api) => {
  await api.register(formBody);

  api.route({
    method: "GET",
    url: "/auth/providers",
    schema: {
      operationId: "listProviders",
      summary: "Lists the sign-in providers that this server has settings for",
      response: { 200: z.object({ providers: z.array(providerNameSchema) }), ...failures },
    },
    handler: async () => ({ providers: [...api.backend.providers.keys()] }),
  });

  api.route({
    method: "GET",
    url: "/auth/:provider/start",
    schema: {
      operationId: "visitProvider",
      summary: "Opened in the system browser; leads to the provider's sign-in page",
      params: providerParams,
      querystring: z.object({
        codeChallenge: z.string().regex(/^[\w-]{43}$/),
        returnTo: z.string(),
      }),
      response: redirection,
    },
    handler: async ({ params, query, ip, log }, reply) => {
      const visit = { ...params, ...query };
      return reply.redirect(await beginVisit(api.backend, visit, normalizeIP(ip), log), 303);
    },
  });

  api.route({
    method: "GET",
    url: "/auth/:provider/callback",
    schema: {
      operationId: "returnFromProvider",
      summary: "Takes Google's answer; leads to the app link",
      params: providerParams,
      querystring: providerAnswer,
      response: redirection,
    },
    handler: async ({ params, query, log }, reply) =>
      reply.redirect(await endVisit(api.backend, params.provider, query, log), 303),
  });

  api.route({
    method: "POST",
    url: "/auth/:provider/callback",
    schema: {
      operationId: "returnFromProviderByPost",
      summary: "Takes Apple's posted answer; leads to the app link",
      consumes: ["application/x-www-form-urlencoded"],
      params: providerParams,
      body: providerAnswer,
      response: redirection,
    },
    handler: async ({ params, body, log }, reply) =>
      reply.redirect(await endVisit(api.backend, params.provider, body, log), 303),
  });

  api.route({
    method: "POST",
    url: "/auth/redeem",
    schema: {
      operationId: "redeemSignIn",
      summary: "Trades an app link's code and the app's PKCE verifier for tokens",
      body: z.object({ code: z.string(), codeVerifier: z.string().min(43).max(128) }),
      response: { 200: sessionSchema, ...failures },
    },
    handler: ({ body }) => redeemReturnCode(api.backend, body.code, body.codeVerifier),
  });
};
