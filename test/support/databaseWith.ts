import { measurementOf } from "../../dev/sampleMeasurements.ts";
import { storageWith } from "./storageWith.ts";

/** A phone's database, for one test, with a measurement for each set of fields. */
export async function databaseWith(fieldsOfEach) {
  const { db } = await storageWith(fieldsOfEach.map(measurementOf));
  return db;
}

/** How SQLite would carry out the queries that `read` makes, one step a line. */
export async function queryPlanOf(read) {
  const db = await databaseWith([]);
  const steps = [];
  await read({
    async all(sql, params) {
      steps.push(...(await db.all(`EXPLAIN QUERY PLAN ${sql}`, params)));
      return db.all(sql, params);
    },
  });
  return steps.map((step) => step.detail).join("\n");
}
