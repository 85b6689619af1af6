import { screen } from "@testing-library/react-native";

import type { Expense, Trip } from "@/shared/sync/entities";

import { createExpense, createTrip, DEFAULT_TRIP_ID } from "../../../dev/demo/factories";
import {
  chooseCurrency,
  enterText,
  listSentRecords,
  openFirstTrip,
  openTab,
  pressButton,
  renderSignedInApp,
} from "../../support/renderApp";

const THB_FIELDS = { amount: "1000.00", currency: "THB", rate: "0.026" };

async function openBudget(expenses: Expense[] = [], overrides: Partial<Trip> = {}) {
  const device = await renderSignedInApp({
    trip: [createTrip({ id: DEFAULT_TRIP_ID, ...overrides })],
    expense: expenses,
  });
  await openFirstTrip();
  await openTab("Budget");
  return device;
}

const getHeadlineAmount = () => screen.getByTestId("headline-amount");

describe("overview", () => {
  it("shows No expenses yet for an empty list", async () => {
    await openBudget();
    expect(screen.getByText("No expenses yet")).toBeOnTheScreen();
  });

  it("shows spent only when there is no budget", async () => {
    await openBudget([createExpense()]);
    expect(getHeadlineAmount()).toHaveTextContent("€10.00");
    expect(screen.queryByRole("progressbar")).toBeNull();
  });

  it("returns to Budget after a budget is set", async () => {
    await openBudget([createExpense()]);
    await pressButton("Set a budget");
    await enterText("Budget", "500");
    await pressButton("Save");
    expect(getHeadlineAmount()).toHaveTextContent("€490.00");
  });

  it("charts category totals, largest first", async () => {
    await openBudget([
      createExpense(),
      createExpense(),
      createExpense({ category: "stay", amount: "30.00" }),
    ]);
    const [first, second] = screen.getAllByTestId("category-total");
    expect(first).toHaveTextContent("Stay€30.00");
    expect(second).toHaveTextContent("Food€20.00");
  });

  it("lists the newest day first, with its total", async () => {
    await openBudget([
      createExpense(),
      createExpense({ date: "2027-03-02" }),
      createExpense({ date: "2027-03-02" }),
    ]);
    expect(screen.getAllByTestId("section-header")[0]).toHaveTextContent("Tue 2 Mar€20.00");
  });
});

describe("Expense editor", () => {
  it("saves an amount typed with a decimal comma", async () => {
    const device = await openBudget();
    await pressButton("Add expense");
    await enterText("Amount", "12,50");
    await pressButton("Save");
    expect(listSentRecords(device)).toMatchObject([
      { amount: "12.50", rate: "1", amountInTripCurrency: "12.50" },
    ]);
  });

  it("offers the trip's last currency and its rate", async () => {
    await openBudget([createExpense({ amount: "100000.00", currency: "IDR", rate: "0.000058" })]);
    await pressButton("Add expense");
    expect(screen.getByRole("button", { name: "Currency: IDR" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Rate")).toHaveDisplayValue("0.000058");
  });

  it("offers a rate from another trip", async () => {
    await openBudget([createExpense({ ...THB_FIELDS, tripId: "another-trip" })]);
    await pressButton("Add expense");
    await chooseCurrency("THB");
    expect(screen.getByLabelText("Rate")).toHaveDisplayValue("0.026");
  });

  it.each([
    ["Rate", "0,03", "In EUR", "15.00"],
    ["In EUR", "14", "Rate", "0.028"],
  ])("derives from %s %s that %s is %s", async (typedLabel, text, derivedLabel, expected) => {
    await openBudget([createExpense(THB_FIELDS)]);
    await pressButton("Add expense");
    await enterText(typedLabel, text);
    await enterText("Amount", "500");
    expect(screen.getByLabelText(derivedLabel)).toHaveDisplayValue(expected);
  });

  it("requires a rate for another currency", async () => {
    await openBudget();
    await pressButton("Add expense");
    await enterText("Amount", "80");
    await chooseCurrency("THB");
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter the rate, or the amount in EUR.");
  });

  it("keeps each rate, and the remembered one, when an older note is edited", async () => {
    await openBudget([
      createExpense({ ...THB_FIELDS, note: "First" }),
      createExpense({ ...THB_FIELDS, rate: "0.028", createdAt: "2027-01-02T00:00:00.000Z" }),
    ]);
    await pressButton("First");
    await enterText("Note", "Edited");
    await pressButton("Save");
    expect(getHeadlineAmount()).toHaveTextContent("€54.00");
    await pressButton("Add expense");
    expect(screen.getByLabelText("Rate")).toHaveDisplayValue("0.028");
  });

  it.each([
    ["25 February", true],
    ["26 February", false],
    ["4 March", false],
    ["5 March", true],
  ])("for a one-day trip on 1 March, %s is disabled: %s", async (date, disabled) => {
    await openBudget([], { endDate: "2027-03-01" });
    await pressButton("Add expense");
    await pressButton(/^Date:/);
    if (date.endsWith("February")) await pressButton("Previous month");
    expect(screen.getByRole("radio", { name: new RegExp(` ${date}`), disabled })).toBeOnTheScreen();
  });

  it("saves an edit to an expense far outside the trip's dates", async () => {
    await openBudget([createExpense({ date: "2026-01-01", note: "Visa" })]);
    await pressButton("Visa");
    await enterText("Amount", "35");
    await pressButton("Save");
    expect(getHeadlineAmount()).toHaveTextContent("€35.00");
  });

  it("restores a deleted expense on Undo", async () => {
    await openBudget([createExpense({ note: "Visa" })]);
    await pressButton("Visa");
    await pressButton("Delete");
    expect(getHeadlineAmount()).toHaveTextContent("€0.00");
    await pressButton("Undo");
    expect(getHeadlineAmount()).toHaveTextContent("€10.00");
  });
});

describe("after the trip's currency changes from EUR to THB", () => {
  beforeEach(async () => {
    await openBudget([createExpense({ amount: "100.00" }), createExpense(THB_FIELDS)]);
    await pressButton("Edit trip");
    await chooseCurrency("THB");
    await pressButton("Save");
  });

  it("asks at once for a rate for EUR only", async () => {
    expect(await screen.findAllByLabelText(/^1 \w+ in THB$/)).toEqual([
      screen.getByLabelText("1 EUR in THB"),
    ]);
  });

  it("omits the EUR expense from spent, and says so", async () => {
    await pressButton("Close");
    expect(getHeadlineAmount()).toHaveTextContent("THB 1,000.00");
    expect(screen.getByText("1 expense needs a rate")).toBeOnTheScreen();
  });

  it("marks the Dashboard's total as incomplete", async () => {
    await pressButton("Close");
    await pressButton("Back");
    expect(screen.getByTestId("trip-row")).toHaveTextContent(/THB 1,000.00 · rates missing/);
  });

  it("counts the expense once it has a rate", async () => {
    await enterText("1 EUR in THB", "38,5");
    await pressButton("Save");
    expect(getHeadlineAmount()).toHaveTextContent("THB 4,850.00");
  });
});
