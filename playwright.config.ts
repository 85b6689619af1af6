import { defineConfig, type PlaywrightTestOptions, type Project } from "@playwright/test";

import { findChromium } from "./dev/scripts/commands";
import {
  LOCAL_GOOGLE_CLIENT_ID,
  TEST_API_URL,
  TEST_OIDC_ISSUER_URL,
  TEST_PREVIEW_PORT,
  TEST_PREVIEW_URL,
} from "./dev/scripts/testAddresses";
import type { ScreenOptions } from "./e2e/support/screenFixtures";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const LARGE_TEXT_STORAGE = {
  cookies: [],
  origins: [{ origin: TEST_PREVIEW_URL, localStorage: [{ name: "fontScale", value: "3" }] }],
};

type ScreenshotProject = Project<PlaywrightTestOptions & ScreenOptions>;

function createScreenshotProject(
  name: string,
  options: ScreenshotProject["use"],
): ScreenshotProject {
  return {
    name: `screens-${name}`,
    testMatch: "*.screens.ts",
    timeout: 240_000,
    use: { deviceScaleFactor: 2, safeAreaInsets: { top: 47, bottom: 34 }, ...options },
  };
}

export default defineConfig<ScreenOptions>({
  testDir: "e2e",
  outputDir: "build/test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: TEST_PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    createScreenshotProject("390", {}),
    createScreenshotProject("320", {
      viewport: SMALL_PHONE_VIEWPORT,
      safeAreaInsets: { top: 20, bottom: 0 },
    }),
    createScreenshotProject("large-text", { storageState: LARGE_TEXT_STORAGE }),
    { name: "bench", testMatch: "*.bench.ts", timeout: 900_000 },
  ],
  webServer: [
    {
      command: "tsx dev/scripts/serveTestApi.ts",
      url: `${TEST_API_URL}/health`,
      timeout: 1_200_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo export --output-dir build && sirv build --dev --quiet --host 127.0.0.1 --port ${TEST_PREVIEW_PORT}`,
      cwd: "dev",
      env: {
        EXPO_OFFLINE: "1",
        EXPO_PUBLIC_API_URL: TEST_API_URL,
        EXPO_PUBLIC_GOOGLE_ISSUER_URL: TEST_OIDC_ISSUER_URL,
        EXPO_PUBLIC_GOOGLE_CLIENT_ID: LOCAL_GOOGLE_CLIENT_ID,
      },
      url: TEST_PREVIEW_URL,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
