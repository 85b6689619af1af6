import { expect, type Page } from "@playwright/test";

import type { Credentials } from "../../dev/demo/apiAccount";
import { TEST_API_URL } from "../../dev/scripts/testAddresses";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

/** An overlay blocks touches while it opens and closes. */
export async function waitForOverlayTransitions(page: Page) {
  await page.waitForFunction(() => !document.querySelector("[data-testid=touch-blocker]"));
}

export async function pressButton(page: Page, name: string | RegExp) {
  // Playwright scrolls the page each time it retries a blocked click.
  await waitForOverlayTransitions(page);
  await getButton(page, name).click();
}

export async function submitCredentials(page: Page, { email, password }: Credentials) {
  await getTextbox(page, "Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await pressButton(page, "Sign in");
}

export async function signIn(page: Page, credentials: Credentials) {
  await page.goto("/");
  await submitCredentials(page, credentials);
  await waitForSync(page);
}

/** Reads the Dashboard's indicator, which stays mounted under other screens. */
export async function waitForSync(page: Page) {
  await expect(page.getByText("Synced", { exact: true }).first()).toBeAttached({
    timeout: 120_000,
  });
}

export async function openTrip(page: Page, name: string) {
  await page.getByTestId("trip-row").filter({ hasText: name }).click();
  await expect(getButton(page, "Edit trip")).toBeVisible();
}

/** Chooses a date such as "1 March 2027" in an open calendar that shows the same year. */
async function chooseDate(page: Page, date: string) {
  await page.getByRole("button", { expanded: false }).click();
  await page.getByRole("radio", { name: date.replace(/^\d+ /, ""), exact: true }).click();
  await page.getByRole("radio", { name: new RegExp(` ${date}$`) }).click();
}

export async function setDateField(page: Page, label: string, date: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await chooseDate(page, date);
}

export async function addDestination(page: Page, query: string, resultName: RegExp) {
  await pressButton(page, "Add destination");
  await page.getByRole("searchbox").fill(query);
  await getButton(page, resultName).first().click();
}

/** Fails every API request, while the preview's own files still load. */
export async function blockServer(page: Page) {
  await page.route(`${TEST_API_URL}/**`, (route) => route.abort());
}

export async function unblockServer(page: Page) {
  await page.unroute(`${TEST_API_URL}/**`);
}

export async function waitForOverlaysToClose(page: Page) {
  await expect(page.locator("[aria-modal]")).toHaveCount(0);
}

export async function waitForFrames(page: Page, frameCount: number) {
  await page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

export async function signUp(page: Page, { email, password }: Credentials) {
  await page.goto("/");
  await pressButton(page, "Create an account");
  await getTextbox(page, "Display name").fill("Traveller");
  await getTextbox(page, "Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await pressButton(page, "Create account");
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function chooseCurrency(page: Page, code: string) {
  await pressButton(page, /^(Default c|C)urrency[:,]/);
  await page.getByRole("searchbox").fill(code);
  await pressButton(page, new RegExp(`^${code},`));
}

/** Scrolls the list or form that is below the screen's header. */
export async function scrollScreen(page: Page, distance: number) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height * 0.65);
  await page.mouse.wheel(0, distance);
}
