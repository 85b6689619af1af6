import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Rect, Svg } from "react-native-svg";

import { useThemeColors } from "@/shared/theme/colors";
import { useFontScale, useIsTextLarge } from "@/shared/theme/layout";
import { Card } from "@/shared/ui/Card";
import { Text } from "@/shared/ui/Text";
import { formatMoney } from "@/shared/utils/formatMoney";

import type { CategoryTotal } from "./calculateCategoryTotals";
import { EXPENSE_CATEGORIES } from "./expenseCategories";

const BAR_HEIGHT = 14;
const MIN_BAR_PERCENT = 3;
const LABEL_WIDTH = 66;
const AMOUNT_CHARACTER_WIDTH = 8.2;

type Props = { totals: CategoryTotal[]; currency: string };

export function CategoryChart({ totals, currency }: Props): ReactElement | null {
  const fontScale = useFontScale();
  const isStacked = useIsTextLarge();
  const largestTotal = totals[0]?.total;
  if (!largestTotal) return null;

  // Equal column widths give every bar the same scale.
  const amountWidth =
    formatMoney(largestTotal, currency).length * AMOUNT_CHARACTER_WIDTH * fontScale;

  return (
    <Card className="gap-2.5 p-4">
      {totals.map(({ category, total }) => {
        const bar = <Bar percent={total.times(100).div(largestTotal).toNumber()} />;
        return (
          <View key={category} accessible testID="category-total">
            <View
              className={clsx(
                "flex-row items-center gap-x-3",
                isStacked && "flex-wrap justify-between",
              )}
            >
              <Text variant="secondary" style={{ minWidth: LABEL_WIDTH * fontScale }}>
                {EXPENSE_CATEGORIES[category].label}
              </Text>
              {!isStacked && <View className="flex-1">{bar}</View>}
              <Text
                variant="secondaryStrong"
                className="text-right"
                style={!isStacked && { minWidth: amountWidth }}
              >
                {formatMoney(total, currency)}
              </Text>
            </View>
            {isStacked && bar}
          </View>
        );
      })}
    </Card>
  );
}

function Bar({ percent }: { percent: number }): ReactElement {
  const { accent } = useThemeColors();
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect
        width={`${Math.max(percent, MIN_BAR_PERCENT)}%`}
        height={BAR_HEIGHT}
        rx={4}
        fill={accent}
      />
    </Svg>
  );
}
