import { type ReactElement, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import type { Spot } from "@/shared/api/types";
import type { MapMarker, MapViewProps } from "@/shared/device/DeviceServices";
import { useRuntime } from "@/shared/RuntimeContext";
import { MenuSheet } from "@/shared/ui/overlay/MenuSheet";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import type { Position } from "@/shared/utils/geo";
import { formatCount } from "@/shared/utils/text";
import type { MapRegionState } from "@/shared/utils/useMapRegion";

import { clusterSpots, createSpotIndex, type SpotGroup } from "./clusterSpots";
import { ClusterPin, DevicePositionPin, SpotPin } from "./MapPins";
import { formatSpotSummary, SPOT_CATEGORIES } from "./spotLabels";

/** The height of `MapToolbar`, with its margin. */
const CONTROLS_HEIGHT = 74;

type Props = Pick<MapViewProps, "onLongPress" | "onLoadFailure"> & {
  spots: Spot[];
  mapRegion: MapRegionState;
  devicePosition: Position | null;
  onOpenSpot: (spot: Spot) => void;
};

export function SpotMap({
  spots,
  mapRegion,
  devicePosition,
  onOpenSpot,
  ...mapProps
}: Props): ReactElement {
  const { MapView } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const { width } = useWindowDimensions();
  const { region, targetRegion, moveToRegion, setRegion } = mapRegion;
  const index = useMemo(() => createSpotIndex(spots), [spots]);
  const groups = useMemo(() => clusterSpots(index, region, width), [index, region, width]);

  function openSpotMenu(overlappingSpots: Spot[]): void {
    openOverlay(
      <MenuSheet
        title={`${formatCount(overlappingSpots.length, "spot")} here`}
        options={overlappingSpots.map((spot) => ({
          icon: SPOT_CATEGORIES[spot.category].icon,
          title: spot.name,
          subtitle: formatSpotSummary(spot),
          onPress: () => onOpenSpot(spot),
        }))}
      />,
    );
  }

  function createSpotMarker(spot: Spot): MapMarker {
    const statusSuffix = spot.status === "hidden" ? ", Under review" : "";
    return {
      key: `${spot.id} ${spot.category} ${spot.status}`,
      position: spot,
      title: spot.name,
      description: SPOT_CATEGORIES[spot.category].label + statusSuffix,
      element: <SpotPin spot={spot} />,
      onPress: () => onOpenSpot(spot),
    };
  }

  function createClusterMarker({ position, spots: members, expandedRegion }: SpotGroup): MapMarker {
    return {
      key: `${members[0]!.id} ${members.length}`,
      position,
      title: formatCount(members.length, "spot"),
      element: <ClusterPin spotCount={members.length} />,
      onPress: () => (expandedRegion ? moveToRegion(expandedRegion) : openSpotMenu(members)),
    };
  }

  const markers = groups.map((group) =>
    group.spots.length === 1 ? createSpotMarker(group.spots[0]!) : createClusterMarker(group),
  );
  if (devicePosition) {
    markers.unshift({
      key: "device",
      position: devicePosition,
      title: "You are here",
      element: <DevicePositionPin />,
    });
  }

  return (
    <MapView
      {...mapProps}
      targetRegion={targetRegion}
      markers={markers}
      verticalPadding={CONTROLS_HEIGHT}
      onRegionChange={setRegion}
    />
  );
}
