import { execFile } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { request } from "node:http";
import { join, relative } from "node:path";
import { promisify } from "node:util";
import { bundledClassTable } from "@cubeslip/freight";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { startServerProcess } from "../../../test/support/real-server/serverProcess.ts";
import { createSurroundings } from "../../../test/support/real-server/surroundings.ts";
import { spawnRealServer } from "../../../test/support/realServer.ts";
import { call, phoneWith } from "../test/phone.ts";
import { anEmail, aPallet } from "../test/samples.ts";
import { readSettings } from "./settings.ts";
import { startServer } from "./startServer.ts";

const server = await spawnRealServer();
afterAll(server.close);
const phone = phoneWith(server, await server.signIn(anEmail()));

const isListening = (target) =>
  call(target, "GET /health").then(
    () => true,
    () => false,
  );

const runCommand = (name, ...args) =>
  promisify(execFile)("npm", ["run", name, "-w", "apps/server", "--", ...args], {
    env: { ...process.env, DATABASE_URL: server.settings.DATABASE_URL },
  });

test("a weak setting stops the server with one line that names it", async () => {
  await expect(server.startProcess({ TOKEN_SECRET: "secret" })).rejects.toThrow(
    /^TOKEN_SECRET must [^\n]+$/,
  );
});

test("SIGTERM to npm start stops the server cleanly", async () => {
  const command = ["npm", "start", "-w", "apps/server"];
  const started = await startServerProcess(server.settings, command);

  expect([await started.stop("SIGTERM"), await isListening(started)]).toEqual([0, false]);
});

test("a push under way at SIGTERM is still answered", async () => {
  const stopping = await server.startProcess();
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

test("several servers can start and migrate one empty database at once", async () => {
  const surroundings = await createSurroundings();
  onTestFinished(surroundings.close);
  const start = () => startServer(readSettings(surroundings.settings), () => new Date());

  const servers = await Promise.all(Array.from({ length: 4 }, start));
  const answers = await Promise.all(servers.map((each) => call(each, "GET /health")));
  await Promise.all(servers.map((each) => each.stop()));

  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

test("sign-in limits hold across processes", async () => {
  const other = await startServer(readSettings(server.settings), () => new Date());
  onTestFinished(other.stop);
  const email = anEmail();
  await call(server, "POST /auth/start", { email });

  expect((await call(other, "POST /auth/start", { email })).status).toBe(429);
});

test("the log names each request, but holds no code, token or email", async () => {
  const logging = await server.startProcess();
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
  const log = logging.log.join("\n").replaceAll(/"pid":\d+/g, "");
  const found = log.match(new RegExp([...wanted, failure.requestId].join("|"), "g"));

  expect(new Set(found)).toEqual(new Set([failure.requestId]));
});

test("a table that the operator publishes from a file reaches phones without a restart", async () => {
  const table = { ...bundledClassTable, version: "2027-02-01" };
  const path = join(server.mediaDir, "table.json");
  await writeFile(path, JSON.stringify(table));

  await runCommand("publish-class-table", relative(process.cwd(), path));

  expect((await phone.pull()).classTables).toEqual([bundledClassTable, table]);
});

test("the operator's replace-epoch command makes phones start again", async () => {
  const { cursor } = await phone.pull();

  await runCommand("replace-epoch");

  expect((await phone.pull({ since: cursor })).epochChanged).toBe(true);
});
