import { afterAll, expect, test } from "vitest";
import { call, newPhone } from "../apps/server/test/phone.ts";
import { startRealServer } from "../test/support/realServer.ts";
import { DEMO_EMAIL, fillDemoAccount } from "./demoAccount.ts";
import { startMailbox } from "./mailbox.ts";

const mailbox = await startMailbox({ webPort: 0 });
const server = await startRealServer({ settings: mailbox.settings });
afterAll(() => Promise.all([server.close(), mailbox.close()]));

const fill = () =>
  fillDemoAccount({ apiUrl: server.url, databaseUrl: server.settings.DATABASE_URL, mailbox });

test("the demo account gets its sample records on the first start only", async () => {
  await fill();
  await fill();

  expect((await (await newPhone(server, DEMO_EMAIL)).pull()).records).toHaveLength(400);
});

test("a developer can ask for the demo account's code at once", async () => {
  await fill();

  expect((await call(server, "POST /auth/start", { email: DEMO_EMAIL })).status).toBe(200);
});
