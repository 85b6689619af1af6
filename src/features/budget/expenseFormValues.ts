import type { Expense, Trip } from "@/shared/sync/entities";
import { formatDecimalInput } from "@/shared/utils/formatMoney";

import { getDefaultExpenseDate } from "./expenseDates";
import type { ExpenseFormValues } from "./expenseFormSchema";
import type { RatesByCurrency } from "./queries";

export function toRateConversion(rate: string | undefined): ExpenseFormValues["conversion"] {
  return { typedField: "rate", text: formatDecimalInput(rate ?? "") };
}

export function createEmptyFormValues(
  trip: Trip,
  expenses: readonly Expense[],
  lastRates: RatesByCurrency,
  today: string,
): ExpenseFormValues {
  const { currency } = expenses.reduce(
    (latest, expense) => (expense.createdAt > latest.createdAt ? expense : latest),
    { currency: trip.currency, createdAt: "" },
  );
  return {
    amount: "",
    currency,
    tripCurrency: trip.currency,
    conversion: toRateConversion(lastRates.get(currency)),
    category: "food",
    date: getDefaultExpenseDate(trip, today),
    note: "",
  };
}

export function toFormValues(
  trip: Trip,
  expense: Expense,
  lastRates: RatesByCurrency,
): ExpenseFormValues {
  const { currency, category, date } = expense;
  const rate = expense.tripCurrency === trip.currency ? expense.rate : lastRates.get(currency);
  return {
    amount: formatDecimalInput(expense.amount, currency),
    currency,
    tripCurrency: trip.currency,
    conversion: toRateConversion(rate),
    category,
    date,
    note: expense.note ?? "",
  };
}
