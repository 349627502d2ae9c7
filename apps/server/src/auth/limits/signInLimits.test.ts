import { expect, onTestFinished, test } from "vitest";
import { startMailRelay } from "../../../../../test/support/real-server/mailRelay.ts";
import { startRealServer } from "../../../../../test/support/realServer.ts";
import { call } from "../../../test/phone.ts";
import { anEmail } from "../../../test/samples.ts";
import { spendAllowances } from "./signInLimits.ts";

const WAREHOUSE = "203.0.113.7";
const ELSEWHERE = "203.0.113.8";
const BEHIND_PROXY = { TRUSTED_PROXIES: "loopback" };

async function serverThatSent(codes, ip, settings = {}) {
  const server = await startRealServer({ settings });
  onTestFinished(server.close);
  await spendAllowances(server.backend, Array(codes).fill(["codesPerIp", ip]));

  return async (forwardedFor) => {
    const headers = { "x-forwarded-for": forwardedFor };
    return (await call(server, "POST /auth/start", { email: anEmail() }, headers)).status;
  };
}

test("a warehouse on one address gets 300 codes an hour", async () => {
  const askFrom = await serverThatSent(299, WAREHOUSE, BEHIND_PROXY);

  expect([await askFrom(WAREHOUSE), await askFrom(WAREHOUSE)]).toEqual([200, 429]);
});

test("an address that the relay refuses counts against its network", async () => {
  const relay = await startMailRelay({
    onRcptTo: (_to, _, answer) => answer(new Error("Unknown")),
  });
  onTestFinished(relay.close);
  const askFrom = await serverThatSent(299, WAREHOUSE, { ...BEHIND_PROXY, SMTP_URL: relay.url });

  expect([await askFrom(WAREHOUSE), await askFrom(WAREHOUSE)]).toEqual([400, 429]);
});

test("behind a proxy, one address at its limit does not lock out another", async () => {
  const askFrom = await serverThatSent(300, WAREHOUSE, BEHIND_PROXY);

  expect(await askFrom(ELSEWHERE)).toBe(200);
});

test("behind a proxy, only the address that the proxy added counts", async () => {
  const askFrom = await serverThatSent(300, WAREHOUSE, BEHIND_PROXY);

  expect(await askFrom(`${ELSEWHERE}, ${WAREHOUSE}`)).toBe(429);
});

test("with no trusted proxy, a forwarded address is ignored", async () => {
  const askFrom = await serverThatSent(300, "127.0.0.1");

  expect(await askFrom(ELSEWHERE)).toBe(429);
});
