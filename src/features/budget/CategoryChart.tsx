import type { ReactElement } from "react";
import { View } from "react-native";
import { Rect, Svg } from "react-native-svg";

import { useThemeColors } from "@/shared/theme/colors";
import { useFontScale } from "@/shared/theme/fontScale";
import { Card } from "@/shared/ui/Card";
import { Text } from "@/shared/ui/Text";
import { formatMoney } from "@/shared/utils/formatMoney";

import type { CategoryTotal } from "./calculateCategoryTotals";
import { EXPENSE_CATEGORIES } from "./expenseCategories";

const BAR_HEIGHT = 14;
const MIN_BAR_PERCENT = 3;
const LABEL_WIDTH = 66;
const AMOUNT_CHARACTER_WIDTH = 8.2;

export function CategoryChart({
  totals,
  currency,
}: {
  totals: CategoryTotal[];
  currency: string;
}): ReactElement | null {
  const { accent } = useThemeColors();
  const fontScale = useFontScale();
  const largestTotal = totals[0]?.total;
  if (!largestTotal) return null;

  // Equal column widths give every bar the same scale.
  const amountWidth =
    formatMoney(largestTotal, currency).length * AMOUNT_CHARACTER_WIDTH * fontScale;
  return (
    <Card className="gap-2.5 p-4">
      {totals.map(({ category, total }) => (
        <View
          key={category}
          accessible
          testID="category-total"
          className="flex-row items-center gap-3"
        >
          <Text variant="secondary" style={{ minWidth: LABEL_WIDTH * fontScale }}>
            {EXPENSE_CATEGORIES[category].label}
          </Text>
          <View className="flex-1">
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect
                width={`${Math.max(total.times(100).div(largestTotal).toNumber(), MIN_BAR_PERCENT)}%`}
                height={BAR_HEIGHT}
                rx={4}
                fill={accent}
              />
            </Svg>
          </View>
          <Text variant="secondaryStrong" className="text-right" style={{ minWidth: amountWidth }}>
            {formatMoney(total, currency)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
