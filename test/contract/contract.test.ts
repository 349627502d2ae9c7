import { afterAll, beforeAll, describe } from "vitest";
import { startFakeServer } from "../fake-server/fakeServer.ts";
import { startRealServer } from "../support/realServer.ts";
import { publishClassTable } from "../../apps/server/src/class-table/classTableService.ts";
import { replaceEpoch } from "../../apps/server/src/sync/pullRepository.ts";
import { accountContract } from "./accountContract.ts";
import { mediaContract } from "./mediaContract.ts";
import { ownChangesContract } from "./ownChangesContract.ts";
import { syncContract } from "./syncContract.ts";

// What the app relies on, asked of both servers through the app's own client.

async function startReal() {
  const server = await startRealServer();
  return {
    ...server,
    publishClassTable: (table) => publishClassTable(server.db, table),
    replaceEpoch: () => replaceEpoch(server.db),
  };
}

async function startFake() {
  const server = await startFakeServer();
  async function replaceEpochOf(email) {
    const restore = await server.accountOf(email).backUp();
    await restore();
  }
  return { ...server, replaceEpoch: replaceEpochOf };
}

describe.each([
  ["the real server", startReal],
  ["the fake server", startFake],
])("%s", (_, start) => {
  const server = {};
  beforeAll(async () => void Object.assign(server, await start()));
  afterAll(() => server.close());

  accountContract(server);
  syncContract(server);
  ownChangesContract(server);
  mediaContract(server);
});
