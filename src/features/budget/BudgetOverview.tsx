import { Big } from "big.js";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { Expense, Trip } from "@/shared/sync/entities";
import { Banner } from "@/shared/ui/Banner";
import { formatCount } from "@/shared/utils/text";

import { BudgetCard } from "./BudgetCard";
import { calculateCategoryTotals } from "./calculateCategoryTotals";
import { CategoryChart } from "./CategoryChart";
import { selectExpensesWithoutRate } from "./conversion";

type Props = { trip: Trip; expenses: Expense[]; onSetBudget: () => void; onAddRates: () => void };

export const BudgetOverview = memo(function BudgetOverview({
  trip,
  expenses,
  onSetBudget,
  onAddRates,
}: Props): ReactElement {
  const totals = calculateCategoryTotals(expenses, trip.currency);
  const spent = totals.reduce((sum, { total }) => sum.plus(total), new Big(0));
  const omittedCount = selectExpensesWithoutRate(expenses, trip.currency).length;
  return (
    <View className="gap-3 pt-4">
      {omittedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(omittedCount, "expense")} ${omittedCount === 1 ? "needs" : "need"} a rate`}
          action={{ label: "Add", onPress: onAddRates }}
        />
      )}
      <BudgetCard trip={trip} spent={spent} onSetBudget={onSetBudget} />
      <CategoryChart totals={totals} currency={trip.currency} />
    </View>
  );
});
