// `npm run generate:sqlx`: rewrites server/.sqlx. With `--check`, fails if it is stale instead.

import { runCargo, runScript } from "./commands";
import { ensureDatabase } from "./database";

runScript(async () => {
  const variables = { DATABASE_URL: await ensureDatabase("_schema") };
  runCargo(["sqlx", "database", "reset", "-y"], variables);
  // Builds this dependency offline first, because its own queries do not match this schema.
  runCargo(["check", "--locked", "--package", "apalis-postgres"]);
  runCargo(["sqlx", "prepare", ...process.argv.slice(2)], variables);
});
