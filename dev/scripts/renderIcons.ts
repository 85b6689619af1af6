// `npm run generate:icons`: renders assets/logo.svg to the icon and splash images.

import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import colors from "@/shared/theme/colors.json";

import { findChromium, runScript } from "./commands";
import { ROOT_DIRECTORY } from "./paths";

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, "assets");
const BACKGROUND = `background: ${colors.light.accent};`;

const CONTAINER_STYLES = {
  "icon.png": BACKGROUND,
  "splash-icon.png": `${BACKGROUND} border-radius: 50%; padding: 80px;`,
  // Android crops an adaptive icon to its central two thirds.
  "adaptive-icon.png": "padding: 170px;",
};

runScript(async () => {
  const logo = readFileSync(path.join(ASSET_DIRECTORY, "logo.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [fileName, style] of Object.entries(CONTAINER_STYLES)) {
    await page.setContent(
      `<body style="margin: 0"><div style="display: grid; ${style}">${logo}</div></body>`,
    );
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
});
