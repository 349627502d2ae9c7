import type { FastifyError, FastifyRequest } from "fastify";

/**
 * Logs name the fields that they keep, since the others can hold codes and tokens: a provider's
 * answer is in the query string, and library errors carry the values that they failed on.
 */
export const logSerializers = {
  req: ({ method, routeOptions, ip }: FastifyRequest) => ({ method, route: routeOptions.url, ip }),
  err: ({ name, code, message, stack = "" }: FastifyError) => ({
    type: name,
    code,
    message,
    stack,
  }),
};
