import { Big } from "big.js";

import type { Trip } from "@/shared/sync/entities";
import { hasMinorUnits } from "@/shared/utils/currencies";
import { countDays } from "@/shared/utils/dates";

const WARNING_FRACTION = "0.8";

export type BudgetSummary = {
  budget: Big;
  remaining: Big;
  /** Rounded down, so that it never shows 80 before the warning does. */
  spentPercent: number;
  level: "success" | "warning" | "danger";
  dailyAllowance: Big | null;
};

/** Returns null when the trip has no budget. */
export function calculateBudgetSummary(
  trip: Trip,
  spent: Big,
  today: string,
): BudgetSummary | null {
  if (trip.budget === null) return null;
  const budget = new Big(trip.budget);
  const remaining = budget.minus(spent);
  return {
    budget,
    remaining,
    spentPercent: spent.times(100).div(budget).round(0, Big.roundDown).toNumber(),
    level: getSpendingLevel(spent, budget),
    dailyAllowance: calculateDailyAllowance(trip, remaining, today),
  };
}

function getSpendingLevel(spent: Big, budget: Big): BudgetSummary["level"] {
  if (spent.gt(budget)) return "danger";
  return spent.gte(budget.times(WARNING_FRACTION)) ? "warning" : "success";
}

function calculateDailyAllowance(
  { startDate, endDate, currency }: Trip,
  remaining: Big,
  today: string,
): Big | null {
  if (today > endDate || remaining.lte(0)) return null;
  const remainingDayCount = countDays({
    startDate: today > startDate ? today : startDate,
    endDate,
  });
  return remaining.div(remainingDayCount).round(hasMinorUnits(currency) ? 2 : 0, Big.roundDown);
}
