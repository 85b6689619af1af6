import initSqlJs from "sql.js";

import type { SqlConnection } from "@/shared/device/DeviceServices";

export type MemorySqlConnection = SqlConnection & {
  /** While true, every INSERT fails as it does on a full disk. */
  isDiskFull: boolean;
  close: () => void;
};

/** Real SQLite, compiled to WebAssembly and held in memory. */
export async function openMemorySqlConnection(): Promise<MemorySqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  const connection: MemorySqlConnection = {
    isDiskFull: false,
    close: () => database.close(),
    async runStatement(sql, parameters) {
      if (connection.isDiskFull && sql.startsWith("insert")) {
        throw new Error("database or disk is full");
      }
      const statement = database.prepare(sql, parameters);
      try {
        const rows: unknown[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
  return connection;
}
