import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Destination, Spot, SpotCategory } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";
import { Badge } from "@/shared/ui/Badge";
import { CategoryFilter } from "@/shared/ui/CategoryChips";
import { FloatingArea } from "@/shared/ui/FloatingArea";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { Screen } from "@/shared/ui/Screen";
import { useShowToast } from "@/shared/ui/Toast";
import { isInRegion, type Position } from "@/shared/utils/geo";

import { describeEmptyArea } from "./describeEmptyArea";
import { MapButton, MapCaption, MapToolbar, SearchButton } from "./MapControls";
import { LocationBanner, MapFailureBanner, RefreshErrorBanner } from "./SpotBanners";
import { SpotDetailSheet } from "./SpotDetailSheet";
import { SpotEditorSheet } from "./SpotEditorSheet";
import { SPOT_CATEGORIES } from "./spotLabels";
import { SpotList } from "./SpotList";
import { SpotMap } from "./SpotMap";
import { createSpotQuery, type SpotView } from "./spotQuery";
import { useNearMe } from "./useNearMe";
import { useSortedTrips } from "./useSortedTrips";
import { useSpotMapPlace } from "./useSpotMapPlace";
import { useSpots } from "./useSpots";

export function SpotsScreen(): ReactElement | null {
  const sortedTrips = useSortedTrips();
  if (!sortedTrips) return null;
  return <SpotBrowser destinations={sortedTrips.currentTrip?.destinations ?? []} />;
}

function SpotBrowser({ destinations }: { destinations: Destination[] }): ReactElement {
  const { playHapticEffect } = useRuntime().services;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const [view, setView] = useState<SpotView>("map");
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const [category, setCategory] = useState<SpotCategory | null>(null);
  const { mapRegion, defaultRegion, placeName, openPlaceSearch } = useSpotMapPlace(destinations);
  const { region, moveToRegion } = mapRegion;
  const nearMe = useNearMe(defaultRegion, moveToRegion);
  const query = useMemo(() => createSpotQuery(region, category, view), [region, category, view]);
  const spotsState = useSpots(query);
  const { spots, isLoading, isOffline, error, refresh } = spotsState;
  const emptyArea = describeEmptyArea(category, isOffline);
  const isMapEmpty = !error && !spots.some((spot) => isInRegion(spot, region));

  function showMap(): void {
    moveToRegion(region);
    setHasMapFailed(false);
    setView("map");
  }

  function handleMapFailure(): void {
    setHasMapFailed(true);
    setView("list");
  }

  function revealSpot(spot: Spot): void {
    if (category !== spot.category) setCategory(null);
    if (!isInRegion(spot, region)) moveToRegion({ ...region, lat: spot.lat, lon: spot.lon });
  }

  function openDetail(spot: Spot): void {
    const origin = view === "list" ? region : nearMe.position;
    openOverlay(
      <SpotDetailSheet
        cachedSpot={spot}
        origin={origin}
        onSaved={revealSpot}
        onNewTrip={() => navigation.navigate("TripEditor")}
      />,
    );
  }

  function openEditor(position: Position | null): void {
    openOverlay(
      <SpotEditorSheet initialPosition={position} pickerRegion={region} onSaved={revealSpot} />,
    );
  }

  function handleLongPress(position: Position): void {
    if (isOffline) {
      showToast({ message: "Adding a spot needs a connection." });
      return;
    }
    playHapticEffect("lift");
    openEditor(position);
  }

  const offlineBadge = isOffline && (
    <Badge label="Offline" tone="warning" icon="cloud-offline-outline" />
  );
  const header = (
    <View className="gap-2.5 pb-1" style={styles.touchTransparent}>
      <SearchButton placeName={placeName} onPress={openPlaceSearch} />
      <CategoryFilter options={SPOT_CATEGORIES} value={category} onChange={setCategory} />
      {nearMe.failure && <LocationBanner failure={nearMe.failure} />}
      {hasMapFailed && !nearMe.failure && <MapFailureBanner />}
      {error && <RefreshErrorBanner error={error} onRetry={refresh} />}
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      {view === "map" ? (
        <>
          <SpotMap
            spots={spots}
            mapRegion={mapRegion}
            devicePosition={nearMe.position}
            onOpenSpot={openDetail}
            onLongPress={handleLongPress}
            onLoadFailure={handleMapFailure}
          />
          <View style={[styles.touchTransparent, { paddingTop: insets.top + 12 }]}>
            {header}
            <View
              className="flex-row items-center justify-center gap-2 px-gutter pt-1.5"
              style={styles.touchTransparent}
            >
              {offlineBadge}
              {isMapEmpty && <MapCaption text={isLoading ? "Loading spots…" : emptyArea.title} />}
            </View>
          </View>
        </>
      ) : (
        <Screen title="Spots" headerAccessory={offlineBadge}>
          {header}
          <SpotList
            // A new search starts at the top of the list.
            key={`${region.lat} ${region.lon} ${category}`}
            spotsState={spotsState}
            center={region}
            emptyArea={emptyArea}
            onOpenSpot={openDetail}
          />
        </Screen>
      )}
      <FloatingArea>
        <MapToolbar>
          {view === "map" ? (
            <MapButton label="List" icon="list" onPress={() => setView("list")} />
          ) : (
            <MapButton label="Map" icon="map-outline" onPress={showMap} />
          )}
          <MapButton
            label="Near me"
            icon="locate-outline"
            isLoading={nearMe.isLocating}
            onPress={nearMe.locateDevice}
          />
          <MapButton
            label="Add"
            icon="add"
            isDisabled={isOffline}
            onPress={() => openEditor(null)}
          />
        </MapToolbar>
      </FloatingArea>
    </View>
  );
}

const styles = StyleSheet.create({ touchTransparent: { pointerEvents: "box-none" } });
