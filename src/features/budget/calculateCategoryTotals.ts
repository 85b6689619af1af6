import type { Big } from "big.js";

import type { Expense } from "@/shared/sync/entities";
import { groupBy } from "@/shared/utils/collections";

import { sumExpenses } from "./conversion";
import { type ExpenseCategory } from "./expenseCategories";

export type CategoryTotal = { category: ExpenseCategory; total: Big };

/** Returns the categories that have spending, largest first. */
export function calculateCategoryTotals(
  expenses: readonly Expense[],
  currency: string,
): CategoryTotal[] {
  return [...groupBy(expenses, (expense) => expense.category)]
    .map(([category, group]) => ({ category, total: sumExpenses(group, currency) }))
    .filter(({ total }) => total.gt(0))
    .sort((left, right) => right.total.cmp(left.total));
}
