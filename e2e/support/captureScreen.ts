import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";

import { waitForFrames } from "./actions";

/** Longer than the app's longest transition. */
const TRANSITION_FRAME_COUNT = 24;

/** Saves the screen in light and dark under build/screenshots, and checks each with axe. */
export async function captureScreen(page: Page, name: string) {
  const deviceName = test.info().project.name.replace("screens-", "");
  await waitForFrames(page, TRANSITION_FRAME_COUNT);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForFrames(page, 3);
    await page.screenshot({
      path: `build/screenshots/${deviceName}-${colorScheme}/${name}.png`,
    });

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
    expect.soft(seriousViolations, `axe violations in ${name} (${colorScheme})`).toEqual([]);
  }
}
