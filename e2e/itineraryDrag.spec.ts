import type { Page } from "@playwright/test";

import { addDays } from "@/shared/utils/dates";

import { getButton, openTrip, pressButton, signIn, waitForSync } from "./support/actions";
import {
  createTouchPointer,
  dragRowPast,
  dropRow,
  liftRow,
  measureDistancePast,
  moveLiftedRow,
} from "./support/drag";
import { expect, test, TODAY } from "./support/fixtures";
import {
  chooseTime,
  expectSections,
  getItemRow,
  getSectionHeader,
  openItinerary,
} from "./support/itinerary";

const getScrollOffset = (page: Page) =>
  page.getByTestId("itinerary-list").evaluate((list) => list.scrollTop);
const getRowTop = async (page: Page, title: string) =>
  (await getItemRow(page, title).boundingBox())!.y;

/** Returns, for each frame, the first letters of the rows from top to bottom. */
function recordDrawnOrders(page: Page, frameCount: number) {
  return page.evaluate(async (count) => {
    const orders: string[] = [];
    while (orders.length < count) {
      await new Promise(requestAnimationFrame);
      const rows = [...document.querySelectorAll("[data-testid=itinerary-item] [role=button]")];
      rows.sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y);
      orders.push(rows.map((row) => row.ariaLabel![0]).join(""));
    }
    return orders;
  }, frameCount);
}

test.describe("an untimed item dragged between two timed ones", () => {
  let requestBodies: string[];

  test.beforeEach(async ({ page, account }) => {
    await openItinerary(page, account, { "Day 1": ["A 09:00", "B 18:00", "U"] });
    requestBodies = [];
    page.on("request", (request) => {
      if (request.method() === "PUT") requestBodies.push(request.postData()!);
    });
    await dragRowPast(getItemRow(page, "U"), getItemRow(page, "B"));
    await expect(getButton(page, "Undo")).toBeVisible();
    await waitForSync(page);
  });

  test("stays at that index after a restart", async ({ page }) => {
    await page.reload();
    await openTrip(page, "Northern Thailand");
    await expectSections(page, { "Day 1": ["A", "U", "B"] });
  });

  test("has that index on a second device", async ({ secondPage, account }) => {
    await signIn(secondPage, account);
    await openTrip(secondPage, "Northern Thailand");
    await expectSections(secondPage, { "Day 1": ["A", "U", "B"] });
  });

  test("is sent in one request", () => {
    expect(requestBodies).toHaveLength(1);
  });

  test("is sent in a body of under 1 KB", () => {
    expect(Buffer.byteLength(requestBodies[0]!)).toBeLessThan(1000);
  });

  test("returns on Undo", async ({ page }) => {
    await pressButton(page, "Undo");
    await expectSections(page, { "Day 1": ["A", "B", "U"] });
  });
});

test("a dropped item is at its new index in every frame after the drop", async ({
  page,
  account,
}) => {
  await openItinerary(page, account, { "Day 1": ["A 09:00", "B 18:00", "U"] });
  const row = getItemRow(page, "U");
  const distance = await measureDistancePast(row, getItemRow(page, "B"));
  const pointer = await liftRow(row);
  await moveLiftedRow(row, pointer, distance);
  await expect
    .poll(async () => (await getRowTop(page, "B")) - (await getRowTop(page, "U")))
    .toBeGreaterThan(40);

  const framesPromise = recordDrawnOrders(page, 60);
  await dropRow(page, pointer);

  expect(new Set(await framesPromise)).toEqual(new Set(["AUB"]));
});

test("a timed item dropped on another day takes the nearest valid index", async ({
  page,
  account,
}) => {
  await openItinerary(page, account, { "Day 1": ["B 12:00"], "Day 2": ["A 09:00", "C 18:00"] });
  await dragRowPast(getItemRow(page, "B"), getSectionHeader(page, "Day 2"));
  await expectSections(page, { "Day 1": [], "Day 2": ["A", "B", "C"] });
});

test("an item can be dropped on an empty day", async ({ page, account }) => {
  await openItinerary(page, account, { "Day 1": ["A", "B"] });
  await dragRowPast(getItemRow(page, "A"), getButton(page, "Nothing planned").first());
  await expectSections(page, { "Day 1": ["B"], "Day 2": ["A"] });
});

test("an item dropped on Unscheduled keeps its time", async ({ page, account }) => {
  await openItinerary(page, account, { "Day 1": ["A 09:00"] }, { endDate: "2027-03-01" });
  await dragRowPast(getItemRow(page, "A"), getSectionHeader(page, "Unscheduled"));
  await expectSections(page, { "Day 1": [], Unscheduled: ["A"] });
  await expect(getButton(page, "A, 09:00")).toBeVisible();
});

test("an item can be dragged out of Unscheduled", async ({ page, account }) => {
  await openItinerary(
    page,
    account,
    { "Day 1": ["A"], Unscheduled: ["U"] },
    { endDate: "2027-03-01" },
  );
  await dragRowPast(getItemRow(page, "U"), getItemRow(page, "A"));
  await expectSections(page, { "Day 1": ["U", "A"], Unscheduled: [] });
});

test("a drop within Unscheduled clears a date outside the trip", async ({ page, account }) => {
  await openItinerary(
    page,
    account,
    { "Day 9": ["A"], Unscheduled: ["U"] },
    { endDate: "2027-03-01" },
  );
  await dragRowPast(getItemRow(page, "A"), getItemRow(page, "U"));
  await expectSections(page, { Unscheduled: ["A", "U"] });
  await expect(page.getByText("Was 9 Mar")).toBeHidden();
});

test.describe("a timed item dropped out of time order", () => {
  test.beforeEach(async ({ page, account }) => {
    await openItinerary(page, account, { "Day 1": ["A 09:00", "B 18:00"] });
    await dragRowPast(getItemRow(page, "A"), getItemRow(page, "B"));
  });

  test("moves with a new time after Change time", async ({ page }) => {
    await pressButton(page, "Change time");
    await chooseTime(page, "20:15");
    await expectSections(page, { "Day 1": ["B", "A"] });
    await expect(getButton(page, "A, 20:15")).toBeVisible();
  });

  test("moves without a time after Remove time", async ({ page }) => {
    await pressButton(page, "Remove time");
    await expectSections(page, { "Day 1": ["B", "A"] });
    await expect(getButton(page, "A")).toBeVisible();
  });

  test("is drawn at its old index after Cancel", async ({ page }) => {
    await pressButton(page, "Cancel");
    await expect(getButton(page, "A, 09:00")).toBeVisible();
    expect(await getRowTop(page, "A")).toBeLessThan(await getRowTop(page, "B"));
  });
});

test("holding a row at the bottom edge scrolls the list", async ({ page, account }) => {
  await openItinerary(page, account, { "Day 1": ["A"] }, { endDate: "2027-03-30" });
  const pointer = await liftRow(getItemRow(page, "A"));
  await pointer.moveBy(480);
  await expect.poll(() => getScrollOffset(page), { intervals: [50] }).toBeGreaterThan(300);
  await pointer.moveBy(-150);
  await dropRow(page, pointer);
  await expect(page.getByRole("status")).toContainText(/Moved to Day ([6-9]|\d\d)/);
});

test("an item can be dragged on day 300 of a 365-day trip", async ({ page, account }) => {
  const dates = { startDate: addDays(TODAY, -299), endDate: addDays(TODAY, 65) };
  await openItinerary(page, account, { "Day 300": ["A", "B"], "Day 301": ["C"] }, dates);
  await dragRowPast(getItemRow(page, "A"), getItemRow(page, "C"));
  await expectSections(page, { "Day 300": ["B"], "Day 301": ["C", "A"] });
});

test.describe("with touch input", () => {
  test.use({ hasTouch: true });
  test.beforeEach(({ page, account }) =>
    openItinerary(page, account, { "Day 1": ["A", "B", "C"] }),
  );

  test("the handle drags a row", async ({ page }) => {
    await dragRowPast(getItemRow(page, "A"), getItemRow(page, "B"), await createTouchPointer(page));
    await expectSections(page, { "Day 1": ["B", "A", "C"] });
  });

  test("a swipe from the body of a row scrolls and reorders nothing", async ({ page }) => {
    const pointer = await createTouchPointer(page);
    await pointer.swipeFrom(getButton(page, "C"), -150);
    expect(await getScrollOffset(page)).toBeGreaterThan(50);
    await expectSections(page, { "Day 1": ["A", "B", "C"] });
  });
});
