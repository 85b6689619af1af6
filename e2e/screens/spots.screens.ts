import { deleteSpot } from "@/features/spots/api";

import { uploadDemoTrips } from "../../dev/demo/demoAccount";
import { uploadDemoSpots } from "../../dev/demo/demoSpots";
import { TEST_API_URL } from "../../dev/scripts/testAddresses";
import { blockServer, getButton, pressButton, signIn, unblockServer } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { createAccount, expect, TODAY } from "../support/fixtures";
import { repeatText } from "../support/repeatText";
import { test } from "../support/screenFixtures";
import {
  createTestArea,
  fillSpotForm,
  moveMapToPlace,
  openSpotsAt,
  openSpotsTab,
  reportFromNewAccounts,
  simulateMapFailure,
  uploadSpot,
} from "../support/spots";

test.describe("with the demo data", () => {
  test.beforeEach(async ({ page, account }) => {
    await uploadDemoSpots(TEST_API_URL);
    await uploadDemoTrips(account, TODAY);
    await signIn(page, account);
    await openSpotsTab(page);
    await expect(getButton(page, /^Wang Lang market/)).toBeVisible();
  });

  test("Spot map", async ({ page, context }) => {
    await captureScreen(page, "spots-map");

    await pressButton(page, /^Search places/);
    await captureScreen(page, "spots-search");
    await pressButton(page, "Close");
    await moveMapToPlace(page, "thailand", /^Thailand,/);
    await expect(getButton(page, "8 spots")).toBeVisible();
    await captureScreen(page, "spots-map-country");

    await context.grantPermissions([]);
    await pressButton(page, "Near me");
    await expect(page.getByText("Enable location in settings")).toBeVisible();
    await captureScreen(page, "spots-location-denied");

    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: 18.7885, longitude: 98.9868 });
    await pressButton(page, "Near me");
    await expect(getButton(page, /^Khao soi/)).toBeVisible();
    await context.setOffline(true);
    await captureScreen(page, "spots-near-me-offline");

    await simulateMapFailure(page);
    await captureScreen(page, "spots-map-failed");
  });

  test("Spot list and detail", async ({ page, context }) => {
    await pressButton(page, "List");
    await moveMapToPlace(page, "chiang mai", /^Chiang Mai,/);
    await pressButton(page, /^Khao soi/);
    await captureScreen(page, "spots-detail");

    await pressButton(page, "Report");
    await captureScreen(page, "spots-report");
    await pressButton(page, "Close");

    await context.setOffline(true);
    await captureScreen(page, "spots-detail-offline");
    await pressButton(page, "Add to itinerary");
    await captureScreen(page, "spots-choose-trip");
    await pressButton(page, /^Mekong/);
    await captureScreen(page, "spots-choose-day");
    await pressButton(page, "Unscheduled");
    await captureScreen(page, "spots-list-offline");
  });
});

test("Spot editor", async ({ page, account }) => {
  const area = createTestArea();
  const otherArea = createTestArea();
  await uploadSpot(await createAccount(), area);
  for (let index = 0; index < 20; index++) await uploadSpot(account, otherArea);
  await openSpotsAt(page, account, area);
  await pressButton(page, "Add");
  await captureScreen(page, "spots-editor");
  await pressButton(page, "Save");
  await captureScreen(page, "spots-editor-errors");

  await fillSpotForm(page, "The noodle stall");
  await pressButton(page, /^Position:/);
  await captureScreen(page, "spots-pick-position");
  await pressButton(page, "Use this point");

  await blockServer(page);
  await pressButton(page, "Save");
  await captureScreen(page, "spots-editor-failed");
  await unblockServer(page);
  await pressButton(page, "Retry");
  await expect(getButton(page, "Save anyway")).toBeVisible();
  await captureScreen(page, "spots-editor-duplicate");
  await pressButton(page, "Save anyway");
  await expect(page.getByText(/You can add the next one/)).toBeVisible();
  await captureScreen(page, "spots-editor-limit");
});

test("the author's spots", async ({ page, account }) => {
  const area = createTestArea();
  const hiddenSpot = await uploadSpot(account, {
    ...area,
    name: "The very long-named rooftop hostel behind the old bus depot",
    category: "stay",
    priceLevel: 2,
    description: repeatText("Take the lane behind the depot and climb the blue stairs. ", 500),
  });
  const visibleSpot = await uploadSpot(account, { ...area, lon: area.lon + 0.015 });
  await reportFromNewAccounts(hiddenSpot.id, 3);
  await openSpotsAt(page, account, area);
  await pressButton(page, /Under review$/);
  await captureScreen(page, "spots-detail-under-review");
  await pressButton(page, "Edit");
  await captureScreen(page, "spots-editor-existing");
  await pressButton(page, "Close");
  await pressButton(page, "Delete");
  await captureScreen(page, "spots-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Close");

  await pressButton(page, "List");
  await pressButton(page, /^Noodle stall/);
  await pressButton(page, /^Up-vote/);
  await captureScreen(page, "spots-detail-voted");
  await pressButton(page, "Close");
  await captureScreen(page, "spots-list-under-review");

  await deleteSpot(account.api, visibleSpot.id);
  await pressButton(page, /^Noodle stall/);
  await captureScreen(page, "spots-detail-deleted");
});

test("spots at one position", async ({ page, account }) => {
  const area = createTestArea();
  await uploadSpot(account, { ...area, name: "ก๋วยเตี๋ยวเรือป้าเล็ก" });
  await uploadSpot(account, { ...area, name: "Nhà nghỉ Bến Thuyền", category: "stay" });
  await openSpotsAt(page, account, area);
  await pressButton(page, "2 spots");
  await captureScreen(page, "spots-overlapping");
  await pressButton(page, /^ก๋วยเตี๋ยว/);
  await captureScreen(page, "spots-detail-thai");
});

test("no trip and no spots", async ({ page, account }) => {
  await signIn(page, account);
  await openSpotsTab(page);
  await captureScreen(page, "spots-map-world");

  await moveMapToPlace(page, "zagreb", /^Zagreb,/);
  await expect(page.getByText("No spots here yet")).toBeVisible();
  await captureScreen(page, "spots-map-empty");
  await pressButton(page, "List");
  await captureScreen(page, "spots-list-empty");

  // The request is never answered.
  await page.route(`${TEST_API_URL}/spots?*`, () => {});
  await page.getByRole("radio", { name: "Food" }).click();
  await captureScreen(page, "spots-list-loading");
});

test("Pick on the map", async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, "New trip");
  await pressButton(page, "Add destination");
  await page.getByRole("searchbox").fill("Hammockville");
  await expect(page.getByText("No places found")).toBeVisible();
  await captureScreen(page, "spots-pick-offer");
  await pressButton(page, "Pick on the map");
  await captureScreen(page, "spots-pick-place");
  await simulateMapFailure(page);
  await captureScreen(page, "spots-pick-failed");
});
