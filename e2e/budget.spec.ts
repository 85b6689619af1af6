import type { Page } from "@playwright/test";

import {
  chooseCurrency,
  getTextbox,
  openTab,
  pressButton,
  signIn,
  waitForSync,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openItinerary, uploadItinerary } from "./support/itinerary";

const AMBER = "rgb(174, 114, 0)";
const RED = "rgb(168, 31, 43)";

async function addExpense(page: Page, amount: string) {
  await pressButton(page, "Add expense");
  await getTextbox(page, "Amount").fill(amount);
  await pressButton(page, "Save");
}

test("a budget of 500 is amber at 450 spent and red at 550", async ({ page, account }) => {
  await openItinerary(page, account, {}, { budget: "500.00" });
  await openTab(page, "Budget");

  await addExpense(page, "450");
  await expect(page.getByTestId("headline-amount")).toHaveText("€50.00");
  await expect(page.getByTestId("progress-fill")).toHaveCSS("background-color", AMBER);

  await addExpense(page, "100");
  await expect(page.getByTestId("headline-amount")).toHaveText("−€50.00");
  await expect(page.getByTestId("progress-fill")).toHaveCSS("background-color", RED);
});

test("1000 THB at 0.026 is stored as 26.00 EUR, and the rate is offered next time", async ({
  page,
  account,
}) => {
  const trip = await openItinerary(page, account, {});
  await openTab(page, "Budget");
  await pressButton(page, "Add expense");
  await getTextbox(page, "Amount").fill("1000");
  await chooseCurrency(page, "THB");
  await getTextbox(page, "Rate").fill("0,026");
  await pressButton(page, "Save");

  await expect
    .poll(() => account.api.sendRequest({ method: "GET", url: `/trips/${trip.id}/expenses` }))
    .toMatchObject([{ amountInTripCurrency: "26.00", tripCurrency: "EUR" }]);
  await pressButton(page, "Add expense");
  await expect(getTextbox(page, "Rate")).toHaveValue("0.026");
});

test("an expense added in airplane mode reaches a second device after reconnecting", async ({
  page,
  secondPage,
  account,
}) => {
  await uploadItinerary(account, {});
  await signIn(page, account);
  await signIn(secondPage, account);

  await page.context().setOffline(true);
  await addExpense(page, "12,50");
  await expect(page.getByText("Offline · 1 waiting")).toBeVisible();
  await page.context().setOffline(false);
  await waitForSync(page);

  await expect(secondPage.getByTestId("trip-row")).toContainText("€12.50");
});

test("Up next logs an expense in three taps plus the amount", async ({ page, account }) => {
  await uploadItinerary(account, {}, { budget: "500.00" });
  await signIn(page, account);

  await pressButton(page, "Add expense");
  await expect(getTextbox(page, "Amount")).toBeFocused();
  await page.keyboard.type("18");
  await page.getByRole("radio", { name: "Stay" }).click();
  await pressButton(page, "Save");

  await expect(page.getByTestId("trip-row")).toContainText("€18.00 / €500.00");
});
