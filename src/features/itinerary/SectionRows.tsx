import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, useIsNarrowLayout } from "@/shared/theme/layout";
import { Badge } from "@/shared/ui/Badge";
import { IconButton } from "@/shared/ui/IconButton";
import { Text } from "@/shared/ui/Text";
import { formatDateWithWeekday } from "@/shared/utils/formatDates";

type RowProps = { height: number; onAddItem: (date: string | null) => void };
type DayHeaderProps = RowProps & {
  date: string;
  dayNumber: number;
  isToday: boolean;
  onOpenMenu: (date: string) => void;
};

export const DayHeaderRow = memo(function DayHeaderRow({
  date,
  dayNumber,
  isToday,
  height,
  onAddItem,
  onOpenMenu,
}: DayHeaderProps): ReactElement {
  const isDateHidden = useIsNarrowLayout() && isToday;
  return (
    <View
      testID="itinerary-header"
      style={{ height }}
      className="flex-row items-center pb-0.5 pl-gutter pr-2.5 pt-3.5"
    >
      <View className="flex-1 flex-row items-center gap-2">
        <Text role="heading" variant="sectionTitle" className="shrink-0">{`Day ${dayNumber}`}</Text>
        {!isDateHidden && (
          <Text
            variant="label"
            color="textMuted"
            maxFontScale={MAX_COMPACT_FONT_SCALE}
            numberOfLines={2}
            className="shrink pt-1"
          >
            {formatDateWithWeekday(date)}
          </Text>
        )}
        {isToday && <Badge label="Today" />}
      </View>
      <IconButton
        label={`Options for Day ${dayNumber}`}
        icon="ellipsis-horizontal"
        size={18}
        color="textMuted"
        onPress={() => onOpenMenu(date)}
      />
      <IconButton
        label={`Add to Day ${dayNumber}`}
        icon="add"
        size={24}
        color="accent"
        onPress={() => onAddItem(date)}
      />
    </View>
  );
});

export const UnscheduledHeaderRow = memo(function UnscheduledHeaderRow({
  height,
  onAddItem,
}: RowProps): ReactElement {
  return (
    <View
      testID="itinerary-header"
      style={{ height }}
      className="justify-center pl-gutter pr-2.5 pt-1.5"
    >
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="sectionTitle">
          Unscheduled
        </Text>
        <IconButton
          label="Add to Unscheduled"
          icon="add"
          size={24}
          color="accent"
          onPress={() => onAddItem(null)}
        />
      </View>
      <Text
        variant="secondary"
        color="textMuted"
        numberOfLines={1}
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        className="-mt-1"
      >
        Ideas, and plans outside your dates.
      </Text>
    </View>
  );
});

export const EmptySectionRow = memo(function EmptySectionRow({
  date,
  height,
  onAddItem,
}: RowProps & { date: string | null }): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint="Adds a plan"
      onPress={() => onAddItem(date)}
      style={{ height }}
      className="mx-gutter justify-center rounded-card border border-dashed border-border-strong px-4 active:bg-surface-muted"
    >
      <Text color="textMuted" numberOfLines={1}>
        {date === null ? "No ideas yet" : "Nothing planned"}
      </Text>
    </Pressable>
  );
});
