import { randomUUID } from "node:crypto";
import { getAdapter } from "axios";
import { createHttp } from "@/shared/api";

export const MONTH_MS = 31 * 86_400_000;

export const newEmail = () => `${randomUUID()}@example.com`;

export const asStranger = ({ url }) => createHttp({ serverUrl: url, adapter: getAdapter("http") });

/** A session, and an `http` that sends its access token and never renews it. */
export async function signIn(server, email = newEmail()) {
  const session = await server.signIn(email);
  const send = asStranger(server);
  const Authorization = `Bearer ${session.accessToken}`;
  const http = (request) => send({ ...request, headers: { ...request.headers, Authorization } });
  return { ...session, email, http };
}

/** How a call was refused, as "404 not_found". */
export function refusalOf(call) {
  return call.then(
    () => "not refused",
    ({ response: { status, data } }) =>
      `${status} ${(Buffer.isBuffer(data) ? JSON.parse(data) : data).code}`,
  );
}

/** The record with a change, stamped `byMs` later. */
export function restamped(record, byMs, change = {}) {
  return {
    ...record,
    ...change,
    updatedAt: new Date(Date.parse(record.updatedAt) + byMs).toISOString(),
  };
}
