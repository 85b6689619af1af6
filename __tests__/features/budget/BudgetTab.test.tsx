import { screen } from "@testing-library/react-native";
import { Rect } from "react-native-svg";

import { getHeadlineAmount, openBudget, THB_FIELDS } from "./openBudget";
import { createExpense } from "../../../dev/demo/factories";
import { enterText, pressButton } from "../../support/renderApp";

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

it("lists category totals, largest first", async () => {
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

it("draws each category's bar in proportion to the largest", async () => {
  await openBudget([createExpense(), createExpense({ category: "stay", amount: "40.00" })]);
  expect(screen.UNSAFE_getAllByType(Rect).map((bar) => bar.props.width)).toEqual(["100%", "25%"]);
});

it("lists the newest expense of a day first, with its amounts", async () => {
  await openBudget([
    createExpense(),
    createExpense({ ...THB_FIELDS, createdAt: "2027-01-02T00:00:00.000Z" }),
  ]);
  expect(screen.getAllByTestId("expense")[0]).toHaveTextContent(/€26.001,000.00 THB$/);
});

describe("with 125 spent of a budget of 500", () => {
  beforeEach(() => openBudget([createExpense({ amount: "125.00" })], { budget: "500.00" }));

  it.each(["Budget €500.00", "Spent €125.00 · 25%", "€375.00", "€75.00 a day"])(
    "shows %s",
    (text) => {
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it("fills 25% of the bar", () => {
    expect(screen.getByTestId("progress-fill")).toHaveStyle({ width: "25%" });
  });
});

it.each([
  ["400.00", "Running low"],
  ["500.00", "All spent"],
  ["500.01", "Over budget"],
])("labels %s spent of 500 as %s", async (amount, expectedLabel) => {
  await openBudget([createExpense({ amount })], { budget: "500.00" });
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
