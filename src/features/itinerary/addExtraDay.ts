import type { ItineraryItem, Trip } from "@/shared/sync/entities";
import type { RecordChange } from "@/shared/sync/recordChanges";
import { addDays } from "@/shared/utils/dates";

import { shiftItemDates } from "./itemChanges";

/** Inserts an empty day after `date`. The caller checks that the trip can be one day longer. */
export function addExtraDay(
  trip: Trip,
  items: readonly ItineraryItem[],
  date: string,
): RecordChange[] {
  const laterItems = items.filter((item) => item.date !== null && item.date > date);
  // Both dates are written, so that this change and its Undo each leave a valid range.
  const dateRange = { startDate: trip.startDate, endDate: addDays(trip.endDate, 1) };
  return [
    { entity: "trip", op: "update", record: trip, fields: dateRange },
    ...shiftItemDates(laterItems, 1),
  ];
}
