import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useLatestCallback from "use-latest-callback";

import { BudgetTab } from "@/features/budget/BudgetTab";
import { RateSheet } from "@/features/budget/RateSheet";
import { ItineraryTab } from "@/features/itinerary/ItineraryTab";
import { PackingTab } from "@/features/packing/PackingTab";
import { SyncBanner } from "@/features/syncStatus/SyncBanner";
import { useTripRecords } from "@/shared/sync/hooks";
import { LightStatusBar } from "@/shared/ui/LightStatusBar";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { RetainedStateContext } from "@/shared/ui/useRetainedState";

import { COLLAPSED_HEADER_HEIGHT, TripHeader } from "./TripHeader";
import { TRIP_TAB_BAR_HEIGHT, type TripTab, TripTabBar } from "./TripTabBar";
import { useOpenedTrip } from "./useOpenedTrip";

const COLLAPSE_SCROLL_DISTANCE = 24;

export type TripDetailParams = { tripId: string; tab?: TripTab; shouldAskForRates?: boolean };

export function TripDetailScreen({
  route,
}: StaticScreenProps<TripDetailParams>): ReactElement | null {
  const { tripId, tab = "Itinerary", shouldAskForRates } = route.params;
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const trip = useOpenedTrip(tripId);
  // All three lists load when the trip opens, so that switching tabs does not wait for SQLite.
  const itineraryItems = useTripRecords("itineraryItem", tripId);
  const packingItems = useTripRecords("packingItem", tripId);
  const expenses = useTripRecords("expense", tripId);
  const maxTabHeight =
    useWindowDimensions().height -
    useSafeAreaInsets().top -
    COLLAPSED_HEADER_HEIGHT -
    TRIP_TAB_BAR_HEIGHT;
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);
  // Only the open tab is mounted.
  const [tabState] = useState(() => new Map<string, unknown>());

  useEffect(() => {
    if (!shouldAskForRates || !trip) return;
    navigation.dispatch(CommonActions.setParams({ shouldAskForRates: false }));
    openOverlay(<RateSheet trip={trip} />);
  }, [shouldAskForRates, trip, navigation, openOverlay]);

  const handleScroll = useLatestCallback((offset: number, initialOffset: number): void => {
    if (offset <= 0) setIsHeaderCollapsed(false);
    else if (Math.abs(offset - initialOffset) > COLLAPSE_SCROLL_DISTANCE) {
      setIsHeaderCollapsed(true);
    }
  });

  function selectTab(nextTab: TripTab): void {
    // The header stays collapsed, so that the tab bar does not move on the way back.
    if (nextTab !== tab) setIsHeaderCollapsed(true);
    navigation.dispatch(CommonActions.setParams({ tab: nextTab }));
  }

  if (!trip) return null;
  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <TripHeader trip={trip} isCollapsed={isHeaderCollapsed || tab !== "Itinerary"} />
      <TripTabBar activeTab={tab} onSelect={selectTab} />
      <SyncBanner />
      <RetainedStateContext value={tabState}>
        {tab === "Itinerary" && itineraryItems && (
          <ItineraryTab
            trip={trip}
            items={itineraryItems}
            maxHeight={maxTabHeight}
            onScroll={handleScroll}
          />
        )}
        {tab === "Packing" && packingItems && <PackingTab trip={trip} items={packingItems} />}
        {tab === "Budget" && expenses && <BudgetTab trip={trip} expenses={expenses} />}
      </RetainedStateContext>
    </View>
  );
}
