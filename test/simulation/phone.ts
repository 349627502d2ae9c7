import { AxiosError } from "axios";
import { fromRow, ROW_COLUMNS } from "@/entities/measurement/model/measurementRow";
import { createWantedSnapshots } from "@/entities/snapshot/model/wantedSnapshots";
import { storedDefaults } from "@/entities/user-defaults/model/userDefaults";
import { createSync } from "@/features/sync/model/createSync";
import { createUserHttp } from "@/shared/api";
import { openDatabase } from "@/shared/storage/database";
import { manualClock } from "../support/manualClock.ts";
import { connectToSqlite, crypto } from "../support/nodeDevice.ts";
import { memoryFolder } from "./memoryFolder.ts";

/** The app's own database, API client and sync, on a simulated network and clock. */
export async function simulatedPhone(network, session, startMs) {
  const connection = await connectToSqlite(":memory:");
  const db = await openDatabase({
    ...connection,
    async run(sql, params) {
      if (phone.writesUntilFault-- === 0) throw new Error("The write failed.");
      return connection.run(sql, params);
    },
  });

  async function adapter(config) {
    if (phone.isAway) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    return network.adapter(config);
  }
  const services = {
    db,
    crypto,
    snapshots: memoryFolder(),
    wantedSnapshots: createWantedSnapshots(),
    http: createUserHttp({ serverUrl: "", adapter }, session),
    clock: manualClock(startMs),
  };

  const phone = {
    ...services,
    sync: createSync(services),
    isAway: false,
    writesUntilFault: Infinity,

    defaults: () => storedDefaults.read(db),
    async records() {
      const rows = await db.all(`SELECT ${ROW_COLUMNS} FROM measurements ORDER BY id`);
      return rows.map(fromRow).map(({ syncState, syncError, ...record }) => record);
    },
    async restart() {
      await phone.sync.stop();
      phone.sync = createSync(services);
      void phone.sync.syncNow();
    },
    async close() {
      await phone.sync.stop();
      await db.close();
    },
  };
  return phone;
}
