// `npm run check:bundles`: exports the iOS and Android bundles, and fails if either includes dev/.

import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runCommand, runScript } from "./commands";
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "./paths";

const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, "phone");
/** Metro caches inlined variables, so the example address must stay out of the default cache. */
const CACHE_DIRECTORY = path.join(OUTPUT_DIRECTORY, "phone-cache");

function listBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

runScript(async () => {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runCommand("expo", ["export", "--source-maps", "--output-dir", BUNDLE_DIRECTORY], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      TMPDIR: CACHE_DIRECTORY,
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: "https://api.example.com",
    },
  });
  for (const platform of ["ios", "android"]) {
    const sources = listBundleSources(platform);
    if (!sources.includes("/src/App.tsx")) {
      throw new Error(`the ${platform} source map does not list /src/App.tsx`);
    }
    const devSources = sources.filter((source) => source.startsWith("/dev/"));
    if (devSources.length > 0) {
      throw new Error(`the ${platform} bundle includes ${devSources.join(", ")}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
});
