import { INITIAL_DEFAULTS } from "@cubeslip/freight";
import { afterAll, expect, test } from "vitest";
import { startRealServer } from "../../../../test/support/realServer.ts";
import { databaseText, storedSnapshots } from "../../test/inspect.ts";
import { call, newPhone } from "../../test/phone.ts";
import { aPallet, pallets } from "../../test/samples.ts";
import { DAY_MS } from "../time.ts";

const server = await startRealServer();
afterAll(server.close);

const metric = {
  ...INITIAL_DEFAULTS,
  defaultLengthUnit: "cm",
  updatedAt: "2026-03-02T09:00:00.000Z",
};

async function deleteDuringWrites() {
  const phone = await newPhone(server);
  const { record, jpeg } = await phone.scan();
  const write = () => [phone.push(...pallets(20)), phone.send(`PUT /media/${record.id}`, jpeg)];
  const answers = await Promise.all([...write(), phone.send("DELETE /account"), ...write()]);

  const rows = await server.db.query("SELECT id FROM measurements WHERE user_id = $1", [
    phone.user.id,
  ]);
  return [
    ...rows.rows,
    ...(await storedSnapshots(server, phone.user.id)),
    ...answers.filter(({ status }) => ![200, 204, 410].includes(status)),
  ];
}

test("defaults saved on one phone reach another by pull", async () => {
  const phone = await newPhone(server);
  const secondPhone = await newPhone(server, phone.user.email);
  const { cursor } = await secondPhone.pull();
  await phone.send("PUT /account/defaults", metric);

  expect((await secondPhone.pull({ since: cursor })).defaults).toEqual(metric);
});

test.each([
  ["older", "2026-03-02T08:59:59.999Z"],
  ["equally old", "2026-03-02T11:00:00+02:00"],
])("%s defaults lose, and the answer gives the winner", async (_, updatedAt) => {
  const phone = await newPhone(server);
  await phone.send("PUT /account/defaults", metric);

  const answer = await phone.send("PUT /account/defaults", { ...INITIAL_DEFAULTS, updatedAt });

  expect(answer.body).toEqual(metric);
});

test("an unknown default unit is refused by its field's name", async () => {
  const phone = await newPhone(server);

  expect(
    await phone.send("PUT /account/defaults", { ...metric, defaultWeightUnit: "stone" }),
  ).toMatchObject({ status: 400, body: { message: expect.stringContaining("defaultWeightUnit") } });
});

test("deleting an account leaves only its id in the database", async () => {
  const phone = await newPhone(server);
  const { id, email } = phone.user;
  const { record } = await phone.scan();
  await call(server, "POST /auth/start", { email });
  await phone.send("DELETE /account");

  const traces = (await databaseText(server)).match(new RegExp(`${id}|${email}|${record.id}`, "g"));

  expect(traces).toEqual([id]);
});

test.each(["application/json", "text/plain"])(
  "a deletion may come with an empty body of type %s",
  async (type) => {
    const phone = await newPhone(server);

    expect((await phone.send("DELETE /account", undefined, { "content-type": type })).status).toBe(
      204,
    );
  },
);

test("deleting an account removes its snapshots", async () => {
  const phone = await newPhone(server);
  await phone.scan();
  await phone.send("DELETE /account");

  expect(await storedSnapshots(server, phone.user.id)).toEqual([]);
});

test("a deleted account's other phone is answered 410", async () => {
  const phone = await newPhone(server);
  const secondPhone = await newPhone(server, phone.user.email);
  await phone.send("DELETE /account");

  expect((await secondPhone.push(aPallet())).status).toBe(410);
});

test("a phone that returns years after the deletion learns of it on refresh", async () => {
  const { send, refreshToken } = await newPhone(server);
  await send("DELETE /account");
  server.advanceClock(1000 * DAY_MS);
  await server.cleanUp();

  expect((await call(server, "POST /auth/refresh", { refreshToken })).status).toBe(410);
});

test("a deleted account's id is never used again", async () => {
  const { send, user } = await newPhone(server);
  await send("DELETE /account");

  expect((await server.signIn(user.email)).user.id).not.toBe(user.id);
});

test("an account deleted during pushes and uploads leaves no orphan and causes no error", async () => {
  const faults = [];
  for (let race = 0; race < 20; race++) faults.push(...(await deleteDuringWrites()));

  expect(faults).toEqual([]);
});
