import { expect, test } from "vitest";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { storageWith } from "../../../../../../test/support/storageWith.ts";
import { readShipment } from "./readShipment";

function unit(reference, dayOfJune, fields) {
  const createdAt = new Date(2026, 5, dayOfJune, 12).toISOString();
  return measurementOf({ reference, createdAt, ...fields });
}

/** The ids in the shipment of the first measurement. */
async function shipmentAmong(...measurements) {
  const { db } = await storageWith(measurements);
  const shipment = await readShipment(db, measurements[0].id);
  return shipment && shipment.units.map(({ id }) => id);
}

test("a shipment holds its reference however it was typed, oldest first", async () => {
  const [friday, monday] = [unit("pro 123456", 5), unit("PRO-123-456", 8)];

  expect(await shipmentAmong(monday, friday)).toEqual([friday.id, monday.id]);
});

test.each([
  ["another reference", unit("1234", 5)],
  ["the same reference a week later", unit("123", 12)],
  ["a deleted measurement", unit("123", 5, { deleted: true })],
])("a shipment leaves out %s", async (_, other) => {
  const own = unit("123", 5);

  expect(await shipmentAmong(own, other)).toEqual([own.id]);
});

test.each(["", " - "])("measurements with the reference %j are no shipment", async (reference) => {
  expect(await shipmentAmong(unit(reference, 5), unit(reference, 5))).toBeNull();
});

test("a shipment outlives the unit that it was opened from", async () => {
  const other = unit("123", 6);

  expect(await shipmentAmong(unit("123", 5, { deleted: true }), other)).toEqual([other.id]);
});

test("a shipment ends with its last unit", async () => {
  expect(await shipmentAmong(unit("123", 5, { deleted: true }), unit("123", 12))).toBeNull();
});
