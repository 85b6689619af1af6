import type { Expense } from "@/shared/sync/entities";
import type { CategoryOptions } from "@/shared/ui/CategoryChips";

export type ExpenseCategory = Expense["category"];

export const EXPENSE_CATEGORIES: CategoryOptions<ExpenseCategory> = {
  stay: { label: "Stay", icon: "bed-outline" },
  food: { label: "Food", icon: "restaurant-outline" },
  transport: { label: "Transport", icon: "bus-outline" },
  activities: { label: "Activities", icon: "ticket-outline" },
  shopping: { label: "Shopping", icon: "bag-handle-outline" },
  other: { label: "Other", icon: "ellipsis-horizontal" },
};
