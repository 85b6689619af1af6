import type { ItineraryItem } from "@/shared/sync/entities";
import { clampValue, compareStrings, sortByOrder } from "@/shared/utils/collections";

/**
 * Returns one day's items in display order. Untimed items keep the index that `order` gives them,
 * and timed items are sorted by time among the remaining indexes.
 */
export function sortDayItems(items: readonly ItineraryItem[]): ItineraryItem[] {
  const orderedItems = sortByOrder(items);
  const timedItems = orderedItems
    .filter((item) => item.time !== null)
    .sort((left, right) => compareStrings(left.time!, right.time!));
  return orderedItems.map((item) => (item.time === null ? item : timedItems.shift()!));
}

/** Returns the items with `date` in display order. Undated items ignore their time. */
export function selectItemsByDate(
  items: readonly ItineraryItem[],
  date: string | null,
): ItineraryItem[] {
  const matchingItems = items.filter((item) => item.date === date);
  return date === null ? sortByOrder(matchingItems) : sortDayItems(matchingItems);
}

/** Returns the index nearest to `index` at which inserting an item keeps `dayItems` in time order. */
export function findNearestValidIndex(
  dayItems: readonly ItineraryItem[],
  { date, time }: Pick<ItineraryItem, "date" | "time">,
  index: number,
): number {
  if (date === null || time === null) return clampValue(index, 0, dayItems.length);
  const lastEarlierIndex = dayItems.findLastIndex((item) => item.time !== null && item.time < time);
  const firstLaterIndex = dayItems.findIndex((item) => item.time !== null && item.time > time);
  return clampValue(
    index,
    lastEarlierIndex + 1,
    firstLaterIndex === -1 ? dayItems.length : firstLaterIndex,
  );
}

/** Returns the first of the sorted `dayItems` whose time has not passed. */
export function findNextTimedItem(
  dayItems: readonly ItineraryItem[],
  currentTime: string,
): ItineraryItem | undefined {
  return dayItems.find((item) => item.time !== null && item.time >= currentTime);
}
