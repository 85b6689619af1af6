import { uploadDemoTrips } from "../../dev/demo/demoAccount";
import {
  addDestination,
  blockServer,
  getButton,
  getTextbox,
  openTrip,
  pressButton,
  scrollScreen,
  setDateField,
  signIn,
} from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, TODAY } from "../support/fixtures";
import { test } from "../support/screenFixtures";

test("Dashboard", async ({ page, account }) => {
  const trips = await uploadDemoTrips(account, TODAY);
  await signIn(page, account);
  await captureScreen(page, "dashboard");

  await scrollScreen(page, 2000);
  await captureScreen(page, "dashboard-lists");

  await scrollScreen(page, -2000);
  await openTrip(page, trips.ongoing.name);
  await pressButton(page, "Edit trip");
  await captureScreen(page, "editor-existing-trip");

  await setDateField(page, "Start date", "7 January 2027");
  await setDateField(page, "End date", "27 January 2027");
  await pressButton(page, "Save");
  await captureScreen(page, "editor-shift-dates");
  await pressButton(page, "Cancel");

  await pressButton(page, "Delete");
  await captureScreen(page, "editor-delete");
  await pressButton(page, "Delete trip");
  await scrollScreen(page, -2000);
  await captureScreen(page, "dashboard-upcoming");

  await account.api.sendRequest({ method: "DELETE", url: `/trips/${trips.upcoming.id}` });
  await expect(page.getByTestId("trip-row")).toHaveCount(1);
  await captureScreen(page, "dashboard-only-past");
});

test("new trip", async ({ page, account }) => {
  await signIn(page, account);
  await captureScreen(page, "dashboard-empty");

  await pressButton(page, "New trip");
  await captureScreen(page, "editor-empty");
  await pressButton(page, "Save");
  await captureScreen(page, "editor-errors");

  await addDestination(page, "zagreb", /^Zagreb,/);
  await addDestination(page, "split", /^Split,/);
  await addDestination(page, "sarajevo", /^Sarajevo,/);
  await setDateField(page, "Start date", "19 May 2027");
  await setDateField(page, "End date", "15 May 2027");
  await getTextbox(page, "Budget").scrollIntoViewIfNeeded();
  await captureScreen(page, "editor-date-error");

  await setDateField(page, "End date", "28 May 2027");
  await pressButton(page, /^End date:/);
  await captureScreen(page, "editor-calendar");
  await page.getByRole("button", { expanded: false }).click();
  await captureScreen(page, "editor-calendar-months");
  await pressButton(page, "Close");

  await pressButton(page, /^Currency:/);
  await captureScreen(page, "editor-currency");
  await page.getByRole("searchbox").fill("doubloon");
  await captureScreen(page, "editor-currency-empty");
  await pressButton(page, "Close");
  await pressButton(page, "Close");
  await captureScreen(page, "editor-discard");
});

test("place search", async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, "New trip");
  await pressButton(page, "Add destination");
  await captureScreen(page, "places-idle");

  await page.getByRole("searchbox").fill("chiang");
  await expect(getButton(page, /^Chiang Rai, Thailand/)).toBeVisible();
  await captureScreen(page, "places-results");

  await page.getByRole("searchbox").fill("qqqqzzzz");
  await expect(page.getByText("No places found")).toBeVisible();
  await captureScreen(page, "places-empty");

  await blockServer(page);
  await page.getByRole("searchbox").fill("Pai");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "places-error");
});
