import { bundledClassTable, LENGTH_UNITS, typeQuantity, WEIGHT_UNITS } from "@cubeslip/freight";
import * as fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { draftToEdit } from "@/entities/draft/model/draft";
import { storedDraft } from "@/entities/draft/model/draftStore";
import { findMeasurement } from "@/entities/measurement/model/measurementEdits";
import { putMeasurements } from "@/entities/measurement/model/measurementRow";
import { openDatabase } from "@/shared/storage/database";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { PALLET_SCAN, scannedDraft } from "../../../../../../test/support/drafts.ts";
import { connectToSqlite } from "../../../../../../test/support/nodeDevice.ts";
import { saveDraft } from "./saveDraft";

const MADE_AT = "2026-03-01T08:00:00.000Z";
const NOW = "2026-03-02T09:00:00.000Z";

let db;
beforeEach(async () => {
  db = await openDatabase(await connectToSqlite(":memory:"));
});

function save(draft, changes = {}) {
  const changed = { ...draft, fields: { ...draft.fields, ...changes } };
  return saveDraft(db, changed, { table: bundledClassTable, mark: ".", nowMs: Date.parse(NOW) });
}

async function edit(fields, changes) {
  const record = measurementOf({ createdAt: MADE_AT, ...fields });
  await db.write([], (tx) => putMeasurements(tx, [record], "synced"));
  const before = await findMeasurement(db, record.id);
  await save(draftToEdit(before, "."), changes);
  return { before, after: await findMeasurement(db, record.id) };
}

test("a scan is saved with its class, its evidence and its snapshot", async () => {
  const draft = scannedDraft();

  await save(draft);

  expect(await findMeasurement(db, draft.id)).toMatchObject({
    freightClass: "100",
    captureMethod: "ar",
    scan: PALLET_SCAN.evidence,
    snapshotRef: PALLET_SCAN.snapshotRef,
    createdAt: NOW,
    syncState: "pending",
  });
});

test("a kill just after the record is written leaves no draft to come back", async () => {
  const draft = scannedDraft();
  await storedDraft.save(db, draft);
  const draftAtCommit = new Promise((resolve) => db.onWrite(() => resolve(storedDraft.read(db))));

  await save(draft);

  expect(await draftAtCommit).toBeNull();
});

test("a record that the server would refuse is not stored", async () => {
  const draft = scannedDraft();

  const outcome = await save(draft, { snapshotRef: "damaged" });

  expect(outcome.reason).toMatch(/Take the picture again/);
  expect(await findMeasurement(db, draft.id)).toBeNull();
});

test("pasted text is saved without stray spaces or characters that cannot be stored", async () => {
  const { after } = await edit({}, { reference: " 0012\0 ", notes: "Torn \uD83D\n" });

  expect(after).toMatchObject({ reference: "0012", notes: "Torn" });
});

test("an edit that changes nothing writes nothing", async () => {
  const { before, after } = await edit({}, { weight: typeQuantity("500.0", "lb", ".") });

  expect(after).toEqual(before);
});

test("editing the notes of any record leaves all else exactly as it was", async () => {
  const side = fc.double({ min: 1, max: 600, noNaN: true });
  const load = fc.record({
    lengthIn: side,
    widthIn: side,
    heightIn: side,
    pieces: fc.integer({ min: 1, max: 999 }),
    weightLbPerPiece: fc.double({ min: 0.1, max: 50_000, noNaN: true }),
    enteredLengthUnit: fc.constantFrom(...LENGTH_UNITS),
    enteredWeightUnit: fc.constantFrom(...WEIGHT_UNITS),
  });
  const scanned = { captureMethod: "ar", scanConfidence: 0.7 };
  const partlyTyped = { ...PALLET_SCAN.evidence, marginIn: { length: 0, width: 1, height: null } };
  const origin = fc.constantFrom({}, scanned, { ...scanned, scan: partlyTyped });

  await fc.assert(
    fc.asyncProperty(load, origin, async (figures, method) => {
      const { before, after } = await edit({ ...figures, ...method }, { notes: "Door 4" });

      expect(after).toEqual({ ...before, notes: "Door 4", updatedAt: NOW, syncState: "pending" });
    }),
  );
});
