import { expect, test } from "vitest";
import { openDatabase } from "@/shared/storage/database";
import { connectToSqlite } from "../../../../../../test/support/nodeDevice.ts";
import { rememberCapture, storedHabits } from "./scanHabits";
import { createScan } from "./scanStore";

const SURE = { heightIn: 61, marginIn: 2, confidence: 0.9, scaleKind: "pallet" };

async function phoneHeightAfter(samples) {
  const db = await openDatabase(await connectToSqlite(":memory:"));
  for (const sample of samples) await rememberCapture(db, sample);
  return createScan(await storedHabits.read(db)).store.getState().phoneHeight;
}

test("three confident scans teach the phone's height", async () => {
  expect(await phoneHeightAfter([SURE, SURE, SURE])).toMatchObject({ learnt: true, heightIn: 61 });
});

test("doubtful scans teach nothing", async () => {
  const doubtful = Array(3).fill({ ...SURE, confidence: 0.4 });

  expect(await phoneHeightAfter(doubtful)).toMatchObject({ learnt: false });
});

test("a learnt height outlasts any number of scans that rest on it", async () => {
  const byHeight = Array(40).fill({ ...SURE, scaleKind: "phoneHeight" });

  expect(await phoneHeightAfter([SURE, SURE, SURE, ...byHeight])).toMatchObject({ learnt: true });
});
