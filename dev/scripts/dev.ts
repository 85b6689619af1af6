// `npm run dev`: starts the server with its local services, the browser preview, and Expo for a phone.

import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";

import waitOn from "wait-on";

import { startApiServer } from "./apiServer";
import { runCargo, runScript } from "./commands";
import { ensureDatabase } from "./database";
import { DEV_DIRECTORY, ROOT_DIRECTORY } from "./paths";
import { LOCAL_GOOGLE_CLIENT_ID } from "./testAddresses";
import { DEMO_CREDENTIALS, ensureDemoAccount } from "../demo/demoAccount";
import { startLocalServices } from "../localServices/startLocalServices";

const API_PORT = 8080;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const OIDC_PORT = 8083;
const EXPO_START_TIMEOUT_MS = 180_000;
const STATE_DIRECTORY = path.join(DEV_DIRECTORY, ".state");

function readOrCreateJwtSecret(): string {
  const secretPath = path.join(STATE_DIRECTORY, "jwt-secret");
  if (!existsSync(secretPath)) {
    mkdirSync(path.dirname(secretPath), { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(secretPath, "utf8");
}

/** Skips the interfaces of containers, virtual machines and VPNs, which a phone cannot reach. */
function findLanAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(
      ([name]) => !/^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale|wg)/.test(name),
    )
    .flatMap(([, entries]) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "127.0.0.1"
  );
}

/** Ends this script when `child` exits, and ends `child` when this script exits. */
function linkLifetime(child: ChildProcess): void {
  child.once("exit", (status) => process.exit(status ?? 0));
  process.once("exit", () => child.kill());
}

async function startExpo(
  directory: string,
  port: number,
  variables: Record<string, string>,
  stdio: StdioOptions,
): Promise<void> {
  const cliArguments = [
    require.resolve("expo/bin/cli"),
    "start",
    "--offline",
    "--port",
    String(port),
  ];
  linkLifetime(
    spawn(process.execPath, cliArguments, {
      cwd: directory,
      env: { ...process.env, ...variables },
      stdio,
    }),
  );
  await waitOn({ resources: [`tcp:127.0.0.1:${port}`], timeout: EXPO_START_TIMEOUT_MS });
}

runScript(async () => {
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(0));
  const databaseUrl = await ensureDatabase("");
  const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const phoneApiUrl = `http://${lanAddress}:${API_PORT}`;

  runCargo(["build", "--locked"]);
  const serviceSettings = await startLocalServices({
    oidcPort: OIDC_PORT,
    objectStoreDirectory: path.join(STATE_DIRECTORY, "object-store"),
    onMailMessage: ({ recipient, subject, text }) =>
      console.log(`[mail] To ${recipient}: ${subject}\n\n${text}`),
  });
  const server = await startApiServer({
    settings: {
      ...serviceSettings,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: readOrCreateJwtSecret(),
      BIND_ADDRESS: `0.0.0.0:${API_PORT}`,
      ALLOW_PLAIN_HTTP: "true",
      CORS_ALLOWED_ORIGINS: `${previewUrl},http://127.0.0.1:${PREVIEW_PORT}`,
    },
    onLogLine: (line) => console.log(`[server] ${line}`),
  });
  linkLifetime(server.process);
  await ensureDemoAccount(server.url);

  const previewVariables = {
    EXPO_PUBLIC_API_URL: server.url,
    EXPO_PUBLIC_GOOGLE_ISSUER_URL: serviceSettings.GOOGLE_ISSUER_URL,
    EXPO_PUBLIC_GOOGLE_CLIENT_ID: LOCAL_GOOGLE_CLIENT_ID,
  };
  // Loading a Metro config empties NativeWind's cache, so both start before either bundles.
  await Promise.all([
    startExpo(DEV_DIRECTORY, PREVIEW_PORT, previewVariables, ["ignore", "ignore", "inherit"]),
    startExpo(
      ROOT_DIRECTORY,
      PHONE_PORT,
      { EXPO_PUBLIC_API_URL: phoneApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      "inherit",
    ),
  ]);

  console.log(`
Daypack is running. Ctrl-C stops it.
  Browser preview  ${previewUrl}
  Phone (Expo Go)  exp://${lanAddress}:${PHONE_PORT}
  API              ${phoneApiUrl}
  Demo login       ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}
`);
});
