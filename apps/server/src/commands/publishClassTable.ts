import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseClassTableFile, publishClassTable } from "../class-table/classTableService.ts";
import { openDatabase } from "../database/openDatabase.ts";
import { runProgram } from "../runProgram.ts";
import { readDatabaseSettings } from "../settings.ts";

await runProgram(async () => {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error("Usage: npm run publish-class-table -w apps/server -- TABLE.json");
  // npm runs this in the workspace's folder. INIT_CWD is where the operator typed the command.
  const table = parseClassTableFile(await readFile(resolve(process.env.INIT_CWD ?? "", path)));

  const db = await openDatabase(readDatabaseSettings(process.env));
  const isNew = await publishClassTable(db, table).finally(() => db.end());
  console.log(`Class table ${table.version} ${isNew ? "is now" : "was already"} published:`);
  console.table(table.bands);
});
