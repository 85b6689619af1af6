import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { SyncBanner } from "@/features/syncStatus/SyncBanner";
import { SyncIndicator } from "@/features/syncStatus/SyncIndicator";
import { useTrips } from "@/shared/sync/hooks";
import { useSyncRefreshControl } from "@/shared/sync/useSyncRefreshControl";
import { FloatingArea } from "@/shared/ui/FloatingArea";
import { FloatingButton } from "@/shared/ui/FloatingButton";
import { Screen } from "@/shared/ui/Screen";

import { DashboardEmptyState } from "./DashboardEmptyState";
import { TripList } from "./TripList";

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();
  const trips = useTrips();
  const hasTrips = trips !== undefined && trips.length > 0;
  const openNewTripEditor = (): void => navigation.navigate("TripEditor");

  return (
    <Screen title="Trips" headerAccessory={<SyncIndicator />}>
      <SyncBanner />
      {hasTrips && <TripList trips={trips} onNewTrip={openNewTripEditor} />}
      {trips?.length === 0 && (
        <ScrollView refreshControl={refreshControl} contentContainerClassName="grow px-gutter">
          <DashboardEmptyState onNewTrip={openNewTripEditor} />
        </ScrollView>
      )}
      <FloatingArea>
        {hasTrips && <FloatingButton label="New trip" onPress={openNewTripEditor} />}
      </FloatingArea>
    </Screen>
  );
}
