import { Big } from "big.js";

import { calculateBudgetSummary } from "@/features/budget/calculateBudgetSummary";
import { convertAmount, deriveRate, sumExpenses } from "@/features/budget/conversion";
import { getDefaultExpenseDate } from "@/features/budget/expenseDates";
import { formatMoney } from "@/shared/utils/formatMoney";

import { createExpense, createTrip } from "../../../dev/demo/factories";
import conversionCases from "../../../server/tests/fixtures/conversions.json";

const trip = createTrip({ budget: "500.00" });

it.each(conversionCases)("converts $amount at $rate to $expected", ({ amount, rate, expected }) => {
  expect(convertAmount(amount, rate)).toBe(expected);
});

it.each([
  ["3.00", "1.00"],
  ["120000000.00", "4381.17"],
  ["12.34", "338082.19"],
])("derives a rate that converts %s to exactly %s", (amount, convertedAmount) => {
  expect(convertAmount(amount, deriveRate(amount, convertedAmount)!)).toBe(convertedAmount);
});

it.each([
  ["399.99", "success"],
  ["400.00", "warning"],
  ["500.00", "warning"],
  ["500.01", "danger"],
])("gives %s spent of 500 the level %s", (spent, expectedLevel) => {
  expect(calculateBudgetSummary(trip, new Big(spent), "2027-03-01")?.level).toBe(expectedLevel);
});

it("leaves an unsigned, amber 0.00 of 3.30 after 1.10 and 2.20", () => {
  const spent = sumExpenses(
    [createExpense({ amount: "1.10" }), createExpense({ amount: "2.20" })],
    "EUR",
  );
  const { remaining, level } = calculateBudgetSummary(
    { ...trip, budget: "3.30" },
    spent,
    "2027-03-01",
  )!;
  expect([formatMoney(remaining, "EUR"), level]).toEqual(["€0.00", "warning"]);
});

it.each([
  ["2027-01-01", "0", "100"],
  ["2027-03-03", "0", "166.66"],
  ["2027-03-05", "0", "500"],
  ["2027-03-06", "0", undefined],
  ["2027-03-03", "500", undefined],
])("on %s with %s spent, the daily allowance is %s", (today, spent, expected) => {
  expect(calculateBudgetSummary(trip, new Big(spent), today)?.dailyAllowance?.toFixed()).toBe(
    expected,
  );
});

it.each([
  ["50000.00", "VND", "₫50,000"],
  ["-50.00", "EUR", "−€50.00"],
  ["9999999999.99", "EUR", "€9,999,999,999.99"],
])("formats %s %s as %s", (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

it.each([
  ["2027-01-09", "2027-03-01"],
  ["2027-02-28", "2027-02-28"],
  ["2027-06-01", "2027-03-05"],
])("on %s, a new expense is dated %s", (today, expected) => {
  expect(getDefaultExpenseDate(trip, today)).toBe(expected);
});
