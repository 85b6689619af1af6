// Serves the API for the Playwright tests, on a database of its own.

import { randomBytes } from "node:crypto";

import { startApiServer } from "./apiServer";
import { runCargo, runScript } from "./commands";
import { ensureDatabase, runWithClient } from "./database";
import { TEST_API_PORT, TEST_PREVIEW_URL } from "./testAddresses";

/** Keeps the gazetteer, which is slow to load. */
async function deleteAccounts(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_tables WHERE tablename = 'users'");
    if (rowCount === 1) await client.query("TRUNCATE users CASCADE");
  });
}

runScript(async () => {
  const databaseUrl = await ensureDatabase("_e2e");
  await deleteAccounts(databaseUrl);
  runCargo(["build", "--locked", "--quiet"]);
  await startApiServer({
    settings: {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomBytes(32).toString("hex"),
      BIND_ADDRESS: `127.0.0.1:${TEST_API_PORT}`,
      CORS_ALLOWED_ORIGINS: TEST_PREVIEW_URL,
    },
    onLogLine: console.error,
  });
});
