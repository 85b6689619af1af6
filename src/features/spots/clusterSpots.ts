import Supercluster from "supercluster";

import type { Spot } from "@/shared/api/types";
import { createRegion, getBoundingBox, type MapRegion, type Position } from "@/shared/utils/geo";

/** At zoom level 0 the world is one tile wide, and each level doubles that. */
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 36;
const MAX_CLUSTER_ZOOM = 18;
/** Markers are also rendered this many views wide, so that a pan reveals them without delay. */
const RENDERED_AREA_SCALE = 2;

export type SpotIndex = Supercluster<{ spot: Spot }>;

/** One or more spots that share a marker. */
export type SpotGroup = {
  position: Position;
  spots: Spot[];
  /** Where the group splits. Null for one spot, and for spots that overlap at every zoom level. */
  expandedRegion: MapRegion | null;
};

export function createSpotIndex(spots: Spot[]): SpotIndex {
  const options = { extent: TILE_SIZE, radius: CLUSTER_RADIUS, maxZoom: MAX_CLUSTER_ZOOM };
  return new Supercluster<{ spot: Spot }>(options).load(
    spots.map((spot) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [spot.lon, spot.lat] },
      properties: { spot },
    })),
  );
}

/** Groups the spots whose pins would overlap on a map that is `mapWidth` points wide. */
export function clusterSpots(index: SpotIndex, region: MapRegion, mapWidth: number): SpotGroup[] {
  const lonSpanAtZoomZero = (360 * mapWidth) / TILE_SIZE;
  const zoom = Math.min(Math.log2(lonSpanAtZoomZero / region.lonSpan), MAX_CLUSTER_ZOOM);
  const { west, south, east, north } = getBoundingBox({
    ...region,
    latSpan: region.latSpan * RENDERED_AREA_SCALE,
    lonSpan: region.lonSpan * RENDERED_AREA_SCALE,
  });

  return index.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const position = { lat, lon };
    if (!("cluster_id" in properties)) {
      return { position, spots: [properties.spot], expandedRegion: null };
    }
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    // Half a level more, because a map fits a region only approximately.
    const lonSpan = lonSpanAtZoomZero / 2 ** (expansionZoom + 0.5);
    return {
      position,
      spots: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.spot),
      expandedRegion: expansionZoom > MAX_CLUSTER_ZOOM ? null : createRegion(position, lonSpan),
    };
  });
}
