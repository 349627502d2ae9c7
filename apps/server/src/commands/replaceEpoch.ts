import { openDatabase } from "../database/openDatabase.ts";
import { runProgram } from "../runProgram.ts";
import { readDatabaseSettings } from "../settings.ts";
import { replaceEpoch } from "../sync/pullRepository.ts";

await runProgram(async () => {
  const db = await openDatabase(readDatabaseSettings(process.env));
  await replaceEpoch(db).finally(() => db.end());
  console.log("The epoch is replaced. Every phone will send its records and snapshots again.");
});
