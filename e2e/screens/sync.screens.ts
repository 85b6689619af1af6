import { uploadDemoTrips } from "../../dev/demo/demoAccount";
import { TEST_API_URL } from "../../dev/scripts/testAddresses";
import {
  blockServer,
  getButton,
  getTextbox,
  openTab,
  pressButton,
  signIn,
  submitCredentials,
  unblockServer,
} from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, TODAY } from "../support/fixtures";
import { test } from "../support/screenFixtures";

test("sync problems", async ({ page, account }) => {
  const trips = await uploadDemoTrips(account, TODAY);
  await signIn(page, account);
  await blockServer(page);
  await pressButton(page, "Add expense");
  await getTextbox(page, "Amount").fill("60");
  await pressButton(page, "Save");
  await expect(page.getByText("Some changes couldn't sync")).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, "sync-stalled");
  await pressButton(page, "Open today");
  await captureScreen(page, "sync-stalled-in-trip");
  await pressButton(page, "Back");

  await openTab(page, "Settings");
  await pressButton(page, "Sign out");
  await expect(getButton(page, "Sign out anyway")).toBeVisible();
  await captureScreen(page, "sync-sign-out");
  await pressButton(page, "Cancel");

  await account.api.sendRequest({ method: "DELETE", url: `/trips/${trips.ongoing.id}` });
  await unblockServer(page);
  await expect(getButton(page, "OK")).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, "sync-rejected");
  await pressButton(page, "OK");

  await account.api.sendRequest({ method: "DELETE", url: "/me" });
  await expect(getButton(page, "Sign in")).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, "sync-session-expired");
  await openTab(page, "Spots");
  await expect(page.getByText("Sign in again to load new spots.")).toBeVisible();
  await captureScreen(page, "spots-session-expired");
  await pressButton(page, "Sign in");
  await captureScreen(page, "auth-sign-in-again");
});

test("first download", async ({ page, account }) => {
  const pendingPull = new Promise<() => Promise<void>>((resolve) => {
    void page.route(`${TEST_API_URL}/sync*`, (route) => resolve(() => route.abort()));
  });
  await page.goto("/");
  await submitCredentials(page, account);
  const abortPull = await pendingPull;
  await captureScreen(page, "sync-first-download");

  await blockServer(page);
  await abortPull();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "sync-first-download-failed");
});
