import { clsx } from "clsx";
import { memo, type ReactElement, useLayoutEffect, useRef, useState } from "react";
import { FlatList, Pressable, useWindowDimensions, View } from "react-native";

import { Text } from "@/shared/ui/Text";
import {
  formatDayOfMonth,
  formatFullDate,
  formatMonth,
  formatWeekday,
} from "@/shared/utils/formatDates";
import { formatCount } from "@/shared/utils/text";

export const DAY_STRIP_HEIGHT = 71;
const MIN_CHIP_WIDTH = 46;
/** The Unscheduled chip, its gap and the strip's padding. */
const RESERVED_WIDTH = 132;
const MAX_CHIP_FONT_SCALE = 1.2;
/** The number of earlier days kept in view before the active one. */
const LEADING_CHIP_COUNT = 2;

type Props = {
  dates: string[];
  /** An index into `dates`, or `dates.length` for Unscheduled. */
  activeIndex: number;
  today: string;
  unscheduledCount: number;
  onSelect: (index: number) => void;
};

export const DayStrip = memo(function DayStrip({
  dates,
  activeIndex,
  today,
  unscheduledCount,
  onSelect,
}: Props): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  // A whole number of chips fills the list, so that none is cut off at rest.
  const listWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const chipWidth = listWidth / Math.floor(listWidth / MIN_CHIP_WIDTH);
  const firstVisibleIndex = Math.max(
    0,
    Math.min(activeIndex, dates.length - 1) - LEADING_CHIP_COUNT,
  );
  const [initialIndex] = useState(firstVisibleIndex);
  const isUnscheduledActive = activeIndex >= dates.length;

  useLayoutEffect(() => {
    const animated = firstVisibleIndex !== initialIndex;
    listRef.current?.scrollToOffset({ offset: firstVisibleIndex * chipWidth, animated });
  }, [firstVisibleIndex, initialIndex, chipWidth]);

  return (
    <View
      style={{ height: DAY_STRIP_HEIGHT }}
      className="flex-row items-center gap-2 border-b border-border px-3"
    >
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={dates}
        keyExtractor={(date) => date}
        getItemLayout={(_dates, index) => ({
          index,
          length: chipWidth,
          offset: index * chipWidth,
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={6}
        windowSize={3}
        renderItem={({ item: date, index }) => (
          <DayChip
            date={date}
            index={index}
            width={chipWidth}
            isActive={index === activeIndex}
            isToday={date === today}
            onSelect={onSelect}
          />
        )}
      />
      <Pressable
        role="radio"
        aria-label={`Unscheduled, ${formatCount(unscheduledCount, "plan")}`}
        aria-checked={isUnscheduledActive}
        onPress={() => onSelect(dates.length)}
        className={clsx(
          "h-[54px] w-[100px] items-center justify-center rounded-2xl active:opacity-60",
          isUnscheduledActive ? "bg-primary" : "bg-surface-muted",
        )}
      >
        <ChipText
          caption="Unscheduled"
          value={String(unscheduledCount)}
          isActive={isUnscheduledActive}
        />
      </Pressable>
    </View>
  );
});

type DayChipProps = {
  width: number;
  date: string;
  index: number;
  isActive: boolean;
  isToday: boolean;
  onSelect: (index: number) => void;
};

const DayChip = memo(function DayChip({
  width,
  date,
  index,
  isActive,
  isToday,
  onSelect,
}: DayChipProps): ReactElement {
  const isMonthStart = date.endsWith("-01");
  return (
    <Pressable
      role="radio"
      aria-label={`Day ${index + 1}, ${formatFullDate(date)}`}
      aria-checked={isActive}
      onPress={() => onSelect(index)}
      style={{ width }}
      className={clsx(
        "h-[54px] items-center justify-center rounded-2xl active:opacity-60",
        isActive ? "bg-primary" : isToday && "bg-accent-subtle",
      )}
    >
      <ChipText
        caption={isMonthStart ? formatMonth(date).toUpperCase() : formatWeekday(date)}
        value={formatDayOfMonth(date)}
        isActive={isActive}
        isCaptionEmphasized={isMonthStart}
      />
    </Pressable>
  );
});

type ChipTextProps = {
  caption: string;
  value: string;
  isActive: boolean;
  isCaptionEmphasized?: boolean;
};

function ChipText({
  caption,
  value,
  isActive,
  isCaptionEmphasized = false,
}: ChipTextProps): ReactElement {
  const captionColor = isCaptionEmphasized ? "accent" : "textMuted";
  return (
    <>
      <Text
        variant={isCaptionEmphasized ? "captionStrong" : "caption"}
        color={isActive ? "onPrimary" : captionColor}
        numberOfLines={1}
        maxFontScale={MAX_CHIP_FONT_SCALE}
      >
        {caption}
      </Text>
      <Text
        variant="bodyStrong"
        color={isActive ? "onPrimary" : "text"}
        maxFontScale={MAX_CHIP_FONT_SCALE}
      >
        {value}
      </Text>
    </>
  );
}
