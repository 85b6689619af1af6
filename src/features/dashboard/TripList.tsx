import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Trip } from "@/shared/sync/entities";
import { useSyncRefreshControl } from "@/shared/sync/useSyncRefreshControl";
import { FLOATING_AREA_CLEARANCE } from "@/shared/ui/FloatingArea";
import { SectionLabel } from "@/shared/ui/SectionLabel";
import { useToday } from "@/shared/utils/useClock";

import { groupTrips } from "./groupTrips";
import { TripRow } from "./TripRow";
import { UpNextCard } from "./UpNextCard";

/** A string is a section's title. */
type Row = Trip | string;

function buildSectionRows(title: string, trips: Trip[]): Row[] {
  return trips.length > 0 ? [title, ...trips] : [];
}

export function TripList({ trips }: { trips: Trip[] }): ReactElement {
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const { ongoing, upcoming, past, currentTrip } = groupTrips(trips, today);

  return (
    <FlashList
      data={[
        ...buildSectionRows("Ongoing", ongoing),
        ...buildSectionRows("Upcoming", upcoming),
        ...buildSectionRows("Past", past),
      ]}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === "string" ? (
          <SectionLabel title={row} />
        ) : (
          <TripRow trip={row} today={today} />
        )
      }
      ListHeaderComponent={
        currentTrip && (
          <View className="-mt-2 pb-2.5">
            <SectionLabel title="Up next" />
            <UpNextCard trip={currentTrip} today={today} />
          </View>
        )
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: FLOATING_AREA_CLEARANCE }}
    />
  );
}
