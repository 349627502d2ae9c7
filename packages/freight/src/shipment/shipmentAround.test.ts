import * as fc from "fast-check";
import { expect, test } from "vitest";
import { SHIPMENT_LOOKUP_MS, SHIPMENT_SPAN_DAYS, shipmentAround } from "./shipmentAround.ts";

const HOUR_MS = 3_600_000;
const msOf = (record) => Date.parse(record.createdAt);

function madeAtHours(hours, references = []) {
  return hours.map((hour, index) => ({
    id: `record-${index}`,
    reference: references[index] ?? "ACME",
    createdAt: new Date(Date.UTC(2026, 0, 2) + hour * HOUR_MS).toISOString(),
  }));
}

// Quarter days, so that equal times and equal pauses are common.
const histories = fc
  .array(fc.nat(120), { minLength: 1, maxLength: 30, size: "max" })
  .map((quarterDays) => madeAtHours(quarterDays.map((quarters) => quarters * 6)));

function forEveryShipment(check) {
  fc.assert(
    fc.property(histories, fc.nat(), (records, pick) => {
      const record = records[pick % records.length];
      check({ record, records, shipment: shipmentAround(record, records) });
    }),
    { numRuns: 300 },
  );
}

test("references are compared as search compares them", () => {
  const [first, other, second] = madeAtHours([0, 1, 2], ["pro 123-456", "PRO 999", "PRO123456"]);

  expect(shipmentAround(second, [second, other, first])).toEqual([first, second]);
});

test.each(["", " - "])("records with the blank reference '%s' stay apart", (blank) => {
  const records = madeAtHours([0, 1], [blank, blank]);

  expect(shipmentAround(records[0], records)).toEqual([records[0]]);
});

test("pallets measured on Friday morning and Monday evening are one shipment", () => {
  const records = madeAtHours([6, 7, 72 + 20]);

  expect(shipmentAround(records[0], records)).toEqual(records);
});

test("the same reference a week later is another shipment", () => {
  const records = madeAtHours([0, 1, 168, 169]);

  expect(shipmentAround(records[3], records)).toEqual(records.slice(2));
});

test("a name used daily for years is cut between days, never within a morning's pallets", () => {
  const days = Array.from({ length: 1000 }, (_, day) => day * 24);
  const records = madeAtHours(
    days.flatMap((midnight) => [midnight + 8, midnight + 9, midnight + 10]),
  );

  expect(shipmentAround(records[1501], records)).toEqual(records.slice(1500, 1503));
});

test("every member gives the same shipment", () => {
  forEveryShipment(({ records, shipment }) => {
    for (const member of shipment) expect(shipmentAround(member, records)).toEqual(shipment);
  });
});

test("a record is in its own shipment", () => {
  forEveryShipment(({ record, shipment }) => expect(shipment).toContain(record));
});

test("no shipment is longer than the span", () => {
  forEveryShipment(({ shipment }) => {
    expect(msOf(shipment.at(-1)) - msOf(shipment[0])).toBeLessThanOrEqual(
      SHIPMENT_SPAN_DAYS * 24 * HOUR_MS,
    );
  });
});

test("records beyond the look-up distance never alter a shipment", () => {
  forEveryShipment(({ record, records, shipment }) => {
    const near = records.filter(
      (other) => Math.abs(msOf(other) - msOf(record)) <= SHIPMENT_LOOKUP_MS,
    );

    expect(shipmentAround(record, near)).toEqual(shipment);
  });
});
