import { uploadRecords } from "../../dev/demo/apiAccount";
import { uploadDemoTrips } from "../../dev/demo/demoAccount";
import { createExpense, createTrip } from "../../dev/demo/factories";
import {
  chooseCurrency,
  getTextbox,
  openTab,
  openTrip,
  pressButton,
  scrollScreen,
  signIn,
} from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { TODAY } from "../support/fixtures";
import { openItinerary } from "../support/itinerary";
import { repeatText } from "../support/repeatText";
import { test } from "../support/screenFixtures";

test.describe("demo trip", () => {
  test.beforeEach(async ({ page, account }) => {
    await uploadDemoTrips(account, TODAY);
    await signIn(page, account);
    await pressButton(page, "Open today");
    await openTab(page, "Budget");
  });

  test("overview and a new expense", async ({ page }) => {
    await captureScreen(page, "budget");

    await pressButton(page, "Add expense");
    await getTextbox(page, "Amount").fill("1000");
    await captureScreen(page, "expense-add");
    await pressButton(page, /^Date:/);
    await captureScreen(page, "expense-date");
    await pressButton(page, "Close");

    await getTextbox(page, "Amount").fill("22.000");
    await pressButton(page, "Save");
    await captureScreen(page, "expense-error");

    await getTextbox(page, "Amount").fill("22000");
    await pressButton(page, "Save");
    await captureScreen(page, "budget-running-low");
  });

  test("an existing expense", async ({ page }) => {
    await scrollScreen(page, 420);
    await captureScreen(page, "budget-expenses");

    await pressButton(page, /Cooking class/);
    await captureScreen(page, "expense-edit");
    await chooseCurrency(page, "LAK");
    await pressButton(page, "Save");
    await captureScreen(page, "expense-missing-rate");
  });

  test("a currency change", async ({ page }) => {
    await pressButton(page, "Edit trip");
    await chooseCurrency(page, "GBP");
    await page.getByRole("alert").scrollIntoViewIfNeeded();
    await captureScreen(page, "editor-budget-cleared");

    await pressButton(page, "Save");
    await getTextbox(page, "1 EUR in GBP").fill("0,85");
    await captureScreen(page, "budget-rates");
    await pressButton(page, "Save");
    await captureScreen(page, "budget-rates-error");
    await pressButton(page, "Close");
    await pressButton(page, "Discard");
    await captureScreen(page, "budget-needs-rates");
  });
});

test("no expenses", async ({ page, account }) => {
  await openItinerary(page, account, {});
  await openTab(page, "Budget");
  await captureScreen(page, "budget-empty");
});

test("9-digit amounts and longest texts", async ({ page, account }) => {
  const trip = createTrip({ name: "Việt Nam", currency: "VND", budget: "120000000.00" });
  const expense = { tripId: trip.id, currency: "VND", tripCurrency: "VND" };
  await uploadRecords(account, "trip", [trip]);
  await uploadRecords(account, "expense", [
    createExpense({
      ...expense,
      amount: "987654321.00",
      category: "transport",
      note: repeatText("Xe máy cũ để đi vòng Hà Giang ", 200),
    }),
    createExpense({
      ...expense,
      amount: "4500.00",
      currency: "EUR",
      rate: "27400",
      category: "stay",
    }),
  ]);
  await signIn(page, account);
  await scrollScreen(page, 2000);
  await captureScreen(page, "dashboard-large-amounts");

  await openTrip(page, trip.name);
  await openTab(page, "Budget");
  await captureScreen(page, "budget-over-large-amounts");
  await scrollScreen(page, 2000);
  await captureScreen(page, "budget-large-expenses");
  await pressButton(page, /Xe máy/);
  await captureScreen(page, "expense-large-amount");
});
