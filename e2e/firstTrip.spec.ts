import {
  addDestination,
  blockServer,
  openTrip,
  pressButton,
  setDateField,
  signIn,
  signUp,
  unblockServer,
  waitForSync,
} from "./support/actions";
import { dragRowPast } from "./support/drag";
import { createCredentials, expect, test } from "./support/fixtures";
import { addItem, expectSections, getItemRow, getSectionHeader } from "./support/itinerary";

const TRIP_NAME = "Chiang Mai to Hoi An";

test("a new user creates a trip, edits it offline, and sees it on a second device", async ({
  page,
  secondPage,
}) => {
  test.slow();
  const credentials = createCredentials();

  await test.step("sign up and create a trip", async () => {
    await signUp(page, credentials);
    await pressButton(page, "New trip");
    await addDestination(page, "Chiang Mai", /^Chiang Mai,/);
    await addDestination(page, "Pai", /^Pai,/);
    await addDestination(page, "Hội An", /^Hoi An,/);
    await setDateField(page, "Start date", "1 March 2027");
    await setDateField(page, "End date", "3 March 2027");
    await pressButton(page, "Save");
  });

  await test.step("add items and drag them within and across days", async () => {
    await addItem(page, "Day 1", "Night market", "18:00");
    await addItem(page, "Day 1", "Temple", "09:30");
    await addItem(page, "Day 1", "Laundry");
    await addItem(page, "Day 3", "Canyon");
    await dragRowPast(getItemRow(page, "Laundry"), getItemRow(page, "Night market"));
    await dragRowPast(getItemRow(page, "Night market"), getSectionHeader(page, "Day 2"));
    await expectSections(page, { "Day 1": ["Temple", "Laundry"], "Day 2": ["Night market"] });
  });

  await test.step("shorten the trip and drag an item back from Unscheduled", async () => {
    await pressButton(page, "Edit trip");
    await setDateField(page, "End date", "2 March 2027");
    await pressButton(page, "Save");
    await expectSections(page, { Unscheduled: ["Canyon"] });
    await dragRowPast(getItemRow(page, "Canyon"), getItemRow(page, "Night market"));
    await expect(page.getByRole("status")).toContainText("Moved to Day 2");
    await waitForSync(page);
  });

  await test.step("restart with the server unreachable and keep editing", async () => {
    await blockServer(page);
    await page.reload();
    await openTrip(page, TRIP_NAME);
    await addItem(page, "Day 2", "Hot springs");
  });

  await test.step("reconnect and read the itinerary on a second device", async () => {
    await unblockServer(page);
    await waitForSync(page);
    await signIn(secondPage, credentials);
    await openTrip(secondPage, TRIP_NAME);
    await expectSections(secondPage, {
      "Day 1": ["Temple", "Laundry"],
      "Day 2": ["Canyon", "Night market", "Hot springs"],
      Unscheduled: [],
    });
  });
});
