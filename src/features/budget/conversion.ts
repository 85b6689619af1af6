import { Big } from "big.js";

import type { Expense } from "@/shared/sync/entities";
import { AMOUNT_DECIMAL_PLACES, MAX_AMOUNT, RATE_DECIMAL_PLACES } from "@/shared/utils/moneyLimits";

/** One expense, or the sum of several that have the same two currencies. */
export type ExpenseAmounts = Pick<
  Expense,
  "amount" | "currency" | "amountInTripCurrency" | "tripCurrency"
>;

/** Rounds half up, as the server does. Returns null when the result exceeds `MAX_AMOUNT`. */
export function convertAmount(amount: string, rate: string): string | null {
  const converted = new Big(amount).times(rate).round(AMOUNT_DECIMAL_PLACES, Big.roundHalfUp);
  return converted.gt(MAX_AMOUNT) ? null : converted.toFixed(AMOUNT_DECIMAL_PLACES);
}

/** Returns the rate that converts `amount` to `convertedAmount`, or null if it cannot be stored. */
export function deriveRate(amount: string, convertedAmount: string): string | null {
  const rate = new Big(convertedAmount).div(amount).round(RATE_DECIMAL_PLACES, Big.roundHalfUp);
  return rate.gt(MAX_AMOUNT) ? null : rate.toFixed();
}

/** Returns null when the expense was converted to another currency, and so needs a new rate. */
export function getAmountInCurrency(expense: ExpenseAmounts, currency: string): string | null {
  if (expense.tripCurrency === currency) return expense.amountInTripCurrency;
  return expense.currency === currency ? expense.amount : null;
}

export function selectExpensesWithoutRate<Amounts extends ExpenseAmounts>(
  expenses: readonly Amounts[],
  currency: string,
): Amounts[] {
  return expenses.filter((expense) => getAmountInCurrency(expense, currency) === null);
}

/** Omits expenses that need a rate. */
export function sumExpenses(expenses: readonly ExpenseAmounts[], currency: string): Big {
  return expenses.reduce(
    (total, expense) => total.plus(getAmountInCurrency(expense, currency) ?? 0),
    new Big(0),
  );
}
