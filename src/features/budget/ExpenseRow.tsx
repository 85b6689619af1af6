import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { Expense } from "@/shared/sync/entities";
import { useIsTextLarge } from "@/shared/theme/layout";
import { IconTile } from "@/shared/ui/IconTile";
import { Text } from "@/shared/ui/Text";
import { formatMoney, formatMoneyWithCode } from "@/shared/utils/formatMoney";

import { getAmountInCurrency } from "./conversion";
import { EXPENSE_CATEGORIES } from "./expenseCategories";

type Props = { expense: Expense; tripCurrency: string; onPress: (expense: Expense) => void };

export function ExpenseRow({ expense, tripCurrency, onPress }: Props): ReactElement {
  const { icon, label } = EXPENSE_CATEGORIES[expense.category];
  const isStacked = useIsTextLarge();
  const convertedAmount = getAmountInCurrency(expense, tripCurrency);
  return (
    <Pressable
      role="button"
      testID="expense"
      onPress={() => onPress(expense)}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2.5 active:bg-surface-muted"
    >
      <IconTile name={icon} />
      <View className={isStacked ? "flex-1" : "flex-1 flex-row items-center gap-3"}>
        <View className="shrink grow">
          <Text variant="bodyStrong" numberOfLines={2}>
            {expense.note ?? label}
          </Text>
          {expense.note !== null && (
            <Text variant="secondary" color="textMuted">
              {label}
            </Text>
          )}
        </View>
        <View className={isStacked ? "items-start" : "items-end"}>
          {convertedAmount === null ? (
            <Text variant="secondaryStrong" color="warning">
              Needs a rate
            </Text>
          ) : (
            <Text variant="bodyStrong">{formatMoney(convertedAmount, tripCurrency)}</Text>
          )}
          {expense.currency !== tripCurrency && (
            <Text variant="secondary" color="textMuted">
              {formatMoneyWithCode(expense.amount, expense.currency)}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
}
