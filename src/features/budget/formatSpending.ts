import { formatMoney } from "@/shared/utils/formatMoney";

import { type ExpenseAmounts, selectExpensesWithoutRate, sumExpenses } from "./conversion";

/** Formats the total of `expenses`, and says so if it omits any that need a rate. */
export function formatSpending(
  expenses: readonly ExpenseAmounts[],
  currency: string,
  budget: string | null = null,
): string {
  const budgetText = budget === null ? "" : ` / ${formatMoney(budget, currency)}`;
  const omissionText =
    selectExpensesWithoutRate(expenses, currency).length > 0 ? " · rates missing" : "";
  return formatMoney(sumExpenses(expenses, currency), currency) + budgetText + omissionText;
}
