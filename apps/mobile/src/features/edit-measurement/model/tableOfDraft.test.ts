import { bundledClassTable } from "@cubeslip/freight";
import { expect, test } from "vitest";
import { draftToEdit } from "@/entities/draft/model/draft";
import { measurementOf } from "../../../../../../dev/sampleMeasurements.ts";
import { emptyDraft } from "../../../../../../test/support/drafts.ts";
import { tableOfDraft } from "./tableOfDraft";

const newest = { ...bundledClassTable, version: "2030-01-01" };
const byVersion = new Map([bundledClassTable, newest].map((table) => [table.version, table]));

test("a new measurement is rated by the newest table", () => {
  expect(tableOfDraft(emptyDraft(), { newest, byVersion })).toBe(newest);
});

test("an edit keeps the table that rated its record", () => {
  const draft = draftToEdit(measurementOf(), ".");

  expect(tableOfDraft(draft, { newest, byVersion })).toBe(bundledClassTable);
});
