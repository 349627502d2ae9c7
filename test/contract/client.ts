import { randomUUID } from "node:crypto";
import { getAdapter } from "axios";
import { createHttp, pullRecords, pushRecords } from "@/shared/api";
import { measurementOf } from "../../dev/sampleMeasurements.ts";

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

/** A session whose account holds one record, with the cursor of a pull that has brought it. */
export async function withOneRecord(server) {
  const session = await signIn(server);
  const record = measurementOf();
  await pushRecords([record], session.http);
  return { ...session, record, since: (await pullRecords({}, session.http)).cursor };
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
