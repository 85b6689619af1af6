// `npm run test:sync`: runs the app's sync code against the real server.

import { runCargo, runCommand, runScript } from "./commands";

runScript(async () => {
  runCargo(["build", "--locked"]);
  runCommand("jest", ["--config", "jest.sync.config.js", ...process.argv.slice(2)]);
});
