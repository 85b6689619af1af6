import type { ItineraryItem, Trip } from "@/shared/sync/entities";
import { pickChangedFields, pickGroupIfChanged } from "@/shared/sync/recordChanges";
import { type DateRange, getDayOffset, isDateInRange } from "@/shared/utils/dates";

import type { TripFields } from "./tripFormSchema";

/** Returns only what was edited, so that another device's edits to other fields remain. */
export function pickEditedFields(original: Trip, edited: TripFields): Partial<TripFields> {
  const { startDate, endDate, currency, budget } = edited;
  return {
    ...pickChangedFields(original, edited),
    ...pickGroupIfChanged(original, { startDate, endDate }),
    ...pickGroupIfChanged(original, { currency, budget }),
  };
}

/** Returns the number of days by which both dates moved, or 0 if they did not move equally. */
export function getCommonDayOffset(before: DateRange, after: DateRange): number {
  const startOffset = getDayOffset(before.startDate, after.startDate);
  return startOffset === getDayOffset(before.endDate, after.endDate) ? startOffset : 0;
}

export function countNewlyUnscheduledItems(
  items: readonly ItineraryItem[],
  before: DateRange,
  after: DateRange,
): number {
  return items.filter(({ date }) => isDateInRange(date, before) && !isDateInRange(date, after))
    .length;
}
