import { randomUUID } from "node:crypto";

import { blockServer, getButton, pressButton, signIn } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  createTestArea,
  dragMap,
  fillSpotForm,
  moveMapToPlace,
  openSpotsAt,
  openSpotsTab,
  simulateMapFailure,
  uploadSpot,
} from "./support/spots";
import { uploadDemoSpots } from "../dev/demo/demoSpots";
import { TEST_API_URL } from "../dev/scripts/testAddresses";

test("Near me without permission centres on the first destination", async ({
  page,
  context,
  account,
}) => {
  const area = createTestArea();
  await context.grantPermissions([]);
  await uploadSpot(account, area);
  await openSpotsAt(page, account, area);
  await moveMapToPlace(page, "zagreb", /^Zagreb,/);
  await expect(getButton(page, "Search places: Zagreb")).toBeVisible();

  await pressButton(page, "Near me");
  await expect(page.getByText("Enable location in settings")).toBeVisible();
  await expect(getButton(page, "Noodle stall, Food")).toBeVisible();
});

test("Near me with permission centres on the device", async ({ page, context, account }) => {
  const area = createTestArea();
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: area.lat, longitude: area.lon + 0.005 });
  await uploadSpot(account, area);
  await openSpotsAt(page, account, createTestArea());
  await pressButton(page, "Near me");
  await expect(page.getByRole("img", { name: "You are here" })).toBeVisible();
  await expect(getButton(page, "Noodle stall, Food")).toBeVisible();
});

test("searching moves the map", async ({ page, account }) => {
  await uploadDemoSpots(TEST_API_URL);
  await signIn(page, account);
  await openSpotsTab(page);
  await moveMapToPlace(page, "chiang mai", /^Chiang Mai,/);
  await expect(getButton(page, "Iron bridge after dark, Viewpoint")).toBeVisible();
});

test("pressing a cluster zooms in until its pins separate", async ({ page, account }) => {
  const area = createTestArea();
  await uploadSpot(account, area);
  await uploadSpot(account, { ...area, lon: area.lon + 0.001, name: "Roti cart" });
  await openSpotsAt(page, account, area);
  await pressButton(page, "2 spots");
  await expect(getButton(page, "Noodle stall, Food")).toBeVisible();
  await expect(getButton(page, "Roti cart, Food")).toBeVisible();
});

test("a map across the antimeridian shows the spots on both sides", async ({ page, account }) => {
  const { lat } = createTestArea();
  const suffix = account.user.id.slice(-8);
  await uploadSpot(account, { lat, lon: 179.99, name: `West ${suffix}` });
  await uploadSpot(account, { lat, lon: -179.99, name: `East ${suffix}` });
  await uploadSpot(account, { lat, lon: 0, name: `Greenwich ${suffix}` });
  await openSpotsAt(page, account, { lat, lon: 179.999 });
  await expect(getButton(page, new RegExp(`^(West|East) ${suffix}`))).toHaveCount(2);

  await pressButton(page, "List");
  await expect(page.getByTestId("spot-row").filter({ hasText: suffix })).toHaveText([
    /West/,
    /East/,
  ]);
});

test("a spot is added through place search after the map fails to load", async ({
  page,
  account,
}) => {
  // Unlike the names that earlier runs left in this town, so there is no duplicate warning.
  const name = randomUUID().slice(0, 23);
  await openSpotsAt(page, account, createTestArea());
  await simulateMapFailure(page);
  await pressButton(page, "Add");
  await fillSpotForm(page, name);
  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("reykjavik");
  await getButton(page, /^Reykjav.k,/)
    .first()
    .click();
  await pressButton(page, "Save");
  await expect(page.getByText(`Shared “${name}”`)).toBeVisible();
});

test("a destination is picked on the map when place search fails", async ({ page, account }) => {
  await signIn(page, account);
  await blockServer(page);
  await pressButton(page, "New trip");
  await pressButton(page, "Add destination");
  await page.getByRole("searchbox").fill("Hidden beach");
  await expect(page.getByText("Couldn't search")).toBeVisible();
  await pressButton(page, "Pick on the map");
  await dragMap(page, 100);
  await expect(page.getByText(/°\sW$/)).toBeVisible();
  await pressButton(page, "Use this point");
  await expect(page.getByTestId("destination")).toContainText("Hidden beach");
});
