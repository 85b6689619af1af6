import type { ReactElement } from "react";

import type { Trip } from "@/shared/sync/entities";
import { useTripRecords } from "@/shared/sync/hooks";
import { Button } from "@/shared/ui/Button";
import { DateSheet } from "@/shared/ui/calendar/DateSheet";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";

type Props = {
  title: string;
  trip: Trip;
  selectedDate: string | null;
  /** Receives null for Unscheduled. */
  onSelect: (date: string | null) => void;
};

/** Chooses a day of `trip`, or Unscheduled. Days that have items get a dot. */
export function DayPickerSheet({ trip, ...sheetProps }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const items = useTripRecords("itineraryItem", trip.id);

  function selectUnscheduled(): void {
    close();
    sheetProps.onSelect(null);
  }

  return (
    <DateSheet
      {...sheetProps}
      selectableRange={trip}
      markedDates={new Set(items?.map((item) => item.date))}
      footer={
        <Button
          variant="secondary"
          icon="bulb-outline"
          label="Unscheduled"
          onPress={selectUnscheduled}
        />
      }
    />
  );
}
