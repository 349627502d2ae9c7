import { expect, test, vi } from "vitest";
import { measurementOf, sampleMeasurements } from "../../../../../../dev/sampleMeasurements.ts";
import { twoPhones } from "../../../../../../test/support/syncingPhone.ts";

const PUSH = "POST /sync/push";

test("a phone that is up to date does not pull its own batches back", async () => {
  const { phone, account } = await twoPhones();
  const pull = vi.spyOn(account, "pull");

  await phone.saveAll(sampleMeasurements(501));

  expect(pull.mock.results.map(({ value }) => value.records)).toEqual([[], []]);
});

test("a push skips no change that another phone made before it", async () => {
  const { phone, other } = await twoPhones();
  await phone.syncNow();
  const earlier = await other.save();

  await phone.save();

  expect(await phone.find(earlier)).not.toBeNull();
});

test("a push skips no change that another phone made just after it", async () => {
  const { phone, account } = await twoPhones();
  const later = measurementOf();
  phone.duringNext(PUSH, () => account.push([later]));

  await phone.save();

  expect(await phone.find(later.id)).not.toBeNull();
});

test("a backlog skips no change that another phone made between its batches", async () => {
  const { phone, account } = await twoPhones();
  const between = measurementOf();
  phone.duringNext(PUSH, () => account.push([between]));

  await phone.saveAll(sampleMeasurements(501));

  expect(await phone.find(between.id)).not.toBeNull();
});

test("a phone takes over the form in which the server stored its record", async () => {
  const { phone } = await twoPhones();

  const id = await phone.save({ createdAt: "2026-03-02T10:00:00+01:00" });

  expect(await phone.find(id)).toMatchObject({ createdAt: "2026-03-02T09:00:00.000Z" });
});

test("a push to a restored server does not hide the restore", async () => {
  const { phone, account } = await twoPhones();
  const restore = await account.backUp();
  const id = await phone.save();
  await restore();
  // Brings the server's count of changes back to where the phone's cursor stands.
  account.push([measurementOf()]);

  await phone.save();

  expect(account.records()).toContainEqual(expect.objectContaining({ id }));
});
