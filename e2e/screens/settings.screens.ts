import { chooseCurrency, getTextbox, openTab, pressButton, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { createAccount, expect } from "../support/fixtures";
import { test } from "../support/screenFixtures";

test("Settings", async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, "Settings");
  await captureScreen(page, "settings");

  for (const [rowName, fileName] of [
    [/^Display name/, "settings-name"],
    [/^Sync/, "settings-sync"],
    [/^Download/, "settings-export"],
    [/^Privacy/, "settings-privacy"],
    [/^Delete my/, "settings-delete"],
  ] as const) {
    await pressButton(page, rowName);
    await captureScreen(page, fileName);
    await pressButton(page, "Close");
  }
});

test("Settings offline, with the longest display name", async ({ page, context }) => {
  await signIn(page, await createAccount("The slowest boat on the Mekong"));
  await openTab(page, "Settings");
  await context.setOffline(true);
  await chooseCurrency(page, "THB");
  await captureScreen(page, "settings-offline");

  await pressButton(page, /^Sync/);
  await captureScreen(page, "settings-sync-offline");
  await pressButton(page, "Close");

  await pressButton(page, /^Download/);
  await pressButton(page, "Download");
  await captureScreen(page, "settings-export-offline");
  await context.setOffline(false);
  await pressButton(page, "Retry");
  await expect(page.getByText("Your file is ready.")).toBeVisible();
  await captureScreen(page, "settings-export-ready");
  await pressButton(page, "Close");

  await context.setOffline(true);
  await pressButton(page, /^Delete my/);
  await getTextbox(page, "Type DELETE to confirm").fill("DELETE");
  await pressButton(page, "Delete everything");
  await captureScreen(page, "settings-delete-offline");
});
