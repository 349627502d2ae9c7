import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { promisify } from "node:util";
import { bundledClassTable } from "@cubeslip/freight";
import { afterAll, expect, test } from "vitest";
import { startRealServer } from "../../../../test/support/realServer.ts";
import { newPhone } from "../../test/phone.ts";

const server = await startRealServer();
afterAll(server.close);
const phone = await newPhone(server);

const runCommand = (name, ...args) =>
  promisify(execFile)("npm", ["run", name, "-w", "apps/server", "--", ...args], {
    env: { ...process.env, DATABASE_URL: server.settings.DATABASE_URL },
  });

test.concurrent(
  "a table that the operator publishes from a file reaches phones without a restart",
  async () => {
    const table = { ...bundledClassTable, version: "2027-02-01" };
    const path = join(server.mediaDir, "table.json");
    await writeFile(path, JSON.stringify(table));

    await runCommand("publish-class-table", relative(process.cwd(), path));

    expect((await phone.pull()).classTables).toEqual([bundledClassTable, table]);
  },
);

test.concurrent("the operator's replace-epoch command makes phones start again", async () => {
  const { cursor } = await phone.pull();

  await runCommand("replace-epoch");

  expect((await phone.pull({ since: cursor })).epochChanged).toBe(true);
});
