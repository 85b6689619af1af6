import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE } from "@/shared/theme/layout";
import {
  addDays,
  type DateRange,
  getMonthStart,
  getWeekdayIndex,
  isDateInRange,
} from "@/shared/utils/dates";
import {
  FIRST_WEEKDAY_INDEX,
  formatDayOfMonth,
  formatFullDate,
  formatWeekday,
} from "@/shared/utils/formatDates";
import { useToday } from "@/shared/utils/useClock";

import { Text } from "../Text";

/** Every month shows six weeks, so that the sheet keeps its height between months. */
const WEEK_COUNT = 6;

export type DateSelectionProps = {
  selectedDate: string | null;
  onSelect: (date: string) => void;
  highlightedRange?: DateRange;
  /** Dates that get a dot. */
  markedDates?: ReadonlySet<string | null>;
};

type Props = DateSelectionProps & { monthStart: string; selectableRange: DateRange };

function listWeeks(monthStart: string): string[][] {
  const leadingDayCount = (getWeekdayIndex(monthStart) - FIRST_WEEKDAY_INDEX + 7) % 7;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) =>
      addDays(monthStart, weekIndex * 7 + dayIndex - leadingDayCount),
    ),
  );
}

export function MonthGrid(props: Props): ReactElement {
  const today = useToday();
  const weeks = listWeeks(props.monthStart);
  return (
    <View className="-mx-3.5">
      <View className="mb-1 flex-row" aria-hidden>
        {weeks[0]!.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontScale={MAX_COMPACT_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="h-12 flex-row">
          {week.map((date) =>
            getMonthStart(date) === props.monthStart ? (
              <DayCell key={date} {...props} date={date} isToday={date === today} />
            ) : (
              <View key={date} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  date,
  isToday,
  selectedDate,
  selectableRange,
  highlightedRange,
  markedDates,
  onSelect,
}: Props & { date: string; isToday: boolean }): ReactElement {
  const isSelected = date === selectedDate;
  const isSelectable = isDateInRange(date, selectableRange);
  const isHighlighted = highlightedRange !== undefined && isDateInRange(date, highlightedRange);
  return (
    <Pressable
      role="radio"
      aria-label={formatFullDate(date)}
      aria-checked={isSelected}
      disabled={!isSelectable}
      onPress={() => onSelect(date)}
      className={clsx(
        "flex-1 items-center justify-center active:opacity-60",
        !isSelectable && "opacity-30",
      )}
    >
      <View
        className={clsx(
          "h-10 w-10 items-center justify-center rounded-input",
          isSelected ? "bg-primary" : isHighlighted && "bg-accent-subtle",
          isToday && !isSelected ? "border border-accent" : "border-0",
        )}
      >
        <Text
          variant={isSelected || isToday ? "bodyStrong" : "body"}
          color={isSelected ? "onPrimary" : "text"}
          maxFontScale={MAX_COMPACT_FONT_SCALE}
        >
          {formatDayOfMonth(date)}
        </Text>
        {isSelectable && markedDates?.has(date) && (
          <View
            className={clsx(
              "absolute bottom-1 h-1 w-1 rounded-full",
              isSelected ? "bg-on-primary" : "bg-accent",
            )}
          />
        )}
      </View>
    </Pressable>
  );
}
