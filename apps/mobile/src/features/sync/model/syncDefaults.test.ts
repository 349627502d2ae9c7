import { expect, test } from "vitest";
import { changeDefaults, storedDefaults } from "@/entities/user-defaults/model/userDefaults";
import { twoPhones } from "../../../../../../test/support/syncingPhone.ts";

async function choose(phone, defaultHandlingUnit) {
  await changeDefaults(phone.db, { defaultHandlingUnit }, phone.clock.nowMs());
  await phone.sync.idle();
}

const chosenOn = async (phone) => (await storedDefaults.read(phone.db)).defaultHandlingUnit;

test("a changed default reaches the other phone", async () => {
  const { phone, other } = await twoPhones();

  await choose(phone, "crate");
  await other.syncNow();

  expect(await chosenOn(other)).toBe("crate");
});

test.each([
  ["a later", 5_000],
  ["an equal", 0],
])("defaults on the server with %s stamp win", async (_, laterByMs) => {
  const { phone, other } = await twoPhones();
  await other.wait(laterByMs);
  await choose(other, "carton");

  await choose(phone, "crate");

  expect(await chosenOn(phone)).toBe("carton");
});

test("a default changed while the last one is being sent is kept", async () => {
  const { phone } = await twoPhones();
  phone.duringNext("PUT /account/defaults", () =>
    changeDefaults(phone.db, { defaultHandlingUnit: "other" }, phone.clock.nowMs()),
  );

  await choose(phone, "crate");

  expect(await chosenOn(phone)).toBe("other");
});
