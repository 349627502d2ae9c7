import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { Sqlite } from "@/shared/device";

export const sqlite: Sqlite = {
  async open(fileName) {
    // Android closes a shared handle once one of the objects that hold it is collected.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      exec: (sql) => database.execAsync(sql),
      run: (sql, params) => database.runAsync(sql, params),
      all: (sql, params) => database.getAllAsync(sql, params),
      close: () => database.closeAsync(),
    };
  },
  remove: deleteDatabaseAsync,
};
