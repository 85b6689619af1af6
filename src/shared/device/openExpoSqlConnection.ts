import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "./DeviceServices";

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("daypack.db");
  await database.execAsync("PRAGMA journal_mode = WAL");
  return {
    async runStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
