import { type SpawnSyncOptions, spawnSync } from "node:child_process";

import { sync as findExecutable } from "which";

import { SERVER_DIRECTORY } from "./paths";

/** Runs a script's entry point, and reports a failure in one line. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

/** Runs a command with its output shown, and throws if it fails. */
export function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnSyncOptions = {},
): void {
  const { status, error } = spawnSync(command, commandArguments, { stdio: "inherit", ...options });
  if (error) throw error;
  if (status !== 0) {
    throw new Error(`"${command} ${commandArguments.join(" ")}" exited with status ${status}`);
  }
}

/** Cargo reads `.cargo/config.toml` from its working directory, so it runs inside `server/`. */
export function runCargo(cargoArguments: string[], variables: Record<string, string> = {}): void {
  if (!findExecutable("cargo", { nothrow: true })) {
    throw new Error("cargo is not on PATH. Install Rust from https://rustup.rs.");
  }
  runCommand("cargo", cargoArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...variables },
  });
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .map((name) => findExecutable(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}
