import { listCurrencies } from "@/shared/utils/currencies";

import {
  addDestination,
  getButton,
  pressButton,
  setDateField,
  signIn,
  signUp,
  waitForSync,
} from "./support/actions";
import { dragRowPast } from "./support/drag";
import { createCredentials, expect, test } from "./support/fixtures";
import { expectSections, openItinerary } from "./support/itinerary";
import { uploadRecords } from "../dev/demo/apiAccount";
import { createDestinations, createTrip } from "../dev/demo/factories";

test("a new account shows Plan your first trip and no trips", async ({ page }) => {
  await signUp(page, createCredentials());
  await expect(page.getByText("Plan your first trip")).toBeVisible();
  await expect(page.getByTestId("trip-row")).toHaveCount(0);
});

test("a trip from 1 to 5 March has 5 day sections and is listed under Upcoming", async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await pressButton(page, "New trip");
  await addDestination(page, "chiang mai", /^Chiang Mai,/);
  await setDateField(page, "Start date", "1 March 2027");
  await setDateField(page, "End date", "5 March 2027");
  await pressButton(page, "Save");

  await expect(page.getByRole("heading", { name: /^Day \d+$/ })).toHaveCount(5);
  await pressButton(page, "Back");
  await expect(page.getByRole("heading")).toHaveText(["Trips", "Up next", "Upcoming"]);
  await expect(page.getByTestId("trip-row")).toContainText("Chiang Mai");
});

test("an end date before the start date shows an error and disables Save", async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await pressButton(page, "New trip");
  await setDateField(page, "Start date", "5 March 2027");
  await setDateField(page, "End date", "1 March 2027");

  await expect(page.getByRole("alert")).toHaveText("The trip can't end before it starts.");
  await expect(getButton(page, "Save")).toBeDisabled();
});

test("extending a shortened trip returns an item from Unscheduled to its day", async ({
  page,
  account,
}) => {
  async function saveEndDate(date: string) {
    await pressButton(page, "Edit trip");
    await setDateField(page, "End date", date);
    await pressButton(page, "Save");
  }
  await openItinerary(page, account, { "Day 5": ["B"] });

  await saveEndDate("3 March 2027");
  await expectSections(page, { Unscheduled: ["B"] });
  await waitForSync(page);
  await saveEndDate("5 March 2027");

  await expectSections(page, { "Day 5": ["B"], Unscheduled: [] });
});

test("dragging a destination reorders the route", async ({ page, account }) => {
  const destinations = createDestinations([
    ["Pai", "TH", 19.4, 98.4],
    ["Huế", "VN", 16.5, 107.6],
  ]);
  await openItinerary(page, account, {}, { destinations });
  await pressButton(page, "Edit trip");

  await dragRowPast(
    page.getByTestId("destination").first(),
    page.getByTestId("destination").last(),
  );
  await pressButton(page, "Save");

  await expect(getButton(page, "Huế · Pai")).toBeVisible();
});

test("the server accepts every currency that the app offers", async ({ account }) => {
  const trips = listCurrencies().map(({ code }) => createTrip({ currency: code }));
  await uploadRecords(account, "trip", trips);
  expect(await account.api.sendRequest<unknown[]>({ method: "GET", url: "/trips" })).toHaveLength(
    trips.length,
  );
});
