import { addDays } from "@/shared/utils/dates";

import { getTextbox, pressButton, signIn } from "./support/actions";
import { createMousePointer, dragRowPast } from "./support/drag";
import { expect, test, TODAY } from "./support/fixtures";
import {
  chooseTime,
  expectSections,
  getItemRow,
  getSectionHeader,
  openItinerary,
  uploadItinerary,
} from "./support/itinerary";

test.describe("after Open today on day 20 of 60", () => {
  test.beforeEach(async ({ page, account }) => {
    const dates = { startDate: addDays(TODAY, -19), endDate: addDays(TODAY, 40) };
    await uploadItinerary(account, { "Day 20": ["A", "B"], Unscheduled: ["U"] }, dates);
    await signIn(page, account);
    await pressButton(page, "Open today");
    await expect(getItemRow(page, "A")).toBeInViewport();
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

for (const timezoneId of ["Asia/Bangkok", "America/New_York"]) {
  test.describe(`in ${timezoneId} with a 12-hour locale`, () => {
    test.use({ timezoneId, locale: "en-US" });

    test("an item keeps its date and time", async ({ page, account }) => {
      await openItinerary(page, account, { "Day 2": ["A 09:00"] });
      await expect(getSectionHeader(page, "Day 2")).toContainText("Tue, Mar 2");
      await expect(getItemRow(page, "A")).toContainText(/9:00\sAM/);
    });
  });
}

// A browser has no on-screen keyboard, so the viewport shrinks by a keyboard's height instead.
test("the last field and Save are both in view above the keyboard at 360 by 640", async ({
  page,
  account,
}) => {
  await openItinerary(page, account, { "Day 1": ["A"] });
  await pressButton(page, "A");
  await page.setViewportSize({ width: 360, height: 640 - 290 });
  await getTextbox(page, "Note").click();
  await page.keyboard.type("Car 7");

  await expect(getTextbox(page, "Note")).toBeInViewport();
  await expect(page.getByRole("button", { name: "Save" })).toBeInViewport({ ratio: 1 });
  await pressButton(page, "Save");
  await expect(getItemRow(page, "A")).toContainText("Car 7");
});
