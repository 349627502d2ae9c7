import { expect, test } from "vitest";
import { NO_FILTER } from "@/entities/measurement/model/measurementFilter";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { storageWith } from "../../../../../../test/support/storageWith.ts";
import { readBatch } from "./readBatch";

test("thousands of the longest notes end a batch before its rows do", async () => {
  const { db, put } = await storageWith();
  const notes = "x".repeat(500);
  for (let thousand = 0; thousand < 5; thousand++) {
    await put(Array.from({ length: 1000 }, () => measurementOf({ notes })));
  }

  const batch = await readBatch(db, NO_FILTER, { after: null, size: 5000, onRead() {} });

  expect([batch.rows.length, batch.next]).toEqual([4000, expect.anything()]);
});
