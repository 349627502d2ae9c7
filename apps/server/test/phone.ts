import type { RealServer } from "../../../test/support/realServer.ts";
import { findOrCreateUser } from "../src/account/accountRepository.ts";
import type { Session } from "../src/auth/session/sessionSchema.ts";
import { openSession } from "../src/auth/session/sessionService.ts";
import type { PullAnswer } from "../src/sync/syncSchemas.ts";
import { anEmail, aPallet, aSnapshot } from "./samples.ts";

/** One HTTP call, such as `call(server, "POST /auth/start", { email })`. Bytes go as a JPEG. */
export async function call(
  server: { url: string },
  route: string,
  body?: unknown,
  headers: Record<string, string> = {},
) {
  const [method, path] = route.split(" ");
  const type = Buffer.isBuffer(body) ? "image/jpeg" : "application/json";
  const answer = await fetch(`${server.url}${path}`, {
    method,
    redirect: "manual",
    headers: { ...(body !== undefined && { "content-type": type }), ...headers },
    body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
  });
  const bytes = Buffer.from(await answer.arrayBuffer());
  const isJson = answer.headers.get("content-type")?.includes("json");
  return {
    status: answer.status,
    headers: Object.fromEntries(answer.headers),
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

/** The calls of a phone that holds this session. */
export function phoneWith(server: { url: string }, session: Session) {
  const send = (route: string, body?: unknown, headers?: Record<string, string>) =>
    call(server, route, body, { authorization: `Bearer ${session.accessToken}`, ...headers });
  const push = (...records: unknown[]) => send("POST /sync/push", records);

  return {
    ...session,
    send,
    push,
    async pull(query: Record<string, string> = {}): Promise<PullAnswer> {
      const { status, body } = await send(`GET /sync/pull?${new URLSearchParams(query)}`);
      if (status !== 200) throw new Error(`The pull answered ${status}.`);
      return body;
    },
    /** Syncs a new record and its snapshot. */
    async scan() {
      const { jpeg, snapshotRef } = aSnapshot();
      const record = aPallet({ snapshotRef });
      await push(record);
      await send(`PUT /media/${record.id}`, jpeg);
      return { record, jpeg };
    },
  };
}

/** A signed-in phone, without the wait for an email. Give an email again for a second phone. */
export async function newPhone(server: RealServer, email = anEmail()) {
  const userId = await findOrCreateUser(server.db, email, server.backend.now());
  return phoneWith(server, await openSession(server.backend, userId));
}
