import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { failures } from "../../http/openApi.ts";
import { sessionSchema } from "../session/sessionSchema.ts";
import { emailAddressSchema, emailedCodeSchema } from "./emailSchemas.ts";
import { sendCode, verifyCode } from "./emailService.ts";

export const emailRoutes: FastifyPluginAsyncZod = async (api) => {
  api.route({
    method: "POST",
    url: "/auth/start",
    schema: {
      operationId: "startSignIn",
      summary: "Emails a six-digit code",
      body: z.object({ email: emailAddressSchema }),
      response: { 200: z.object({ resendAfterSeconds: z.number() }), ...failures },
    },
    handler: ({ body, ip }) => sendCode(api.backend, body.email, normalizeIP(ip)),
  });

  api.route({
    method: "POST",
    url: "/auth/verify",
    schema: {
      operationId: "verifySignIn",
      summary: "Trades an emailed code for tokens",
      body: z.object({ email: emailAddressSchema, code: emailedCodeSchema }),
      response: { 200: sessionSchema, ...failures },
    },
    handler: ({ body }) => verifyCode(api.backend, body.email, body.code),
  });
};
