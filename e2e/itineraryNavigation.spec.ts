import { addDays } from "@/shared/utils/dates";

import { getTextbox, pressButton, signIn } from "./support/actions";
import { createMousePointer, dragRowPast } from "./support/drag";
import { expect, test, TODAY } from "./support/fixtures";
import {
  chooseTime,
  expectSections,
  getItemRow,
  getSectionHeader,
  uploadItinerary,
} from "./support/itinerary";

test.describe("after Open today on day 20 of 60", () => {
  test.beforeEach(async ({ page, account }) => {
    const dates = { startDate: addDays(TODAY, -19), endDate: addDays(TODAY, 40) };
    await uploadItinerary(account, { "Day 20": ["A", "B"], Unscheduled: ["U"] }, dates);
    await signIn(page, account);
    await pressButton(page, "Open today");
    await expect(getItemRow(page, "A")).toBeInViewport();
    // The list renders earlier days only after its initial scroll.
    await expect(getSectionHeader(page, "Day 18")).toBeAttached();
  });

  test("today's section is in view and marked", async ({ page }) => {
    await expect(getSectionHeader(page, "Day 20").getByText("Today")).toBeInViewport();
  });

  test("the day strip jumps to a day", async ({ page }) => {
    await page.getByRole("radio", { name: /^Day 18,/ }).click();
    await expect(getSectionHeader(page, "Day 18")).toBeInViewport();
  });

  test("the pinned entry jumps to Unscheduled", async ({ page }) => {
    await page.getByRole("radio", { name: "Unscheduled, 1 plan" }).click();
    await expect(getItemRow(page, "U")).toBeInViewport();
  });

  test("the day strip follows the scroll position", async ({ page }) => {
    await page.mouse.move(150, 500);
    await page.mouse.wheel(0, 1230);
    await expect(page.getByRole("radio", { name: /^Day 30,/, checked: true })).toBeInViewport();
  });

  test("scrolling collapses the header", async ({ page }) => {
    await expect(page.getByText(/· 60 days/)).toBeVisible();
    await page.mouse.move(150, 500);
    await page.mouse.wheel(0, 100);
    await expect(page.getByText(/· 60 days/)).toBeHidden();
  });

  test("four more taps add a timed item to today", async ({ page }) => {
    await pressButton(page, "Add plan");
    await expect(getTextbox(page, "Title")).toBeFocused();
    await page.keyboard.type("Dinner");
    await pressButton(page, /^Time:/);
    await chooseTime(page, "19:30");
    await pressButton(page, "Save");
    await expectSections(page, { "Day 20": ["A", "B", "Dinner"] });
    await expect(getItemRow(page, "Dinner")).toContainText("19:30");
  });

  test("one drag moves an item to the next day", async ({ page }) => {
    await dragRowPast(getItemRow(page, "A"), getSectionHeader(page, "Day 21"));
    await expectSections(page, { "Day 20": ["B"], "Day 21": ["A"] });
  });

  test("two more taps delete an item", async ({ page }) => {
    await pressButton(page, "A");
    await pressButton(page, "Delete");
    await expectSections(page, { "Day 20": ["B"] });
  });

  test("dragging the editor's header down closes it", async ({ page }) => {
    await pressButton(page, "A");
    await createMousePointer(page).swipeFrom(page.getByRole("heading", { name: "Edit plan" }), 180);
    await expect(page.getByRole("dialog")).toBeHidden();
  });
});
