import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";

import { DayPickerSheet } from "@/features/itinerary/DayPickerSheet";
import { formatSectionName } from "@/features/itinerary/formatSectionName";
import { addItem } from "@/features/itinerary/itemChanges";
import type { Spot } from "@/shared/api/types";
import type { Trip } from "@/shared/sync/entities";
import { useTripRecords } from "@/shared/sync/hooks";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { Dialog } from "@/shared/ui/overlay/Dialog";
import { MenuSheet } from "@/shared/ui/overlay/MenuSheet";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { formatDateRange } from "@/shared/utils/formatDates";
import { useToday } from "@/shared/utils/useClock";

import { useSortedTrips } from "./useSortedTrips";

type Callbacks = { onAdded: () => void; onNewTrip: () => void };

/** Returns a function that asks for a trip and a day, then adds the spot to that day. */
export function useAddToItinerary({ onAdded, onNewTrip }: Callbacks): (spot: Spot) => void {
  const openOverlay = useOpenOverlay();
  const trips = useSortedTrips()?.trips ?? [];
  const today = useToday();

  return (spot) => {
    if (trips.length === 0) {
      openOverlay(
        <Dialog
          title="No trips yet"
          message="Plan a trip first, then add this spot to one of its days."
          actions={[{ label: "New trip", onPress: onNewTrip }]}
        />,
      );
      return;
    }
    openOverlay(
      <MenuSheet
        title="Which trip?"
        options={trips.map((trip) => ({
          icon: "trail-sign-outline",
          title: trip.name,
          subtitle: formatDateRange(trip, today),
          accessory: "chevron",
          onPress: () => openOverlay(<SpotDaySheet spot={spot} trip={trip} onAdded={onAdded} />),
        }))}
      />,
    );
  };
}

type SpotDaySheetProps = { spot: Spot; trip: Trip; onAdded: () => void };

function SpotDaySheet({ spot, trip, onAdded }: SpotDaySheetProps): ReactElement | null {
  const commitChanges = useCommitChanges();
  const items = useTripRecords("itineraryItem", trip.id);
  if (!items) return null;

  const addSpotToDay = async (date: string | null): Promise<void> => {
    // The item holds its own name and position, so that it survives the spot's deletion.
    const changes = addItem(items, {
      id: randomUUID(),
      tripId: trip.id,
      date,
      time: null,
      title: spot.name,
      placeName: spot.name,
      lat: spot.lat,
      lon: spot.lon,
      note: null,
      spotId: spot.id,
    });
    const message = `Added to ${formatSectionName(trip, date)} in ${trip.name}`;
    if (await commitChanges(changes, message)) onAdded();
  };

  return (
    <DayPickerSheet title="Which day?" trip={trip} selectedDate={null} onSelect={addSpotToDay} />
  );
}
