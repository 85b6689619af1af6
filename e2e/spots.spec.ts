import { deleteSpot } from "@/features/spots/api";

import { blockServer, getButton, getTextbox, openTrip, pressButton } from "./support/actions";
import { createAccount, expect, test } from "./support/fixtures";
import {
  createTestArea,
  fillSpotForm,
  longPressMap,
  openSpotsAt,
  openSpotsTab,
  reportFromNewAccounts,
  uploadSpot,
} from "./support/spots";
import { TEST_API_URL } from "../dev/scripts/testAddresses";

const PIN = "Noodle stall, Food";

test("a spot added by long press appears for another account", async ({
  page,
  secondPage,
  account,
}) => {
  const area = createTestArea();
  await openSpotsAt(page, account, area);
  await longPressMap(page);
  await fillSpotForm(page, "Sunset rock");
  await page.getByRole("radio", { name: "Viewpoint" }).click();
  await pressButton(page, "Save");
  await expect(getButton(page, "Sunset rock, Viewpoint")).toBeVisible();

  await openSpotsAt(secondPage, await createAccount(), area);
  await expect(getButton(secondPage, "Sunset rock, Viewpoint")).toBeVisible();
});

test("three reports hide a spot from everyone but its author", async ({
  page,
  secondPage,
  account,
}) => {
  const area = createTestArea();
  const author = await createAccount();
  await reportFromNewAccounts((await uploadSpot(author, area)).id, 2);
  await openSpotsAt(page, account, area);
  await pressButton(page, PIN);
  await pressButton(page, "Report");
  await pressButton(page, /^Closed/);
  await expect(page.getByText("No spots here yet")).toBeVisible();

  await openSpotsAt(secondPage, author, area);
  await pressButton(secondPage, `${PIN}, Under review`);
  await expect(secondPage.getByText("Under review", { exact: true })).toBeVisible();
});

test.describe("an up-vote", () => {
  test.beforeEach(async ({ page, account }) => {
    const area = createTestArea();
    await uploadSpot(await createAccount(), area);
    await openSpotsAt(page, account, area);
    await pressButton(page, PIN);
    await pressButton(page, "Up-vote · 0");
    await expect(page.getByText("Up-voted · 1")).toBeVisible();
  });

  test("cannot be repeated", async ({ page }) => {
    await expect(getButton(page, /^Up-vote/)).toHaveCount(0);
  });

  test("is kept after a restart", async ({ page }) => {
    await page.reload();
    await openSpotsTab(page);
    await pressButton(page, PIN);
    await expect(page.getByText("Up-voted · 1")).toBeVisible();
  });
});

test("the author edits a spot", async ({ page, account }) => {
  const area = createTestArea();
  await uploadSpot(account, area);
  await openSpotsAt(page, account, area);
  await pressButton(page, PIN);
  await pressButton(page, "Edit");
  await getTextbox(page, "Name").fill("Noodle stall by the gate");
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog", { name: "Noodle stall by the gate" })).toBeVisible();
});

test("the author deletes a spot", async ({ page, account }) => {
  const area = createTestArea();
  await uploadSpot(account, area);
  await openSpotsAt(page, account, area);
  await pressButton(page, PIN);
  await pressButton(page, "Delete");
  await pressButton(page, "Delete spot");
  await expect(page.getByText("No spots here yet")).toBeVisible();
});

test("an itinerary item made from a spot survives the spot's deletion", async ({
  page,
  account,
}) => {
  const area = createTestArea();
  const spot = await uploadSpot(account, area);
  await openSpotsAt(page, account, area);
  await pressButton(page, PIN);
  await pressButton(page, "Add to itinerary");
  await pressButton(page, /^Northern Thailand,/);
  await page.getByRole("radio", { name: / 2 March 2027$/ }).click();
  await expect(page.getByText("Added to Day 2 in Northern Thailand")).toBeVisible();

  await deleteSpot(account.api, spot.id);
  await page.reload();
  await openTrip(page, "Northern Thailand");
  await expect(getButton(page, /Noodle stall/)).toBeVisible();
});

test("the duplicate warning still allows saving", async ({ page, account }) => {
  const area = createTestArea();
  await uploadSpot(await createAccount(), area);
  await openSpotsAt(page, account, area);
  await pressButton(page, "Add");
  await fillSpotForm(page, "The noodle stall");
  await pressButton(page, /^Position:/);
  await pressButton(page, "Use this point");
  await pressButton(page, "Save");
  await pressButton(page, "Save anyway");
  await expect(getButton(page, "2 spots")).toBeVisible();
});

test("a retry after a lost response creates no second spot", async ({ page, account }) => {
  await openSpotsAt(page, account, createTestArea());
  await page.route(
    `${TEST_API_URL}/spots`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await longPressMap(page);
  await fillSpotForm(page, "Sunset rock");
  await pressButton(page, "Save");
  await pressButton(page, "Retry");
  await expect(page.getByText("Shared “Sunset rock”")).toBeVisible();

  const responsePromise = page.waitForResponse(/\/spots\?/);
  await pressButton(page, "List");
  await page.getByRole("radio", { name: "Food" }).click();
  const spots: { isAuthor: boolean }[] = await (await responsePromise).json();
  expect(spots.filter(({ isAuthor }) => isAuthor)).toHaveLength(1);
});

test("the 21st spot in a day says when the next can be added", async ({ page, account }) => {
  const otherArea = createTestArea();
  for (let index = 0; index < 20; index++) await uploadSpot(account, otherArea);
  await openSpotsAt(page, account, createTestArea());
  await longPressMap(page);
  await fillSpotForm(page, "Sunset rock");
  await pressButton(page, "Save");
  await expect(page.getByText(/You can add the next one tomorrow at 09:4\d/)).toBeVisible();
});

test("cached pins are shown after a restart without a connection", async ({ page, account }) => {
  const area = createTestArea();
  await uploadSpot(account, area);
  await openSpotsAt(page, account, area);
  await expect(getButton(page, PIN)).toBeVisible();

  await blockServer(page);
  await page.reload();
  await openSpotsTab(page);
  await expect(getButton(page, "Add")).toBeDisabled();
  await expect(getButton(page, PIN)).toBeVisible();
});
