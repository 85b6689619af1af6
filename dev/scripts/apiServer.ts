import { type ChildProcess, spawn } from "node:child_process";
import path from "node:path";
import { createInterface } from "node:readline";

import { SERVER_DIRECTORY } from "./paths";

/** For tests and benchmarks, which send all requests from one address and few accounts. */
export const RAISED_RATE_LIMITS = {
  AUTH_RATE_LIMIT_PER_MINUTE: "10000000",
  API_RATE_LIMIT_PER_MINUTE: "10000000",
};

export type ApiServer = { process: ChildProcess; port: number; url: string };

type ApiServerOptions = {
  /** The server's environment variables. */
  settings: Record<string, string>;
  profile?: "debug" | "release";
  onLogLine?: (line: string) => void;
};

/** Starts the binary that Cargo has built, and resolves once it listens. It exits with this process. */
export function startApiServer({
  settings,
  profile = "debug",
  onLogLine,
}: ApiServerOptions): Promise<ApiServer> {
  const targetDirectory = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? "target");
  const child = spawn(path.join(targetDirectory, profile, "daypack-server"), {
    env: { ...process.env, RUST_LOG: "warn,daypack_server=info,sqlx=error", ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const stopChild = (): void => void child.kill();
  process.once("exit", stopChild);

  return new Promise((resolve, reject) => {
    child.once("error", reject);
    child.once("exit", (status) => {
      process.off("exit", stopChild);
      reject(new Error(`daypack-server exited with status ${status}`));
    });
    createInterface(child.stdout).on("line", (line) => {
      onLogLine?.(line);
      const port = /listening address=\S+:(\d+)/.exec(line)?.[1];
      if (port) resolve({ process: child, port: Number(port), url: `http://127.0.0.1:${port}` });
    });
  });
}
