import { expect, onTestFinished, test } from "vitest";
import { createSurroundings } from "../../../test/support/real-server/surroundings.ts";
import { call } from "../test/phone.ts";
import { anEmail } from "../test/samples.ts";
import { readSettings } from "./settings.ts";
import { startServer } from "./startServer.ts";

async function serversOnOneDatabase(count) {
  const surroundings = await createSurroundings({ DATABASE_CONNECTIONS: "1" });
  onTestFinished(surroundings.close);
  const start = () => startServer(readSettings(surroundings.settings), () => new Date());
  const servers = await Promise.all(Array.from({ length: count }, start));
  servers.forEach(({ stop }) => onTestFinished(stop));
  return servers;
}

test("several servers can start and migrate one empty database at once", async () => {
  const servers = await serversOnOneDatabase(4);

  const answers = await Promise.all(servers.map((each) => call(each, "GET /health")));

  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

test("sign-in limits hold across servers", async () => {
  const [one, other] = await serversOnOneDatabase(2);
  const email = anEmail();
  await call(one, "POST /auth/start", { email });

  expect((await call(other, "POST /auth/start", { email })).status).toBe(429);
});
