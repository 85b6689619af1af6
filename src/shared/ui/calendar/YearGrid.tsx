import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { type DateRange, getMonthStart, isDateInRange } from "@/shared/utils/dates";
import { formatMonth, formatMonthAndYear } from "@/shared/utils/formatDates";

import { Text } from "../Text";

/** A month is identified by its first date. */
type Props = {
  selectedMonth: string;
  selectableMonths: DateRange;
  onSelect: (monthStart: string) => void;
};

export function YearGrid({ selectedMonth, selectableMonths, onSelect }: Props): ReactElement {
  const january = `${selectedMonth.slice(0, 4)}-01-01`;
  const months = Array.from({ length: 12 }, (_, index) => getMonthStart(january, index));
  return (
    <View className="h-[308px] flex-row flex-wrap">
      {months.map((month) => {
        const isSelected = month === selectedMonth;
        const isSelectable = isDateInRange(month, selectableMonths);
        return (
          <View key={month} className="h-1/4 w-1/3 p-1">
            <Pressable
              role="radio"
              aria-label={formatMonthAndYear(month)}
              aria-checked={isSelected}
              disabled={!isSelectable}
              onPress={() => onSelect(month)}
              className={clsx(
                "flex-1 items-center justify-center rounded-input active:opacity-60",
                isSelected ? "bg-primary" : "border border-border bg-surface",
                !isSelectable && "opacity-30",
              )}
            >
              <Text variant="bodyStrong" color={isSelected ? "onPrimary" : "text"}>
                {formatMonth(month)}
              </Text>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}
