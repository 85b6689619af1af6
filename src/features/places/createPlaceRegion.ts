import { createRegion, MAP_SPANS, type MapRegion, WORLD_REGION } from "@/shared/utils/geo";

import { getCountryName } from "./placeNames";
import type { SelectedPlace } from "./PlaceSearchSheet";

/** Returns the region that shows `place`, or the whole world without one. */
export function createPlaceRegion(place: SelectedPlace | undefined): MapRegion {
  if (!place) return WORLD_REGION;
  const isCountry = place.name === getCountryName(place.countryCode);
  return createRegion(place, isCountry ? MAP_SPANS.country : MAP_SPANS.town);
}
