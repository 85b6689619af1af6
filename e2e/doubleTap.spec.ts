import type { Locator } from "@playwright/test";

import {
  getButton,
  getTextbox,
  openTab,
  pressButton,
  waitForOverlaysToClose,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openItinerary } from "./support/itinerary";
import { uploadRecords } from "../dev/demo/apiAccount";
import { createPackingItems } from "../dev/demo/factories";

/** Taps twice near the right end of `target`, where a toast has its Undo. */
async function performDoubleTap(target: Locator) {
  const { width, height } = (await target.boundingBox())!;
  await target.dblclick({ position: { x: width - 30, y: height / 2 }, delay: 30 });
}

test("a double tap on Save stores one expense", async ({ page, account }) => {
  await openItinerary(page, account, {});
  await openTab(page, "Budget");
  await pressButton(page, "Add expense");
  await getTextbox(page, "Amount").fill("5");

  await performDoubleTap(getButton(page, "Save"));

  await expect(page.getByText("Added 5.00 EUR")).toBeAttached();
  await expect(page.getByTestId("headline-amount")).toHaveText("€5.00");
});

test("a toast does not move the floating button", async ({ page, account }) => {
  await openItinerary(page, account, { "Day 1": ["A"] });
  const initialBox = await getButton(page, "Add plan").boundingBox();
  await pressButton(page, "A");
  await pressButton(page, "Delete");

  await expect(getButton(page, "Undo")).toBeVisible();
  expect(await getButton(page, "Add plan").boundingBox()).toEqual(initialBox);
});

test("a tap on a closing menu does not reach the list behind it", async ({ page, account }) => {
  const trip = await openItinerary(page, account, {});
  const names = Array.from({ length: 15 }, (_, index) => `Item ${index}`);
  await uploadRecords(
    account,
    "packingItem",
    createPackingItems(names, { tripId: trip.id, packed: true }),
  );
  await openTab(page, "Packing");
  await expect(page.getByText("15/15 packed")).toBeVisible();
  await pressButton(page, "List options");
  await getButton(page, /^Uncheck all/).hover();

  // With the clock paused, the second tap is within the closing transition on any machine.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.down();
  await page.mouse.up();
  await page.mouse.click(100, 400);
  await page.clock.resume();

  await waitForOverlaysToClose(page);
  await expect(page.getByText("0/15 packed")).toBeVisible();
});
