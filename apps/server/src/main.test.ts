import { once } from "node:events";
import { request } from "node:http";
import { afterAll, expect, test, vi } from "vitest";
import { startServerProcess } from "../../../test/support/real-server/serverProcess.ts";
import { startRealServer } from "../../../test/support/realServer.ts";
import { call, newPhone, phoneWith } from "../test/phone.ts";
import { anEmail, aPallet } from "../test/samples.ts";

const server = await startRealServer();
const phone = await newPhone(server);
const processes = [];
afterAll(() => Promise.all(processes.map((each) => each.stop())).then(server.close));

async function startProcess(settings, command) {
  const started = await startServerProcess({ ...server.settings, ...settings }, command);
  processes.push(started);
  return started;
}

const isListening = (target) =>
  call(target, "GET /health").then(
    () => true,
    () => false,
  );

test.concurrent("a weak setting stops the server with one line that names it", async () => {
  await expect(startProcess({ TOKEN_SECRET: "secret" })).rejects.toThrow(
    /^TOKEN_SECRET must [^\n]+$/,
  );
});

test.concurrent("SIGTERM to npm start stops the server cleanly", async () => {
  const command = ["npm", "start", "-w", "apps/server"];
  const started = await startProcess({}, command);

  expect([await started.stop("SIGTERM"), await isListening(started)]).toEqual([0, false]);
});

test.concurrent("a push under way at SIGTERM is still answered", async () => {
  const stopping = await startProcess();
  const push = request(`${stopping.url}/sync/push`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${phone.accessToken}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(push, "continue");
  stopping.stop("SIGTERM");
  await vi.waitUntil(async () => !(await isListening(stopping)), 30_000);

  const [answer] = await once(push.end(JSON.stringify([aPallet()])), "response");

  expect(answer.resume().statusCode).toBe(200);
});

test.concurrent("the log names each request, but holds no code, token or email", async () => {
  const logging = await startProcess();
  const email = anEmail();
  await call(logging, "POST /auth/start", { email });
  const code = await server.lastCode(email);
  const { body: session } = await call(logging, "POST /auth/verify", { email, code });
  await phoneWith(logging, session).pull();
  await call(logging, "POST /auth/refresh", { refreshToken: session.refreshToken });
  await call(logging, "GET /auth/google/callback?code=in-a-query&state=in-a-query");
  const { body: failure } = await call(logging, "GET /mistyped?code=in-a-query");
  await logging.stop();

  const wanted = [`\\b${code}\\b`, email, session.accessToken, session.refreshToken, "in-a-query"];
  const log = logging.log.join("\n").replaceAll(/"(pid|responseTime)":[\d.]+/g, "");
  const found = log.match(new RegExp([...wanted, failure.requestId].join("|"), "g"));

  expect(new Set(found)).toEqual(new Set([failure.requestId]));
});
