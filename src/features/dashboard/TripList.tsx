import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ExpenseEditorSheet } from "@/features/budget/ExpenseEditorSheet";
import { groupTrips } from "@/features/trips/groupTrips";
import type { Trip } from "@/shared/sync/entities";
import { useSyncRefreshControl } from "@/shared/sync/useSyncRefreshControl";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { EmptyState } from "@/shared/ui/EmptyState";
import { LIST_PROPS } from "@/shared/ui/listProps";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { SectionLabel } from "@/shared/ui/SectionLabel";
import { useToday } from "@/shared/utils/useClock";

import { TripRow } from "./TripRow";
import { UpNextCard } from "./UpNextCard";

/** A string is a section's title. */
type Row = Trip | string;

function buildSectionRows(title: string, trips: Trip[]): Row[] {
  return trips.length > 0 ? [title, ...trips] : [];
}

type Props = { trips: Trip[]; onNewTrip: () => void };

export function TripList({ trips, onNewTrip }: Props): ReactElement {
  // Up next can unmount at midnight, which would close a sheet that it had opened.
  const openOverlay = useOpenOverlay();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const { ongoing, upcoming, past, currentTrip } = groupTrips(trips, today);

  return (
    <FlashList
      {...LIST_PROPS}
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
        currentTrip ? (
          <View className="-mt-2 pb-2.5">
            <SectionLabel title="Up next" />
            <UpNextCard
              trip={currentTrip}
              today={today}
              onAddExpense={() => openOverlay(<ExpenseEditorSheet trip={currentTrip} />)}
            />
          </View>
        ) : (
          <NextTripPrompt onNewTrip={onNewTrip} />
        )
      }
      refreshControl={refreshControl}
    />
  );
}

/** Replaces Up next when every trip is in the past. */
function NextTripPrompt({ onNewTrip }: Pick<Props, "onNewTrip">): ReactElement {
  return (
    <Card className="mb-2.5 mt-2">
      <EmptyState
        icon="compass-outline"
        title="Where to next?"
        message="Your next trip will show up here, with each day's plans."
      >
        <Button icon="add" label="New trip" onPress={onNewTrip} />
      </EmptyState>
    </Card>
  );
}
