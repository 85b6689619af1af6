// `npm run check:permissions`: generates the native projects in a temporary copy of the app, and
// compares the permissions that they declare with an allow-list. It needs no platform SDK.

import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runCommand, runScript } from "./commands";
import { ROOT_DIRECTORY } from "./paths";

/** Only the location permissions prompt the user. */
const ALLOWED_PERMISSIONS = {
  android: [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    "VIBRATE",
  ].map((name) => `android.permission.${name}`),
  ios: ["NSLocationWhenInUseUsageDescription"],
};

function generateNativeProjects(directory: string): void {
  for (const name of ["app.config.ts", "app.json", "assets", "package.json"]) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));
  runCommand("expo", ["prebuild", "--no-install"], {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
}

/** Gradle merges these into the app's manifest. */
function listLibraryManifestPaths(): string[] {
  const packageDirectories = execFileSync("npm", ["ls", "--all", "--parseable", "--omit=dev"], {
    cwd: ROOT_DIRECTORY,
    encoding: "utf8",
  });
  return packageDirectories
    .trim()
    .split("\n")
    .map((directory) => path.join(directory, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

function readAndroidPermissions(directory: string): string[] {
  const elements = [
    path.join(directory, "android/app/src/main/AndroidManifest.xml"),
    ...listLibraryManifestPaths(),
  ].flatMap(
    (manifestPath) => readFileSync(manifestPath, "utf8").match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = (element: string): string => /android:name="([^"]+)"/.exec(element)![1]!;
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName);
  return elements.map(getName).filter((name) => !removedNames.includes(name));
}

function readIosPermissions(directory: string): string[] {
  const infoPlist = readFileSync(path.join(directory, "ios/Daypack/Info.plist"), "utf8");
  return infoPlist.match(/\w+UsageDescription|UIBackgroundModes/g) ?? [];
}

function checkPermissions(platform: keyof typeof ALLOWED_PERMISSIONS, permissions: string[]): void {
  const actual = [...new Set(permissions)].sort().join(", ");
  const expected = ALLOWED_PERMISSIONS[platform].join(", ");
  if (actual !== expected) {
    throw new Error(`${platform} declares [${actual}]; expected [${expected}]`);
  }
  console.log(`${platform}: ${actual}`);
}

runScript(async () => {
  const directory = mkdtempSync(path.join(tmpdir(), "daypack-prebuild-"));
  try {
    generateNativeProjects(directory);
    checkPermissions("android", readAndroidPermissions(directory));
    checkPermissions("ios", readIosPermissions(directory));
  } finally {
    rmSync(directory, { recursive: true });
  }
});
