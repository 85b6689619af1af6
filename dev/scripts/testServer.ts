// `npm run test:server`: runs the Cargo tests, which each create a database of their own.

import { runCargo, runScript } from "./commands";
import { ensureDatabase } from "./database";

runScript(async () => {
  runCargo(["test", "--locked", ...process.argv.slice(2)], {
    DATABASE_URL: await ensureDatabase("_test"),
  });
});
