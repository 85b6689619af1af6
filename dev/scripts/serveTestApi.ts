// Serves the API for the Playwright tests, on a database of its own.

import { randomBytes } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { RAISED_RATE_LIMITS, startApiServer } from "./apiServer";
import { runCargo, runScript } from "./commands";
import { ensureDatabase, runWithClient } from "./database";
import { OUTPUT_DIRECTORY } from "./paths";
import { TEST_API_PORT, TEST_OIDC_PORT, TEST_PREVIEW_URL } from "./testAddresses";
import type { MailMessage } from "../localServices/smtpServer";
import { startLocalServices } from "../localServices/startLocalServices";

const MAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, "mail");

/** Replaces `build/mail/<recipient>.txt`, where the tests read a recipient's latest message. */
function writeMailFile({ recipient, text }: MailMessage): void {
  mkdirSync(MAIL_DIRECTORY, { recursive: true });
  writeFileSync(path.join(MAIL_DIRECTORY, `${path.basename(recipient)}.txt`), text);
}

/** Keeps the gazetteer, which is slow to load. */
async function deleteAccounts(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    for (const tableName of ["users", "failed_logins"]) {
      const { rowCount } = await client.query("SELECT FROM pg_tables WHERE tablename = $1", [
        tableName,
      ]);
      if (rowCount === 1) await client.query(`TRUNCATE ${tableName} CASCADE`);
    }
  });
}

runScript(async () => {
  const databaseUrl = await ensureDatabase("_e2e");
  await deleteAccounts(databaseUrl);
  runCargo(["build", "--locked", "--quiet"]);
  const serviceSettings = await startLocalServices({
    oidcPort: TEST_OIDC_PORT,
    objectStoreDirectory: path.join(OUTPUT_DIRECTORY, "object-store"),
    onMailMessage: writeMailFile,
  });
  await startApiServer({
    settings: {
      ...serviceSettings,
      ...RAISED_RATE_LIMITS,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomBytes(32).toString("hex"),
      BIND_ADDRESS: `127.0.0.1:${TEST_API_PORT}`,
      CORS_ALLOWED_ORIGINS: TEST_PREVIEW_URL,
    },
    onLogLine: console.error,
  });
});
