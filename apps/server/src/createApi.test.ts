import { afterAll, expect, onTestFinished, test } from "vitest";
import { dropDatabase, ensureDatabase } from "../../../dev/database.ts";
import { startRealServer } from "../../../test/support/realServer.ts";
import { call, newPhone } from "../test/phone.ts";
import { aPallet } from "../test/samples.ts";

const server = await startRealServer({ settings: { REQUESTS_PER_MINUTE: "20" } });
afterAll(server.close);

const asJson = { "content-type": "application/json" };

async function serverThatLostItsDatabase() {
  const lost = await startRealServer();
  const phone = await newPhone(lost);
  await dropDatabase(lost.settings.DATABASE_URL);
  onTestFinished(() => ensureDatabase(lost.settings.DATABASE_URL).then(lost.close));
  return { lost, phone };
}

async function useUpRequests() {
  const phone = await newPhone(server);
  await Promise.all(Array.from({ length: 20 }, () => phone.pull()));
  return phone;
}

test.each(
  [
    ["an unknown route", 404, "not_found", "GET /nothing"],
    ["a broken address", 400, "invalid_request", "GET /media/%zz"],
    ["a missing body", 400, "invalid_request", "POST /auth/start"],
    ["broken JSON", 400, "invalid_request", "POST /auth/start", Buffer.from("{"), asJson],
    ["a body over 16 KB", 413, "too_large", "POST /auth/start", { email: "a".repeat(16 * 1024) }],
    ["a body that is not JSON", 415, "unsupported_type", "POST /auth/start", Buffer.from("a")],
  ].map(([name, status, code, ...request]) => ({ name, status, code, request })),
)("$name answers $status in the one error shape", async ({ status, code, request }) => {
  const answer = await call(server, ...request);

  expect([answer.status, answer.body]).toEqual([
    status,
    { code, message: expect.any(String), requestId: expect.any(String) },
  ]);
});

test("JSON sent as plain text is told the type to use", async () => {
  const answer = await call(server, "POST /auth/start", {}, { "content-type": "text/plain" });

  expect(answer.body.message).toBe("This call takes the content type application/json.");
});

test("an error names the same request id as its header", async () => {
  const { headers, body } = await call(server, "GET /sync/pull");

  expect(headers).toHaveProperty("x-request-id", body.requestId);
});

test("an account past its request rate is told how long to wait", async () => {
  expect(await (await useUpRequests()).push()).toMatchObject({
    status: 429,
    body: { code: "too_many_requests", retryAfterSeconds: expect.any(Number) },
  });
});

test("one account's request rate does not slow another on the same address", async () => {
  await useUpRequests();

  expect((await (await newPhone(server)).push()).status).toBe(200);
});

test("health follows the database down and up again", async () => {
  const { lost } = await serverThatLostItsDatabase();
  const whileDown = await call(lost, "GET /health");
  await ensureDatabase(lost.settings.DATABASE_URL);

  expect([whileDown.status, (await call(lost, "GET /health")).status]).toEqual([503, 200]);
});

test("a database failure answers 500 without its details, and never a 401", async () => {
  const { phone } = await serverThatLostItsDatabase();

  expect(await phone.push(aPallet())).toMatchObject({
    status: 500,
    body: { message: "The server had a problem. Try again." },
  });
});
