import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useMemo } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";

import type { Expense, Trip } from "@/shared/sync/entities";
import { useSyncRefreshControl } from "@/shared/sync/useSyncRefreshControl";
import { EmptyState } from "@/shared/ui/EmptyState";
import { FloatingArea } from "@/shared/ui/FloatingArea";
import { FloatingButton } from "@/shared/ui/FloatingButton";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { type ListSection, SectionedList } from "@/shared/ui/SectionedList";
import { compareStrings, groupBy } from "@/shared/utils/collections";
import { useToday } from "@/shared/utils/useClock";

import { BudgetOverview } from "./BudgetOverview";
import { formatExpenseDate } from "./expenseDates";
import { ExpenseEditorSheet } from "./ExpenseEditorSheet";
import { ExpenseRow } from "./ExpenseRow";
import { formatSpending } from "./formatSpending";
import { RateSheet } from "./RateSheet";

type DaySection = ListSection<string, Expense>;

function groupNewestFirst(expenses: readonly Expense[]): DaySection[] {
  return [...groupBy(expenses, (expense) => expense.date)]
    .map(([key, items]) => ({
      key,
      items: items.sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
    }))
    .sort((left, right) => compareStrings(right.key, left.key));
}

export function BudgetTab({ trip, expenses }: { trip: Trip; expenses: Expense[] }): ReactElement {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const refreshControl = useSyncRefreshControl();
  const today = useToday();
  const { currency } = trip;
  const sections = useMemo(() => groupNewestFirst(expenses), [expenses]);

  const openEditor = useLatestCallback((expense?: Expense) =>
    openOverlay(<ExpenseEditorSheet trip={trip} expense={expense} />),
  );
  const openRateSheet = useLatestCallback(() => openOverlay(<RateSheet trip={trip} />));
  const openTripEditor = useLatestCallback(() =>
    navigation.navigate("TripEditor", { tripId: trip.id }),
  );
  const describeSection = useCallback(
    ({ key, items }: DaySection) => ({
      title: formatExpenseDate(key, today),
      detail: formatSpending(items, currency),
    }),
    [currency, today],
  );
  const renderItem = useCallback(
    (expense: Expense) => (
      <ExpenseRow expense={expense} tripCurrency={currency} onPress={openEditor} />
    ),
    [currency, openEditor],
  );

  return (
    <View className="flex-1">
      <SectionedList
        sections={sections}
        describeSection={describeSection}
        renderItem={renderItem}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <BudgetOverview
            trip={trip}
            expenses={expenses}
            onSetBudget={openTripEditor}
            onAddRates={openRateSheet}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="receipt-outline"
            title="No expenses yet"
            message="Log what you spend in any currency, even without signal."
          />
        }
      />
      <FloatingArea>
        <FloatingButton label="Add expense" isLabelVisible onPress={openEditor} />
      </FloatingArea>
    </View>
  );
}
