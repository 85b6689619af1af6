import type { ReactElement } from "react";

import { useTrips } from "@/shared/sync/hooks";
import { EmptyState } from "@/shared/ui/EmptyState";
import { MenuSheet } from "@/shared/ui/overlay/MenuSheet";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { compareStrings } from "@/shared/utils/collections";
import { formatDateRange } from "@/shared/utils/formatDates";
import { formatCount } from "@/shared/utils/text";
import { useToday } from "@/shared/utils/useClock";

import { useProgressByTrip } from "./packingProgress";

const TITLE = "Copy from trip";

type Props = { targetTripId: string; onSelect: (sourceTripId: string) => void };

export function CopyFromTripSheet({ targetTripId, onSelect }: Props): ReactElement | null {
  const today = useToday();
  const trips = useTrips();
  const progressByTrip = useProgressByTrip();
  if (!trips || !progressByTrip) return null;

  const options = trips
    .filter(({ id }) => id !== targetTripId && progressByTrip.has(id))
    .sort((left, right) => compareStrings(right.startDate, left.startDate))
    .map((trip) => ({
      title: trip.name,
      subtitle: `${formatCount(progressByTrip.get(trip.id)!.itemCount, "item")} · ${formatDateRange(trip, today)}`,
      icon: "copy-outline" as const,
      onPress: () => onSelect(trip.id),
    }));

  if (options.length > 0) return <MenuSheet title={TITLE} options={options} />;
  return (
    <Sheet title={TITLE}>
      <ScrollBody>
        <EmptyState
          icon="copy-outline"
          title="No other lists yet"
          message="Make this one, and you can copy it to your next trip."
        />
      </ScrollBody>
    </Sheet>
  );
}
