import { screen } from "@testing-library/react-native";

import { getHeadlineAmount, openBudget, THB_FIELDS } from "./openBudget";
import { createExpense } from "../../../dev/demo/factories";
import {
  chooseCurrency,
  enterText,
  listSentRecords,
  pressButton,
  pressControl,
} from "../../support/renderApp";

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
  await screen.findByText("Edited");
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

it("saves the chosen category, date and note", async () => {
  const device = await openBudget();
  await pressButton("Add expense");
  await enterText("Amount", "18");
  await pressControl("radio", "Stay");
  await pressButton(/^Date:/);
  await pressControl("radio", / 3 March 2027/);
  await enterText("Note", "Dorm bed");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([
    { category: "stay", date: "2027-03-03", note: "Dorm bed" },
  ]);
});

it("shows an error for the ambiguous amount 1.235 JOD", async () => {
  await openBudget([], { currency: "JOD" });
  await pressButton("Add expense");
  await enterText("Amount", "1.235");
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/could mean two things/);
});

it("rejects a note of 201 characters", async () => {
  await openBudget([createExpense({ note: "Visa" })]);
  await pressButton("Visa");
  await enterText("Note", "x".repeat(201));
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/200 characters/);
});

it("offers no rate that converts to another trip currency", async () => {
  await openBudget([createExpense({ ...THB_FIELDS, tripId: "another-trip", tripCurrency: "GBP" })]);
  await pressButton("Add expense");
  await chooseCurrency("THB");
  expect(screen.getByLabelText("Rate")).toHaveDisplayValue("");
});

it("restores an expense's own rate when its currency is chosen again", async () => {
  await openBudget([
    createExpense({ ...THB_FIELDS, note: "First" }),
    createExpense({ ...THB_FIELDS, rate: "0.03", createdAt: "2027-01-02T00:00:00.000Z" }),
  ]);
  await pressButton("First");
  await chooseCurrency("JPY");
  await chooseCurrency("THB");
  expect(screen.getByLabelText("Rate")).toHaveDisplayValue("0.026");
});

it("stops offering to undo a new expense once it is edited", async () => {
  await openBudget();
  await pressButton("Add expense");
  await enterText("Amount", "12");
  await pressButton("Save");
  await pressButton("Food");
  await enterText("Amount", "21");
  await pressButton("Save");
  expect(getHeadlineAmount()).toHaveTextContent("€21.00");
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});
