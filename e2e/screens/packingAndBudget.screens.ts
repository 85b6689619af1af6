import { uploadRecords } from "../../dev/demo/apiAccount";
import { uploadDemoTrips } from "../../dev/demo/demoAccount";
import { createExpense, createPackingItems, createTrip } from "../../dev/demo/factories";
import {
  chooseCurrency,
  getTextbox,
  openTab,
  openTrip,
  pressButton,
  signIn,
} from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { createMousePointer } from "../support/drag";
import { test, TODAY } from "../support/fixtures";

test.describe("demo trip", () => {
  test.beforeEach(async ({ page, account }) => {
    await uploadDemoTrips(account, TODAY);
    await signIn(page, account);
    await pressButton(page, "Open today");
  });

  test("Packing", async ({ page }) => {
    await openTab(page, "Packing");
    await captureScreen(page, "packing");

    await pressButton(page, /^Edit Merino/);
    await captureScreen(page, "packing-edit");
    await pressButton(page, "Close");

    await pressButton(page, "List options");
    await captureScreen(page, "packing-menu");
    await pressButton(page, /^Copy from trip/);
    await captureScreen(page, "packing-copy");
    await pressButton(page, "Close");

    await createMousePointer(page).swipeFrom(
      page.getByRole("checkbox", { name: "Rain jacket" }),
      -110,
      "x",
    );
    await captureScreen(page, "packing-swipe");
  });

  test("Budget", async ({ page }) => {
    await openTab(page, "Budget");
    await captureScreen(page, "budget");

    await pressButton(page, "Add expense");
    await getTextbox(page, "Amount").fill("1000");
    await captureScreen(page, "expense-add");
    await getTextbox(page, "Amount").fill("22.000");
    await pressButton(page, "Save");
    await captureScreen(page, "expense-error");

    await getTextbox(page, "Amount").fill("22000");
    await pressButton(page, "Save");
    await captureScreen(page, "budget-running-low");

    await pressButton(page, "Edit trip");
    await chooseCurrency(page, "GBP");
    await pressButton(page, "Save");
    await getTextbox(page, "1 EUR in GBP").fill("0,85");
    await captureScreen(page, "budget-rates");
    await pressButton(page, "Close");
    await pressButton(page, "Discard");
    await captureScreen(page, "budget-needs-rates");
  });
});

test("empty lists", async ({ page, account }) => {
  await uploadRecords(account, "trip", [createTrip()]);
  await signIn(page, account);
  await pressButton(page, "Open trip");
  await openTab(page, "Budget");
  await captureScreen(page, "budget-empty");
  await openTab(page, "Packing");
  await captureScreen(page, "packing-empty");
  await pressButton(page, "Copy from trip");
  await captureScreen(page, "packing-copy-empty");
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
      note: "Xe máy cũ để đi vòng Hà Giang ".repeat(6),
    }),
    createExpense({
      ...expense,
      amount: "4500.00",
      currency: "EUR",
      rate: "27400",
      category: "stay",
    }),
  ]);
  await uploadRecords(
    account,
    "packingItem",
    createPackingItems(
      ["Waterproof cover for the big rucksack, extra large", "กางเกงเลสำหรับใส่เข้าวัด"],
      { tripId: trip.id, quantity: 99 },
    ),
  );
  await signIn(page, account);
  await captureScreen(page, "dashboard-large-amounts");
  await openTrip(page, trip.name);
  await openTab(page, "Packing");
  await captureScreen(page, "packing-long-text");
  await openTab(page, "Budget");
  await captureScreen(page, "budget-over-large-amounts");
});
