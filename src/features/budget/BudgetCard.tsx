import type { Big } from "big.js";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Trip } from "@/shared/sync/entities";
import type { ColorName } from "@/shared/theme/colors";
import { useIsNarrowLayout } from "@/shared/theme/layout";
import { TEXT_STYLES } from "@/shared/theme/typography";
import { Badge } from "@/shared/ui/Badge";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { ProgressBar } from "@/shared/ui/ProgressBar";
import { Text } from "@/shared/ui/Text";
import { formatMoney } from "@/shared/utils/formatMoney";
import { useToday } from "@/shared/utils/useClock";

import { calculateBudgetSummary } from "./calculateBudgetSummary";

/** The screen's gutters and the card's padding. */
const HORIZONTAL_SPACE = 76;
const DIGIT_WIDTH_PER_FONT_SIZE = 0.5;

type Props = { trip: Trip; spent: Big; onSetBudget: () => void };

export function BudgetCard({ trip, spent, onSetBudget }: Props): ReactElement {
  const summary = calculateBudgetSummary(trip, spent, useToday());
  const isNarrow = useIsNarrowLayout();
  const formatAmount = (amount: Big): string => formatMoney(amount, trip.currency);

  if (summary === null) {
    return (
      <Card className="gap-3 p-4">
        <HeadlineAmount label="Spent" text={formatAmount(spent)} />
        <Button
          variant="secondary"
          icon="wallet-outline"
          label="Set a budget"
          onPress={onSetBudget}
        />
      </Card>
    );
  }

  const { budget, remaining, spentPercent, level, dailyAllowance } = summary;
  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <HeadlineAmount
          label="Remaining"
          text={formatAmount(remaining)}
          color={level === "danger" ? "danger" : "text"}
        />
        <View className={clsx("items-start gap-1", isNarrow && "shrink flex-row flex-wrap")}>
          {level === "danger" && <Badge tone="danger" icon="alert-circle" label="Over budget" />}
          {level === "warning" && (
            <Badge
              tone="warning"
              icon="warning"
              label={remaining.eq(0) ? "All spent" : "Running low"}
            />
          )}
          {dailyAllowance && <Badge tone={level} label={`${formatAmount(dailyAllowance)} a day`} />}
        </View>
      </View>
      <ProgressBar label="Budget spent" percent={spentPercent} tone={level} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" color="textMuted">
          Spent <Text variant="secondaryStrong">{formatAmount(spent)}</Text> · {spentPercent}%
        </Text>
        <Text variant="secondary" color="textMuted">
          Budget <Text variant="secondaryStrong">{formatAmount(budget)}</Text>
        </Text>
      </View>
    </Card>
  );
}

/** Shrinks a long amount to fit on one line. */
function HeadlineAmount({
  label,
  text,
  color,
}: {
  label: string;
  text: string;
  color?: ColorName;
}): ReactElement {
  const availableWidth = useWindowDimensions().width - HORIZONTAL_SPACE;
  const fontSize = Math.min(
    TEXT_STYLES.display.fontSize,
    availableWidth / (text.length * DIGIT_WIDTH_PER_FONT_SIZE),
  );
  return (
    <View accessible>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text
        testID="headline-amount"
        variant="display"
        color={color}
        maxFontScale={1}
        style={{ fontSize }}
      >
        {text}
      </Text>
    </View>
  );
}
