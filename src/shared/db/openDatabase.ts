import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection } from "@/shared/device/DeviceServices";

import { applyMigrations } from "./applyMigrations";

export type QueryExecutor = Omit<SqliteRemoteDatabase, "batch" | "transaction">;

type Task<Result> = (executor: QueryExecutor) => PromiseLike<Result>;

/** Runs tasks one at a time, in call order, so that no task sees another's uncommitted writes. */
export type Database = {
  runQuery: <Result>(task: Task<Result>) => Promise<Result>;
  runTransaction: <Result>(task: Task<Result>) => Promise<Result>;
};

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const mutex = new Mutex();
  const executor = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.runStatement(sql, parameters);
      return { rows: method === "get" ? rows[0]! : rows };
    },
    // No batch callback. Drizzle reads `casing` only from the third argument.
    undefined,
    { casing: "snake_case" },
  );
  const database: Database = {
    runQuery: (task) => mutex.runExclusive(async () => task(executor)),
    runTransaction: (task) =>
      mutex.runExclusive(() => executor.transaction(async (transaction) => task(transaction))),
  };
  // Overwrites deleted content, so that signing out leaves nothing readable in the file.
  await connection.runStatement("PRAGMA secure_delete = ON", []);
  await database.runTransaction(applyMigrations);
  return database;
}
