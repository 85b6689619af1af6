import { randomUUID } from "node:crypto";

import { type BrowserContext, expect, type Page, test as base } from "@playwright/test";

import { type ApiAccount, signUpAccount } from "../../dev/demo/apiAccount";
import { TEST_API_URL } from "../../dev/scripts/testAddresses";

/** Every device's clock starts at 09:41 on this date. */
export const TODAY = "2027-01-09";

export function createCredentials() {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: "correct horse battery" };
}

export function createAccount(displayName?: string) {
  return signUpAccount(TEST_API_URL, createCredentials(), displayName);
}

async function prepareDevice(context: BrowserContext, errors: string[]) {
  await context.clock.setSystemTime(`${TODAY}T09:41:00Z`);
  context.on("weberror", (error) => errors.push(String(error.error())));
  context.on("console", (message) => {
    // Chromium itself logs each failed request, which the offline and 4xx tests cause on purpose.
    const isNetworkLog = message.text().startsWith("Failed to load resource");
    if (message.type() === "error" && !isNetworkLog) errors.push(message.text());
  });
}

type Fixtures = { consoleErrors: string[]; account: ApiAccount; secondPage: Page };

export const test = base.extend<Fixtures>({
  timezoneId: "UTC",
  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      await prepareDevice(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  account: async ({}, provide) => provide(await createAccount()),
  /** A second device, with its own storage. */
  secondPage: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    await prepareDevice(context, consoleErrors);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
