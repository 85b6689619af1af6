import { userInfo } from "node:os";

import { Client, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL = "postgres://localhost/daypack";

/** Returns `DATABASE_URL` with `nameSuffix` appended to its database name. */
export function getDatabaseUrl(nameSuffix: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  // SQLx and psql default to the operating system's user, and pg only to the USER variable.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname += nameSuffix;
  return url.href;
}

export async function runWithClient<Result>(
  databaseUrl: string,
  task: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(databaseUrl);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

/** Creates the database with `nameSuffix` if it is missing, and returns its address. */
export async function ensureDatabase(nameSuffix: string): Promise<string> {
  const databaseUrl = getDatabaseUrl(nameSuffix);
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = "/postgres";
  await runWithClient(maintenanceUrl.href, async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
  return databaseUrl;
}
