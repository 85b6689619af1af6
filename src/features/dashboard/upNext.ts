import { findNextTimedItem } from "@/features/itinerary/sortDayItems";
import type { ItineraryItem, Trip } from "@/shared/sync/entities";
import { clampValue } from "@/shared/utils/collections";
import { getDayOffset } from "@/shared/utils/dates";
import { formatCount } from "@/shared/utils/text";

/**
 * Returns the part of the sorted `dayItems` that the card shows: from the item before the next
 * timed one, or from the last timed one once all have passed. `currentTime` is null for a future day.
 */
export function selectVisibleItems(
  dayItems: readonly ItineraryItem[],
  currentTime: string | null,
  maxCount: number,
): ItineraryItem[] {
  if (currentTime === null) return dayItems.slice(0, maxCount);
  const nextItem = findNextTimedItem(dayItems, currentTime);
  const preferredIndex = nextItem
    ? dayItems.indexOf(nextItem) - 1
    : dayItems.findLastIndex((item) => item.time !== null);
  const startIndex = clampValue(preferredIndex, 0, Math.max(dayItems.length - maxCount, 0));
  return dayItems.slice(startIndex, startIndex + maxCount);
}

export function formatCountdown({ startDate }: Trip, today: string): string {
  const dayCount = getDayOffset(today, startDate);
  return dayCount === 1 ? "tomorrow" : `in ${formatCount(dayCount, "day")}`;
}
