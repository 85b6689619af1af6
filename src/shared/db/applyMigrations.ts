import { sql } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import generated from "./migrations/migrations";

const STATEMENT_SEPARATOR = "--> statement-breakpoint";

/**
 * Applies the migrations that drizzle-kit generated. SQLite's `user_version` holds the number
 * already applied. Drizzle's own migrator for this driver needs Node's file system.
 */
export async function applyMigrations(
  executor: Pick<SqliteRemoteDatabase, "get" | "run">,
): Promise<void> {
  const migrations: string[] = Object.values(generated.migrations);
  const [appliedCount] = await executor.get<[number]>(sql`PRAGMA user_version`);
  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    for (const statement of migration.split(STATEMENT_SEPARATOR)) {
      await executor.run(sql.raw(statement));
    }
    await executor.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
  }
}
