import type { Page } from "@playwright/test";

import {
  addDestination,
  getButton,
  getTextbox,
  openTab,
  pressButton,
  scrollScreen,
  signIn,
  waitForOverlaysToClose,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { getItemRow, openItinerary, uploadItinerary } from "./support/itinerary";
import { createTestArea, longPressMap, openSpotsAt } from "./support/spots";

const SCREEN = { width: 360, height: 640 };
const KEYBOARD_HEIGHT = 290;

test.use({ viewport: SCREEN });

/** A browser has no on-screen keyboard, so the viewport shrinks by a keyboard's height instead. */
async function typeAboveKeyboard(page: Page, fieldName: string, text: string) {
  await page.setViewportSize({ ...SCREEN, height: SCREEN.height - KEYBOARD_HEIGHT });
  await getTextbox(page, fieldName).click();
  await page.keyboard.type(text);
  await expect(getTextbox(page, fieldName)).toBeInViewport();
  await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1 });
}

test.describe("the last text field and Save are usable above the keyboard", () => {
  test("in the itinerary item editor", async ({ page, account }) => {
    await openItinerary(page, account, { "Day 1": ["A"] });
    await pressButton(page, "A");
    await typeAboveKeyboard(page, "Note", "Car 7");
    await pressButton(page, "Save");
    await expect(getItemRow(page, "A")).toContainText("Car 7");
  });

  test("in the Trip editor", async ({ page, account }) => {
    await openItinerary(page, account, {});
    await pressButton(page, "Edit trip");
    await typeAboveKeyboard(page, "Budget", "500");
    await pressButton(page, "Save");
    await openTab(page, "Budget");
    await expect(page.getByTestId("headline-amount")).toHaveText("€500.00");
  });

  test("in the Expense editor", async ({ page, account }) => {
    await uploadItinerary(account, {});
    await signIn(page, account);
    await pressButton(page, "Add expense");
    await getTextbox(page, "Amount").fill("8");
    await typeAboveKeyboard(page, "Note", "Dorm bed");
    await pressButton(page, "Save");
    await expect(page.getByRole("status")).toContainText("Added 8.00 EUR");
  });

  test("in the Spot editor", async ({ page, account }) => {
    await openSpotsAt(page, account, createTestArea());
    await longPressMap(page);
    await getTextbox(page, "Name").fill("Sunset rock");
    await typeAboveKeyboard(page, "Description", "Worth the walk.");
    await pressButton(page, "Save");
    await expect(page.getByRole("status")).toContainText("Shared “Sunset rock”");
  });
});

test("Save scrolls to a missing date that is below the screen", async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, "New trip");
  for (const name of ["Zagreb", "Split", "Sarajevo", "Mostar", "Kotor"]) {
    await addDestination(page, name, new RegExp(`^${name},`));
  }
  await waitForOverlaysToClose(page);
  await scrollScreen(page, -1000);
  await expect(getButton(page, /^Start date:/)).not.toBeInViewport();

  await pressButton(page, "Save");

  await expect(page.getByText("Choose the start and end dates.")).toBeInViewport({ ratio: 1 });
});
