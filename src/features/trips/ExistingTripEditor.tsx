import { type ReactElement, useState } from "react";

import { selectExpensesWithoutRate } from "@/features/budget/conversion";
import { shiftItemDates } from "@/features/itinerary/itemChanges";
import type { ItineraryItem, Trip } from "@/shared/sync/entities";
import { useTripRecords } from "@/shared/sync/hooks";
import type { RecordChange } from "@/shared/sync/recordChanges";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { Dialog } from "@/shared/ui/overlay/Dialog";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { formatCount } from "@/shared/utils/text";

import { countNewlyUnscheduledItems, getCommonDayOffset, pickEditedFields } from "./tripChanges";
import { TripForm } from "./TripForm";
import { toFormValues, type TripFields } from "./tripFormSchema";

type Props = { trip: Trip; items: ItineraryItem[] };

export function ExistingTripEditor({ trip, items }: Props): ReactElement {
  const commitChanges = useCommitChanges();
  const openOverlay = useOpenOverlay();
  // `trip` follows changes from other devices, while the form keeps the values it opened with.
  const [original] = useState(trip);
  const [isSaved, setIsSaved] = useState(false);
  const expenses = useTripRecords("expense", trip.id) ?? [];
  const shouldAskForRates =
    trip.currency !== original.currency &&
    selectExpensesWithoutRate(expenses, trip.currency).length > 0;

  async function saveTrip(edited: TripFields): Promise<void> {
    const { startDate, endDate, ...otherFields } = pickEditedFields(original, edited);
    const otherChange: RecordChange = {
      entity: "trip",
      op: "update",
      record: trip,
      fields: otherFields,
    };
    if (startDate === undefined || endDate === undefined) {
      return setIsSaved(await commitChanges([otherChange]));
    }

    const dates = { startDate, endDate };
    // The dates are committed separately, so that Undo reverts only what its message names.
    async function saveWithDates(itemChanges: RecordChange[], undoMessage: string): Promise<void> {
      const dateChange: RecordChange = {
        entity: "trip",
        op: "update",
        record: trip,
        fields: dates,
      };
      setIsSaved(
        (await commitChanges([otherChange])) &&
          (await commitChanges([dateChange, ...itemChanges], undoMessage)),
      );
    }

    const itemCount = countNewlyUnscheduledItems(items, trip, dates);
    const saveWithoutShift = (): Promise<void> =>
      saveWithDates(
        [],
        itemCount > 0 ? `${formatCount(itemCount, "plan")} moved to Unscheduled` : "Dates changed",
      );

    const dayOffset = getCommonDayOffset(trip, dates);
    if (dayOffset === 0 || items.every((item) => item.date === null)) return saveWithoutShift();

    const shiftText = `${formatCount(Math.abs(dayOffset), "day")} ${dayOffset > 0 ? "later" : "earlier"}`;
    const saveWithShift = (): Promise<void> =>
      saveWithDates(shiftItemDates(items, dayOffset), `Trip and plans moved ${shiftText}`);
    openOverlay(
      <Dialog
        title="Move your plans too?"
        message={`The trip now starts ${shiftText}.`}
        actions={[
          { label: "Move plans too", onPress: saveWithShift },
          { label: "Keep their dates", variant: "secondary", onPress: saveWithoutShift },
        ]}
      />,
    );
  }

  function confirmDeletion(): void {
    openOverlay(
      <Dialog
        title="Delete this trip?"
        message={`“${trip.name}” and everything in it will be deleted from all your devices. You can't undo this.`}
        actions={[
          {
            label: "Delete trip",
            variant: "danger",
            onPress: () => commitChanges([{ entity: "trip", op: "delete", record: trip }]),
          },
        ]}
      />,
    );
  }

  return (
    <TripForm
      title="Edit trip"
      tripId={trip.id}
      defaultValues={toFormValues(original)}
      isSaved={isSaved}
      shouldAskForRates={shouldAskForRates}
      onSubmit={saveTrip}
      onDelete={confirmDeletion}
    />
  );
}
