import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiFailure, STATUS_OF_FAILURE } from "./failure.ts";

export function answerFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, retryAfterSeconds, cause } = toApiFailure(error, request);
  if (cause) request.log.error({ err: cause }, message);
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply
    .status(STATUS_OF_FAILURE[code])
    .send({ code, message, requestId: request.id, retryAfterSeconds });
}

export function answerUnknownRoute(): never {
  throw new ApiFailure("not_found", "There is no such call.");
}

function toApiFailure(error: FastifyError, request: FastifyRequest): ApiFailure {
  if (error instanceof ApiFailure) return error;

  const { statusCode = 500, validation: [fault] = [] } = error;
  if (fault) {
    // Our own messages are whole sentences. Zod's need the field's name to make sense.
    const isSentence = fault.message?.endsWith(".");
    const field = `${error.validationContext}${fault.instancePath}`;
    return new ApiFailure("invalid_request", `${isSentence ? "" : `${field}: `}${fault.message}`);
  }
  if (statusCode === 413) {
    const limitKb = request.routeOptions.bodyLimit / 1024;
    return new ApiFailure("too_large", `This call takes at most ${limitKb} KB.`);
  }
  if (statusCode === 415) {
    const [type = "application/json"] = request.routeOptions.schema?.consumes ?? [];
    return new ApiFailure("unsupported_type", `This call takes the content type ${type}.`);
  }
  if (statusCode < 500) return new ApiFailure("invalid_request", error.message);
  return new ApiFailure("internal", "The server had a problem. Try again.", { cause: error });
}
