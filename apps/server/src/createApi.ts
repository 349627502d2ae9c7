import { randomUUID } from "node:crypto";
import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { accountRoutes } from "./account/accountRoutes.ts";
import { emailRoutes } from "./auth/email/emailRoutes.ts";
import { sessionRoutes } from "./auth/session/sessionRoutes.ts";
import { socialRoutes } from "./auth/social/socialRoutes.ts";
import { healthRoutes } from "./health/healthRoutes.ts";
import { answerFailure, answerUnknownRoute } from "./http/failureAnswers.ts";
import { hangUpWhenClosing } from "./http/hangUpWhenClosing.ts";
import { limitRequestRate } from "./http/limitRequestRate.ts";
import { logSerializers } from "./http/logSerializers.ts";
import { describeRoutes } from "./http/openApi.ts";
import { parseJsonBody } from "./http/parseJsonBody.ts";
import { requireSignIn } from "./http/requireSignIn.ts";
import { mediaRoutes } from "./media/mediaRoutes.ts";
import type { Settings } from "./settings.ts";
import { syncRoutes } from "./sync/syncRoutes.ts";
import { MINUTE_MS } from "./time.ts";

const MAX_BODY_BYTES = 16 * 1024;

type ApiSettings = Pick<Settings, "LOG_LEVEL" | "TRUSTED_PROXIES" | "REQUESTS_PER_MINUTE">;

/** The HTTP side. It can describe itself as it is; to answer, it needs a `backend` decoration. */
export function createApi(settings: ApiSettings): FastifyInstance {
  const api = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: logSerializers },
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 5 * MINUTE_MS,
    frameworkErrors: answerFailure,
    return503OnClosing: false,
  });

  // Many clients name a content type on every call, also with no body.
  api.addHttpMethod("DELETE", { hasBody: false, overrideExisting: true });
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(
    "application/json",
    { parseAs: "buffer" },
    async (_: unknown, body: Buffer) => parseJsonBody(body),
  );
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerFailure);
  api.setNotFoundHandler(answerUnknownRoute);
  api.addHook("onRequest", async (request, reply) => {
    reply.headers({ "x-request-id": request.id, "cache-control": "no-store" });
  });
  hangUpWhenClosing(api);
  describeRoutes(api);
  limitRequestRate(api, settings.REQUESTS_PER_MINUTE);

  api.register(healthRoutes).register(emailRoutes).register(socialRoutes).register(sessionRoutes);
  api.register(async (signedIn) => {
    requireSignIn(signedIn);
    signedIn.register(syncRoutes).register(mediaRoutes).register(accountRoutes);
  });
  return api;
}
