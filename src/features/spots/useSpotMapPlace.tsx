import { useState } from "react";

import { createPlaceRegion } from "@/features/places/createPlaceRegion";
import { PlaceSearchSheet, type SelectedPlace } from "@/features/places/PlaceSearchSheet";
import type { Destination } from "@/shared/api/types";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { isInRegion, type MapRegion } from "@/shared/utils/geo";
import { type MapRegionState, useMapRegion } from "@/shared/utils/useMapRegion";

type SpotMapPlace = {
  mapRegion: MapRegionState;
  /** The first destination, or else the whole world. */
  defaultRegion: MapRegion;
  /** The last place searched for, or else a destination, while it is in view. */
  placeName: string | undefined;
  openPlaceSearch: () => void;
};

/** Tracks where the map is. It starts at the first of `destinations`, and follows a change of it. */
export function useSpotMapPlace(destinations: Destination[]): SpotMapPlace {
  const openOverlay = useOpenOverlay();
  const [firstDestination] = destinations;
  const defaultRegion = createPlaceRegion(firstDestination);
  const mapRegion = useMapRegion(defaultRegion);
  const [place, setPlace] = useState<SelectedPlace | undefined>(firstDestination);
  const [followedDestinationId, setFollowedDestinationId] = useState(firstDestination?.id);

  function moveToPlace(nextPlace: SelectedPlace): void {
    setPlace(nextPlace);
    mapRegion.moveToRegion(createPlaceRegion(nextPlace));
  }

  if (firstDestination && firstDestination.id !== followedDestinationId) {
    setFollowedDestinationId(firstDestination.id);
    moveToPlace(firstDestination);
  }

  return {
    mapRegion,
    defaultRegion,
    placeName: [place, ...destinations].find(
      (candidate) => candidate && isInRegion(candidate, mapRegion.region),
    )?.name,
    openPlaceSearch: () =>
      openOverlay(
        <PlaceSearchSheet
          title="Find spots in"
          destinations={destinations}
          onSelectPlace={moveToPlace}
        />,
      ),
  };
}
