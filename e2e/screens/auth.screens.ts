import {
  blockServer,
  getButton,
  getTextbox,
  pressButton,
  submitCredentials,
} from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect } from "../support/fixtures";
import { test } from "../support/screenFixtures";

test("sign-in and sign-up", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByTestId("route-cover")).toBeAttached();
  await captureScreen(page, "auth-sign-in");

  await submitCredentials(page, { email: "you@example.com", password: "wrong" });
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "auth-wrong-password");

  await blockServer(page);
  await pressButton(page, "Sign in");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "auth-offline");

  await pressButton(page, "Create an account");
  await captureScreen(page, "auth-sign-up");
  await pressButton(page, "Create account");
  await captureScreen(page, "auth-sign-up-errors");
});

test("password reset", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Forgot password?");
  await getTextbox(page, "Email").fill("you@example.com");
  await captureScreen(page, "auth-reset-email");

  await pressButton(page, "Email me a code");
  await getTextbox(page, "Code").fill("123456");
  await page.getByLabel("New password").fill("a new password");
  await pressButton(page, "Save and sign in");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "auth-reset-wrong-code");
});

test("Google sign-in with the email of a password account", async ({ page, account }) => {
  await page.goto("/");
  await getTextbox(page, "Email").fill(account.email);
  await pressButton(page, "Continue with Google");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "auth-google-error");
});

test("a database that cannot be opened", async ({ page }) => {
  await page.addInitScript(() => Object.assign(window, { Worker: undefined }));
  await page.addInitScript(() => Object.assign(console, { error: console.warn }));
  await page.goto("/");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "app-error");
});
