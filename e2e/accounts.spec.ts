import { existsSync, readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import {
  getButton,
  getTextbox,
  openTab,
  pressButton,
  signIn,
  submitCredentials,
  waitForSync,
} from "./support/actions";
import { createAccount, createCredentials, expect, test } from "./support/fixtures";
import { uploadItinerary } from "./support/itinerary";
import { createTestArea, openSpotsAt, uploadSpot } from "./support/spots";

async function readResetCode(email: string) {
  const messagePath = `build/mail/${email}.txt`;
  await expect.poll(() => existsSync(messagePath), { timeout: 30_000 }).toBe(true);
  return /\b\d{3} ?\d{3}\b/.exec(readFileSync(messagePath, "utf8"))![0];
}

async function resetPassword(page: Page, email: string, newPassword: string) {
  await page.goto("/");
  await pressButton(page, "Forgot password?");
  await getTextbox(page, "Email").fill(email);
  await pressButton(page, "Email me a code");
  await getTextbox(page, "Code").fill(await readResetCode(email));
  await page.getByLabel("New password").fill(newPassword);
  await pressButton(page, "Save and sign in");
}

test("Google sign-in creates an account through the real verifier", async ({ page }) => {
  const { email } = createCredentials();
  await page.goto("/");
  await getTextbox(page, "Email").fill(email);

  await pressButton(page, "Continue with Google");

  await openTab(page, "Settings");
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
});

test("a mailed code resets the password and signs in", async ({ page, account }) => {
  await resetPassword(page, account.email, "a new password");
  await expect(page.getByText("Plan your first trip")).toBeVisible();
});

test.describe("after a password reset on another device", () => {
  test.beforeEach(async ({ page, secondPage, account }) => {
    await signIn(page, account);
    await resetPassword(secondPage, account.email, "a new password");
  });

  test("a banner asks to sign in again", async ({ page }) => {
    await expect(page.getByText("Sign in again to keep syncing.")).toBeVisible();
  });

  test("the new password resumes syncing", async ({ page, account }) => {
    await pressButton(page, "Sign in");
    await submitCredentials(page, { email: account.email, password: "a new password" });
    await waitForSync(page);
    await expect(getButton(page, "New trip")).toBeVisible();
  });
});

test("Download my data delivers a JSON file with the account's records", async ({
  page,
  account,
}) => {
  await uploadItinerary(account, { "Day 1": ["Night market"] });
  await signIn(page, account);
  await openTab(page, "Settings");
  await pressButton(page, "Download my data");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Download"),
  ]);

  expect(JSON.parse(readFileSync(await download.path(), "utf8"))).toMatchObject({
    itineraryItems: [{ title: "Night market" }],
  });
});

test.describe("after an account with a trip and a spot is deleted", () => {
  let area: ReturnType<typeof createTestArea>;

  test.beforeEach(async ({ page, account }) => {
    area = createTestArea();
    await uploadItinerary(account, { "Day 1": ["Night market"] });
    await uploadSpot(account, area);
    await signIn(page, account);
    await openTab(page, "Settings");
    await pressButton(page, "Delete my account and data");
    await getTextbox(page, "Type DELETE to confirm").fill("DELETE");
    await pressButton(page, "Delete everything");
    await expect(getButton(page, "Create an account")).toBeVisible();
  });

  test("signing in with it fails", async ({ page, account }) => {
    await submitCredentials(page, account);
    await expect(page.getByRole("alert")).toHaveText("Email or password is wrong.");
  });

  test("its spot shows Former traveller", async ({ page }) => {
    await openSpotsAt(page, await createAccount(), area);
    await pressButton(page, /^Noodle stall/);
    await expect(page.getByText(/^Shared by Former traveller/)).toBeVisible();
  });
});
