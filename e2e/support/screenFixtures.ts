import { test as base } from "./fixtures";

export type ScreenOptions = { safeAreaInsets: { top: number; bottom: number } };

/** Gives the page the safe areas of a phone's status bar and home indicator. */
export const test = base.extend<ScreenOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  page: async ({ page, safeAreaInsets }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
    await provide(page);
  },
});
