import {
  memo,
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";

import type { ItineraryItem, Trip } from "@/shared/sync/entities";
import { FLOATING_AREA_CLEARANCE, FloatingArea } from "@/shared/ui/FloatingArea";
import { FloatingButton } from "@/shared/ui/FloatingButton";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import {
  ReorderableList,
  type ReorderableListHandle,
  type RowDragState,
} from "@/shared/ui/reorder/ReorderableList";
import { useRetainedState } from "@/shared/ui/useRetainedState";
import { listDates } from "@/shared/utils/dates";
import { useCurrentTime, useToday } from "@/shared/utils/useClock";

import { buildItineraryLayout, type ItineraryRow } from "./buildItineraryLayout";
import { DAY_STRIP_HEIGHT, DayStrip } from "./DayStrip";
import { ItemEditorSheet } from "./ItemEditorSheet";
import { renderItineraryRow } from "./renderItineraryRow";
import { findNextTimedItem, selectItemsByDate } from "./sortDayItems";
import { useItemActions } from "./useItemActions";
import { useOpenDayMenu } from "./useOpenDayMenu";
import { useRowMetrics } from "./useRowMetrics";

/** A section becomes active when its header is this close to the top of the list. */
const SECTION_ACTIVATION_DISTANCE = 48;

type Props = {
  trip: Trip;
  items: ItineraryItem[];
  /** The tab's height while the trip header is collapsed. */
  maxHeight: number;
  /**
   * Reports the list's scroll offset and the offset at which it opened. It is not called during a
   * touch, because resizing the header would move the list under the finger.
   */
  onScroll: (offset: number, initialOffset: number) => void;
};

export const ItineraryTab = memo(function ItineraryTab({
  trip,
  items,
  maxHeight,
  onScroll,
}: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  const today = useToday();
  const currentTime = useCurrentTime();
  const metrics = useRowMetrics();
  const listRef = useRef<ReorderableListHandle>(null);

  const { startDate, endDate } = trip;
  const dates = useMemo(() => listDates({ startDate, endDate }), [startDate, endDate]);
  const nextItemId = useMemo(
    () =>
      dates.includes(today)
        ? findNextTimedItem(selectItemsByDate(items, today), currentTime)?.id
        : undefined,
    [dates, items, today, currentTime],
  );
  const { sections, rows } = useMemo(
    () => buildItineraryLayout(dates, items, metrics, nextItemId),
    [dates, items, metrics, nextItemId],
  );
  const unscheduledSection = sections.at(-1)!;
  const todayIndex = dates.indexOf(today);

  const [activeIndex, setActiveIndex] = useRetainedState("sectionIndex", Math.max(todayIndex, 0));
  const activeSection = sections[activeIndex] ?? unscheduledSection;
  const [initialSection] = useState(activeSection);
  // `initialScrollIndex` alone scrolls only after the first layout, which shows a blank frame.
  useLayoutEffect(() => listRef.current?.scrollToOffset(initialSection.offset), [initialSection]);

  const { runItemAction, handleDrop } = useItemActions(trip, items, sections);
  const openDayMenu = useOpenDayMenu(trip, items);
  const openNewItemEditor = useLatestCallback((date: string | null) =>
    openOverlay(<ItemEditorSheet trip={trip} initialDate={date} />),
  );
  const scrollToSection = useLatestCallback((index: number) => {
    setActiveIndex(index);
    listRef.current?.scrollToOffset(sections[index]!.offset);
  });
  const renderRow = useCallback(
    (row: ItineraryRow, dragState: RowDragState) =>
      renderItineraryRow(row, dragState, {
        today,
        nextItemId,
        runItemAction,
        openDayMenu,
        openNewItemEditor,
      }),
    [today, nextItemId, runItemAction, openDayMenu, openNewItemEditor],
  );

  function handleScroll(offset: number, isTouching: boolean): void {
    setActiveIndex(
      sections.findLastIndex(
        (section) => section.offset <= Math.max(offset, 0) + SECTION_ACTIVATION_DISTANCE,
      ),
    );
    if (!isTouching) onScroll(offset, initialSection.offset);
  }

  return (
    <View className="flex-1">
      <DayStrip
        dates={dates}
        activeIndex={activeIndex}
        today={today}
        unscheduledCount={unscheduledSection.items.length}
        onSelect={scrollToSection}
      />
      <ReorderableList
        ref={listRef}
        testID="itinerary-list"
        rows={rows}
        renderRow={renderRow}
        placeholderClassName="mx-gutter flex-1 rounded-card bg-accent-subtle"
        initialScrollIndex={Math.min(initialSection.rowIndex, rows.length - 1)}
        onDrop={handleDrop}
        onScroll={handleScroll}
        // The minimum height lets the last sections scroll to the top.
        contentContainerStyle={{
          minHeight: unscheduledSection.offset + maxHeight - DAY_STRIP_HEIGHT,
          paddingBottom: FLOATING_AREA_CLEARANCE,
        }}
      />
      <FloatingArea>
        <FloatingButton label="Add plan" onPress={() => openNewItemEditor(activeSection.date)} />
      </FloatingArea>
    </View>
  );
});
