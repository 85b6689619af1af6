import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ItineraryTab } from "@/features/itinerary/ItineraryTab";
import { SyncBanner } from "@/features/syncStatus/SyncBanner";
import { LightStatusBar } from "@/shared/ui/LightStatusBar";

import { COLLAPSED_HEADER_HEIGHT, TripHeader } from "./TripHeader";
import { useOpenedTrip } from "./useOpenedTrip";

const COLLAPSE_SCROLL_DISTANCE = 24;

type Props = StaticScreenProps<{ tripId: string }>;

export function TripDetailScreen({ route }: Props): ReactElement | null {
  const trip = useOpenedTrip(route.params.tripId);
  const maxTabHeight =
    useWindowDimensions().height - useSafeAreaInsets().top - COLLAPSED_HEADER_HEIGHT;
  const [isScrolled, setIsScrolled] = useState(false);

  function handleScroll(offset: number, initialOffset: number): void {
    if (offset <= 0) setIsScrolled(false);
    else if (Math.abs(offset - initialOffset) > COLLAPSE_SCROLL_DISTANCE) setIsScrolled(true);
  }

  if (!trip) return null;
  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <TripHeader trip={trip} isCollapsed={isScrolled} />
      <SyncBanner />
      <ItineraryTab trip={trip} maxHeight={maxTabHeight} onScroll={handleScroll} />
    </View>
  );
}
