import { getTextbox, openTab, openTrip, pressButton, signIn, waitForSync } from "./support/actions";
import { dropRow, liftRow, measureDistancePast, moveLiftedRow } from "./support/drag";
import { expect, test } from "./support/fixtures";
import { addItem, expectSections, getItemRow, openItinerary } from "./support/itinerary";
import { uploadRecords } from "../dev/demo/apiAccount";
import { createItineraryItem, createPackingItems, createTrip } from "../dev/demo/factories";

test("an edit appears on a second open device without any action", async ({
  page,
  secondPage,
  account,
}) => {
  const trip = await openItinerary(page, account, {});
  await signIn(secondPage, account);
  await openTrip(secondPage, trip.name);

  await addItem(page, "Day 2", "Night market");

  await expectSections(secondPage, { "Day 2": ["Night market"] });
});

test("a remote change does not interrupt a drag", async ({ page, account }) => {
  const trip = await openItinerary(page, account, { "Day 2": ["A", "B"] });
  const distance = await measureDistancePast(getItemRow(page, "A"), getItemRow(page, "B"));
  const pointer = await liftRow(getItemRow(page, "A"));

  await uploadRecords(
    account,
    "itineraryItem",
    [trip.startDate, null].map((date) =>
      createItineraryItem({ tripId: trip.id, title: "Remote", date }),
    ),
  );
  await expect(page.getByRole("radio", { name: "Unscheduled, 1 plan" })).toBeVisible();
  await moveLiftedRow(getItemRow(page, "A"), pointer, distance);
  await dropRow(page, pointer);

  await expectSections(page, { "Day 1": ["Remote"], "Day 2": ["B", "A"] });
});

test("a remote change does not clear an open form", async ({ page, account }) => {
  const trip = await openItinerary(page, account, {});
  await pressButton(page, "Add plan");
  await getTextbox(page, "Title").fill("Half typed");

  await uploadRecords(account, "itineraryItem", [createItineraryItem({ tripId: trip.id })]);
  await expectSections(page, { "Day 1": ["Night train"] });

  await expect(getTextbox(page, "Title")).toHaveValue("Half typed");
});

test("a trip that is deleted elsewhere closes with a message", async ({ page, account }) => {
  const trip = await openItinerary(page, account, {});
  await pressButton(page, "Add plan");

  await account.api.sendRequest({ method: "DELETE", url: `/trips/${trip.id}` });

  await expect(page.getByRole("status")).toHaveText("That trip has been deleted");
  await expect(page.getByRole("heading", { name: "Plan your first trip" })).toBeVisible();
});

test("the app accepts an edit while 1,000 queued changes replay", async ({ page, account }) => {
  test.slow();
  const sourceTrip = createTrip({ name: "Source" });
  const names = Array.from({ length: 1000 }, (_, index) => `Item ${index}`);
  await uploadRecords(account, "trip", [sourceTrip]);
  await uploadRecords(account, "packingItem", createPackingItems(names, { tripId: sourceTrip.id }));
  const trip = await openItinerary(page, account, {});
  await page.context().setOffline(true);
  await openTab(page, "Packing");
  await pressButton(page, "Copy from trip");
  await pressButton(page, /^Source/);
  await expect(page.getByText("Offline · 1,000 waiting")).toBeAttached();

  await page.context().setOffline(false);
  await page.getByRole("checkbox", { name: "Item 0", exact: true }).click();
  await expect(page.getByText("1/1000 packed")).toBeVisible();
  await expect(page.getByText("Syncing")).toBeAttached();
  await waitForSync(page);

  const items = await account.api.sendRequest<{ packed: boolean }[]>({
    method: "GET",
    url: `/trips/${trip.id}/packing`,
  });
  expect([items.length, items[0]!.packed]).toEqual([1000, true]);
});
