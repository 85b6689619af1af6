import useLatestCallback from "use-latest-callback";

import type { ItineraryItem, Trip } from "@/shared/sync/entities";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import type { ListRowProps } from "@/shared/ui/ListRow";
import { Dialog } from "@/shared/ui/overlay/Dialog";
import { MenuSheet } from "@/shared/ui/overlay/MenuSheet";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { addDays, countDays } from "@/shared/utils/dates";
import { formatDateWithWeekday } from "@/shared/utils/formatDates";
import { formatCount } from "@/shared/utils/text";
import { MAX_TRIP_DAYS } from "@/shared/utils/tripDates";

import { addExtraDay } from "./addExtraDay";
import { DayPickerSheet } from "./DayPickerSheet";
import { formatSectionName } from "./formatSectionName";
import { moveAllItems } from "./itemChanges";
import { selectItemsByDate } from "./sortDayItems";

export function useOpenDayMenu(
  trip: Trip,
  items: readonly ItineraryItem[],
): (date: string) => void {
  const commitChanges = useCommitChanges();
  const openOverlay = useOpenOverlay();

  const commitExtraDay = useLatestCallback((date: string): void => {
    if (countDays(trip) >= MAX_TRIP_DAYS) {
      openOverlay(
        <Dialog
          title="No room for another day"
          message={`A trip can be at most ${MAX_TRIP_DAYS} days long. Start a new trip for the days after it.`}
        />,
      );
      return;
    }
    const endDate = formatDateWithWeekday(addDays(trip.endDate, 1));
    void commitChanges(addExtraDay(trip, items, date), `Day added. The trip now ends ${endDate}.`);
  });

  const commitMoveAll = useLatestCallback((fromDate: string, toDate: string | null): void => {
    const itemCount = selectItemsByDate(items, fromDate).length;
    void commitChanges(
      moveAllItems(items, fromDate, toDate),
      `Moved ${formatCount(itemCount, "plan")} to ${formatSectionName(trip, toDate)}`,
    );
  });

  return useLatestCallback((date: string): void => {
    const options: ListRowProps[] = [
      {
        icon: "bed-outline",
        title: "Stay an extra day",
        subtitle: "Later plans and the trip's end move a day later",
        onPress: () => commitExtraDay(date),
      },
    ];
    if (items.some((item) => item.date === date)) {
      options.push({
        icon: "arrow-redo-outline",
        title: "Move all plans to…",
        subtitle: "Another day, or Unscheduled",
        onPress: () =>
          openOverlay(
            <DayPickerSheet
              title="Move all plans to…"
              trip={trip}
              selectedDate={date}
              onSelect={(toDate) => commitMoveAll(date, toDate)}
            />,
          ),
      });
    }
    openOverlay(
      <MenuSheet
        title={`${formatSectionName(trip, date)} · ${formatDateWithWeekday(date)}`}
        options={options}
      />,
    );
  });
}
